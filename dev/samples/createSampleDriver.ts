import type { SqlJsStatic } from 'sql.js';
import { bundledContent } from '../../content';
import { createCommand } from '../../src/database/sql';
import { createSqliteRepository } from '../../src/database/sqliteRepository';
import { createMoment, type ZonedTime } from '../../src/domain/calendar';
import type { ContentSource } from '../../src/services/contentSource';
import { createSqlJsDriver, type SqlJsDriver } from '../../test/support/sqlJsDriver';
import type { LearnerProfile } from './profiles';
import { simulateLearner } from './simulateLearner';
import { writeHistory } from './writeHistory';

/** Returns an in-memory database with a simulated history that ends at `currentTime`. */
export async function createSampleDriver(
  sqlJs: SqlJsStatic,
  profile: LearnerProfile,
  currentTime: ZonedTime,
  content: ContentSource = bundledContent,
): Promise<SqlJsDriver> {
  const driver = createSqlJsDriver(sqlJs);
  const repository = createSqliteRepository(driver, content);
  const moment = createMoment(currentTime);
  const library = await content.loadChapters();

  await repository.openDatabase(moment);
  await writeHistory(driver, simulateLearner(library, profile, moment.day));
  // The simulated learner flags the cards that she keeps getting wrong.
  await driver.runBatch([
    createCommand(
      'UPDATE card_state SET is_flagged = 1 WHERE is_missed AND seen_count - known_count >= 2',
    ),
  ]);

  const allChapterIds = library.map(({ chapter }) => chapter.id);
  const { chapterIds = allChapterIds } = profile;
  await repository.updateSettings({
    excludedChapterIds: allChapterIds.filter(id => !chapterIds.includes(id)),
  });
  return driver;
}
