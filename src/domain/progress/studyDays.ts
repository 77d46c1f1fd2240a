import { DAYS_PER_WEEK, getWeekStart, type EpochDay } from '../calendar';
import { createRange } from '../collections';
import type { DayTotal } from './snapshot';

export const CALENDAR_WEEK_COUNT = 12;
const MAX_ACTIVITY_LEVEL = 3;
/** A test has ten questions, so it weighs as much as ten card views. */
const VIEWS_PER_TEST = 10;

export interface CalendarDay {
  day: EpochDay;
  /** Null if the day is not a study day. */
  total: DayTotal | null;
  /** 0 for no study, else 1 to 3: the third of the busiest displayed day that it reaches. */
  activityLevel: number;
}

/** Returns the days up to `today` on which a card was seen or a test finished. */
export function listStudyDays(dayTotals: DayTotal[], today: EpochDay): DayTotal[] {
  return dayTotals.filter(total => total.day <= today && total.viewCount + total.testCount > 0);
}

function measureActivity({ viewCount, testCount }: DayTotal): number {
  return viewCount + testCount * VIEWS_PER_TEST;
}

/** Returns each day from the Monday that starts the 12-week calendar to `today`. */
export function buildStudyCalendar(dayTotals: DayTotal[], today: EpochDay): CalendarDay[] {
  const firstDay = getWeekStart(today) - (CALENDAR_WEEK_COUNT - 1) * DAYS_PER_WEEK;
  const studyDays = listStudyDays(dayTotals, today).filter(total => total.day >= firstDay);
  const totalByDay = new Map(studyDays.map(total => [total.day, total]));
  const maxActivity = Math.max(...studyDays.map(measureActivity));

  return createRange(firstDay, today).map(day => {
    const total = totalByDay.get(day) ?? null;
    const activityRatio = total ? measureActivity(total) / maxActivity : 0;
    return { day, total, activityLevel: Math.ceil(activityRatio * MAX_ACTIVITY_LEVEL) };
  });
}
