import { bundledContent } from '../../content';
import { createSqliteRepository } from '../database/sqliteRepository';
import type { Services } from '../services';
import { device } from './device';
import { photoPicker } from './photoPicker';
import { random } from './random';
import { sharer } from './sharer';
import { createSpeaker } from './speaker';
import { createSqlDriver } from './sqlDriver';

export function createNativeServices(): Services {
  return {
    repository: createSqliteRepository(createSqlDriver(), bundledContent),
    speaker: createSpeaker(),
    sharer,
    photoPicker,
    clock: { getCurrentTime: () => new Date() },
    random,
    device,
  };
}
