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
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** The library queues statements but not `close`, which throws while a statement is pending. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  function getConnection(): NitroSQLiteConnection {
    if (connection === null) {
      throw new Error(`Database ${DATABASE_NAME} is not open: call openConnection first`);
    }
    return connection;
  }

  return {
    openConnection: () =>
      enqueueOperation(async () => {
        connection?.close();
        connection = null;
        closeOrphanedConnection();
        connection = open({ name: DATABASE_NAME });
        // This pragma has no effect inside a transaction, so it cannot be part of a batch.
        await connection.executeAsync('PRAGMA foreign_keys = ON');
      }),

    runQuery: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueOperation(async () => {
        const { rows } = await getConnection().executeAsync(sql, parameters);
        return rows._array as Row[];
      }),

    runBatch: commands =>
      enqueueOperation(async () => {
        await getConnection().executeBatchAsync(
          commands.map(({ sql, parameterRows }) => ({ query: sql, params: parameterRows })),
        );
      }),
  };
}
