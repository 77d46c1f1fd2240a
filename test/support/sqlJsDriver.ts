import type { Database, SqlJsStatic, Statement } from 'sql.js';
import type { SqlCommand, SqlDriver, SqlValue } from '../../src/database/sqlDriver';

export interface SqlJsDriver extends SqlDriver {
  /** Returns the bytes of the database file. */
  exportDatabase(): Uint8Array;
  closeConnection(): void;
}

/** Rejects the values that the native library would silently drop or truncate. */
function assertPortableParameters(parameters: SqlValue[]): void {
  for (const value of parameters) {
    const isPortable =
      value === null ||
      Number.isFinite(value) ||
      (typeof value === 'string' && !value.includes('\0'));
    if (!isPortable) {
      throw new TypeError(`parameter ${JSON.stringify(value)} is not a portable SQL value`);
    }
  }
}

/** An in-memory driver that is at least as strict as the native one. */
export function createSqlJsDriver(sqlJs: SqlJsStatic, initialBytes?: Uint8Array): SqlJsDriver {
  // sql.js writes into the array that it is given, so it gets a copy.
  const database: Database = new sqlJs.Database(initialBytes && new Uint8Array(initialBytes));
  const statementCache = new Map<string, Statement>();

  function prepareStatement(sql: string): Statement {
    const cachedStatement = statementCache.get(sql);
    if (cachedStatement) {
      return cachedStatement;
    }
    if (sql.includes('"')) {
      throw new Error(`the native build rejects double-quoted strings: ${sql}`);
    }
    const statement = database.prepare(sql);
    if (statement.getSQL().trim() !== sql.trim()) {
      throw new Error(`the native library runs only the first statement of: ${sql}`);
    }
    statementCache.set(sql, statement);
    return statement;
  }

  function enableForeignKeys(): void {
    database.run('PRAGMA foreign_keys = ON');
  }

  function runCommand({ sql, parameterRows }: SqlCommand): void {
    for (const parameters of parameterRows) {
      assertPortableParameters(parameters);
      prepareStatement(sql).run(parameters);
    }
  }

  return {
    async openConnection() {
      enableForeignKeys();
    },

    async runQuery<Row>(sql: string, parameters: SqlValue[] = []) {
      assertPortableParameters(parameters);
      const statement = prepareStatement(sql);
      try {
        statement.bind(parameters);
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.reset();
      }
    },

    async runBatch(commands) {
      if (commands.every(command => command.parameterRows.length === 0)) {
        throw new Error('the native library rejects a batch with no statement to run');
      }
      database.run('BEGIN');
      try {
        commands.forEach(runCommand);
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },

    exportDatabase() {
      // Exporting frees all statements and reopens the connection.
      statementCache.clear();
      const bytes = database.export();
      enableForeignKeys();
      return bytes;
    },

    closeConnection() {
      database.close();
    },
  };
}
