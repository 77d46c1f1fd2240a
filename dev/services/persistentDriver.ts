import { get, set } from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import type { SqlDriver } from '../../src/database/sqlDriver';
import { createSqlJsDriver } from '../../test/support/sqlJsDriver';

export const DATABASE_KEY = 'osteon-database';

/** sql.js, with the database file saved to IndexedDB before each write resolves. */
export function createPersistentDriver(sqlJs: SqlJsStatic): SqlDriver {
  let savedBytes: Uint8Array | undefined;
  let driver = createSqlJsDriver(sqlJs);

  async function reopenSavedBytes(): Promise<void> {
    driver.closeConnection();
    driver = createSqlJsDriver(sqlJs, savedBytes);
    await driver.openConnection();
  }

  return {
    async openConnection() {
      savedBytes = await get<Uint8Array>(DATABASE_KEY);
      await reopenSavedBytes();
    },

    runQuery: (sql, parameters) => driver.runQuery(sql, parameters),

    async runBatch(commands) {
      await driver.runBatch(commands);
      const bytes = driver.exportDatabase();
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
