import { initialSchema } from './migrations/001-initialSchema';
import { createCommand, queryRequiredRow } from './sql';
import type { SqlDriver } from './sqlDriver';

/** `MIGRATIONS[n]` takes the schema from version n to n + 1. Never edit a released migration. */
const MIGRATIONS = [initialSchema];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies all pending migrations in one transaction. Refuses a newer schema without writing. */
export async function migrateSchema(driver: SqlDriver): Promise<void> {
  const { user_version: storedVersion } = await queryRequiredRow<{ user_version: number }>(
    driver,
    'PRAGMA user_version',
  );
  if (storedVersion > SCHEMA_VERSION) {
    throw new Error(
      'Your data was saved by a newer version of Osteon. Update the app to open it. ' +
        `(Data format ${storedVersion}; this version reads up to ${SCHEMA_VERSION}.)`,
    );
  }
  if (storedVersion < SCHEMA_VERSION) {
    const statements = MIGRATIONS.slice(storedVersion).flat();
    await driver.runBatch([
      ...statements.map(sql => createCommand(sql)),
      createCommand(`PRAGMA user_version = ${SCHEMA_VERSION}`),
    ]);
  }
}
