import { DAY_MS } from './replay/expectedDays';

/** The Swedish locale formats a date as ISO 8601. */
function createDateFormat(timeZone) {
  return new Intl.DateTimeFormat('sv', { timeZone });
}

/**
 * A clock for time zones without daylight saving. Unlike `createFakeClock`, it does not look up
 * the offset on each reading, of which a run of random histories makes tens of thousands.
 */
export function createFixedOffsetClock() {
  let timestamp = Date.parse('2026-06-15T10:00Z');
  let timezoneOffset = 0;
  let dateFormat = createDateFormat('UTC');
  return {
    getCurrentTime: () => ({ getTime: () => timestamp, getTimezoneOffset: () => timezoneOffset }),
    /** Returns the local date from `Intl`, independently of the app's offset arithmetic. */
    getToday: () => Date.parse(dateFormat.format(timestamp)) / DAY_MS,
    advanceTime(durationMs) {
      timestamp += durationMs;
    },
    setTimeZone({ name, offsetMinutes }) {
      timezoneOffset = offsetMinutes;
      dateFormat = createDateFormat(name);
    },
  };
}
