import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

/**
 * A local calendar date, as the number of days since 1970-01-01. It carries no time zone, so a
 * stored value names the same date after travel or a daylight-saving change.
 */
export type EpochDay = number;

/** The part of `Date` that identifies an instant and the device's time zone at that instant. */
export type ZonedTime = Pick<Date, 'getTime' | 'getTimezoneOffset'>;

/** When an event happened: the instant, and the local date at that instant. */
export interface Moment {
  isoTime: string;
  day: EpochDay;
}

export const DAYS_PER_WEEK = 7;

function getLocalTimestamp(time: ZonedTime): number {
  return time.getTime() - time.getTimezoneOffset() * millisecondsInMinute;
}

export function createMoment(time: ZonedTime): Moment {
  return {
    isoTime: new Date(time.getTime()).toISOString(),
    day: Math.floor(getLocalTimestamp(time) / millisecondsInDay),
  };
}

/** Returns the Monday on or before `day`. */
export function getWeekStart(day: EpochDay): EpochDay {
  // Day 0 was a Thursday, three days after a Monday.
  return day - ((day + 3) % DAYS_PER_WEEK);
}

/** Formats `day` with a date-fns `pattern`. */
export function formatDay(day: EpochDay, pattern: string): string {
  // Noon exists on every date, whereas a daylight-saving change can skip midnight.
  return format(new Date(1970, 0, 1 + day, 12), pattern);
}

/** Returns the pattern for "7 Jan", with the year if the two days are far enough apart to need it. */
export function getShortDatePattern(day: EpochDay, referenceDay: EpochDay): string {
  const maxDaysWithoutYear = 180;
  return Math.abs(referenceDay - day) > maxDaysWithoutYear ? 'd MMM yyyy' : 'd MMM';
}

export function formatShortDate(day: EpochDay, today: EpochDay): string {
  return formatDay(day, getShortDatePattern(day, today));
}
