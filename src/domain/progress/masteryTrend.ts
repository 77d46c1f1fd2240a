import { DAYS_PER_WEEK, type EpochDay } from '../calendar';
import { sumBy } from '../collections';
import type { DayTotal } from './snapshot';

export interface MasteryPoint {
  day: EpochDay;
  masteredCount: number;
}

/**
 * Returns the mastered count at the end of each day, from the day before it first changed to
 * `today`. Returns no points if it never changed.
 */
export function buildMasteryTrend(dayTotals: DayTotal[], today: EpochDay): MasteryPoint[] {
  const changes = dayTotals.filter(total => total.masteredDelta !== 0);
  const [firstChange] = changes;
  if (!firstChange) {
    return [];
  }
  const deltaByDay = new Map(changes.map(total => [total.day, total.masteredDelta]));
  const points: MasteryPoint[] = [];
  let runningCount = 0;
  for (let day = Math.min(firstChange.day, today) - 1; day < today; day++) {
    runningCount += deltaByDay.get(day) ?? 0;
    // After westward travel, a card can slip on an earlier date than it was mastered on.
    points.push({ day, masteredCount: Math.max(0, runningCount) });
  }
  // The last point includes changes dated after `today`, so that it always equals the ring.
  points.push({ day: today, masteredCount: sumBy(changes, total => total.masteredDelta) });
  return points;
}

/** Returns the current mastered count minus the count seven days ago. */
export function getWeeklyMasteryChange(trend: MasteryPoint[]): number {
  const getCount = (daysAgo: number) => trend.at(-1 - daysAgo)?.masteredCount ?? 0;
  return getCount(0) - getCount(DAYS_PER_WEEK);
}
