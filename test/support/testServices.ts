import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { allChapters } from '../../content/allChapters';
import manifest from '../../content/manifest.json';
import { createSqliteRepository } from '../../src/database/sqliteRepository';
import type { ChapterContent } from '../../src/domain/content';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeDevice, createFakePhotoPicker, createFakeSharer } from './fakeDeviceServices';
import { createFakeSpeaker } from './fakeSpeaker';
import { createSqlJsDriver } from './sqlJsDriver';

export interface TestServicesOptions {
  /** The result of `driver.exportDatabase()`, to simulate a restart. */
  databaseBytes?: Uint8Array;
  chapters?: ChapterContent[];
  contentVersion?: number;
  clock?: FakeClock;
}

/** Returns `Services` with the real repository on in-memory SQLite, and its `driver`. */
export async function createTestServices({
  databaseBytes,
  chapters = allChapters,
  contentVersion = manifest.version,
  clock = createFakeClock(),
}: TestServicesOptions = {}) {
  const driver = createSqlJsDriver(await initSqlJs(), databaseBytes);
  const content = { version: contentVersion, loadChapters: async () => chapters };
  let lastSeed = 0;
  return {
    driver,
    repository: createSqliteRepository(driver, content),
    speaker: createFakeSpeaker(),
    sharer: createFakeSharer(),
    photoPicker: createFakePhotoPicker(),
    device: createFakeDevice(),
    clock,
    random: { createId: () => randomUUID(), createSeed: () => ++lastSeed },
  };
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
