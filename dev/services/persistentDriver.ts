import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import type { SqlDriver } from '../../src/database/sqlDriver';
import { createSqlJsDriver, type SqlJsDriver } from '../../test/support/sqlJsDriver';

export const DATABASE_KEY = 'osteon-database';

/** sql.js, with the database file saved to IndexedDB before each write resolves. */
export function createPersistentDriver(sqlJs: Promise<SqlJsStatic>): SqlDriver {
  let savedBytes: Uint8Array | undefined;
  let openDriver: SqlJsDriver | null = null;

  function getDriver(): SqlJsDriver {
    if (openDriver === null) {
      throw new Error('the database is not open: call openConnection first');
    }
    return openDriver;
  }

  async function reopenSavedBytes(): Promise<void> {
    openDriver?.closeConnection();
    openDriver = createSqlJsDriver(await sqlJs, savedBytes);
    await openDriver.openConnection();
  }

  return {
    async openConnection() {
      savedBytes = await get<Uint8Array>(DATABASE_KEY);
      await reopenSavedBytes();
    },

    runQuery: (sql, parameters) => getDriver().runQuery(sql, parameters),

    async runBatch(commands) {
      await getDriver().runBatch(commands);
      const bytes = getDriver().exportDatabase();
      try {
        await set(DATABASE_KEY, bytes);
      } catch (error) {
        // Undoes the in-memory commit, so that a retry does not apply the write twice.
        await reopenSavedBytes();
        throw error;
      }
      savedBytes = bytes;
    },
  };
}
