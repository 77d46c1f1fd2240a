import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '../database/sqlDriver';

const DATABASE_NAME = 'osteon.sqlite';

/** A native connection outlives a reload of the JavaScript runtime and makes `open` throw. */
function closeOrphanedConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // `close` throws if no connection is open, and the library has no way to ask first.
  }
}

export function createSqlDriver(): SqlDriver {
  let connection: NitroSQLiteConnection | null = null;

  function getConnection(): NitroSQLiteConnection {
    if (connection === null) {
      throw new Error(`Database ${DATABASE_NAME} is not open: call openConnection first`);
    }
    return connection;
  }

  return {
    async openConnection() {
      connection?.close();
      connection = null;
      closeOrphanedConnection();
      connection = open({ name: DATABASE_NAME });
      // This pragma has no effect inside a transaction, so it cannot be part of a batch.
      await connection.executeAsync('PRAGMA foreign_keys = ON');
      // Older Android versions give SQLite no writable directory for temporary files.
      await connection.executeAsync('PRAGMA temp_store = MEMORY');
    },

    async runQuery<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await getConnection().executeAsync(sql, parameters);
      return rows._array as Row[];
    },

    async runBatch(commands) {
      await getConnection().executeBatchAsync(
        commands.map(({ sql, parameterRows }) => ({ query: sql, params: parameterRows })),
      );
    },
  };
}
