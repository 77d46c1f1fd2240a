import { bundledContent } from '../../content';
import type { SqlDriver } from '../../src/database/sqlDriver';
import { createSqliteRepository } from '../../src/database/sqliteRepository';
import type { Services } from '../../src/services';
import { createBrowserDevice } from './browserDevice';
import { browserPhotoPicker } from './browserPhotoPicker';
import { browserSharer } from './browserSharer';
import { createBrowserSpeaker } from './browserSpeaker';

export function createBrowserServices(driver: SqlDriver): Services {
  return {
    repository: createSqliteRepository(driver, bundledContent),
    speaker: createBrowserSpeaker(),
    sharer: browserSharer,
    photoPicker: browserPhotoPicker,
    device: createBrowserDevice(),
    clock: { getCurrentTime: () => new Date() },
    random: {
      createId: () => crypto.randomUUID(),
      createSeed: () => Math.floor(Math.random() * 2 ** 31),
    },
  };
}
