import type { EpochDay } from '../calendar';
import type { DayTotal } from './snapshot';
import { listStudyDays } from './studyDays';

export interface Streak {
  currentDays: number;
  longestDays: number;
}

/** The current streak is alive if it reaches `today` or the day before. */
export function computeStreak(dayTotals: DayTotal[], today: EpochDay): Streak {
  let runLength = 0;
  let longestDays = 0;
  let lastStudyDay = -Infinity;
  for (const { day } of listStudyDays(dayTotals, today)) {
    runLength = day === lastStudyDay + 1 ? runLength + 1 : 1;
    longestDays = Math.max(longestDays, runLength);
    lastStudyDay = day;
  }
  return { currentDays: lastStudyDay >= today - 1 ? runLength : 0, longestDays };
}
