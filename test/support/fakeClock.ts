import type { Clock } from '../../src/services/system';

export interface FakeClock extends Clock {
  /** `isoTime` must include an offset, as in '2026-03-01T23:00-05:00'. */
  setTime(isoTime: string): void;
  advanceTime(durationMs: number): void;
  /** `timeZone` is an IANA name, as in 'America/New_York'. */
  setTimeZone(timeZone: string): void;
}

/** Returns the offset in minutes, with the sign convention of `Date.getTimezoneOffset`. */
function getTimezoneOffset(timestamp: number, timeZone: string): number {
  const label = new Date(timestamp).toLocaleString('en', { timeZone, timeZoneName: 'longOffset' });
  const [, sign, hours = '0', minutes = '0'] = /GMT([+-])(\d\d):(\d\d)/.exec(label) ?? [];
  return (sign === '+' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** A clock that moves only when the test moves it. */
export function createFakeClock(): FakeClock {
  let currentTimestamp = Date.parse('2026-06-15T10:00Z');
  let currentTimeZone = 'UTC';
  return {
    getCurrentTime() {
      const timestamp = currentTimestamp;
      const offset = currentTimeZone === 'UTC' ? 0 : getTimezoneOffset(timestamp, currentTimeZone);
      return { getTime: () => timestamp, getTimezoneOffset: () => offset };
    },
    setTime(isoTime) {
      currentTimestamp = Date.parse(isoTime);
    },
    advanceTime(durationMs) {
      currentTimestamp += durationMs;
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
