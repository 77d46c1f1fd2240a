import type { EpochDay } from '../domain/calendar';
import type { DayTotal } from '../domain/progress/snapshot';
import { createCommand } from './sql';
import type { SqlCommand } from './sqlDriver';

/** Adds `increments` to the running totals of one day and chapter. */
export function buildDayTotalCommand(
  day: EpochDay,
  chapterId: number,
  increments: Partial<Omit<DayTotal, 'day'>>,
): SqlCommand {
  const {
    viewCount = 0,
    ratingCount = 0,
    knownCount = 0,
    testCount = 0,
    masteredDelta = 0,
  } = increments;
  return createCommand(
    `INSERT INTO day_total
      (day, chapter_id, view_count, rating_count, known_count, test_count, mastered_delta)
    VALUES (?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (day, chapter_id) DO UPDATE SET
      view_count = view_count + excluded.view_count,
      rating_count = rating_count + excluded.rating_count,
      known_count = known_count + excluded.known_count,
      test_count = test_count + excluded.test_count,
      mastered_delta = mastered_delta + excluded.mastered_delta`,
    [day, chapterId, viewCount, ratingCount, knownCount, testCount, masteredDelta],
  );
}
