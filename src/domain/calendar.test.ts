import { createMoment, formatDay, formatShortDate, getWeekStart } from './calendar';

const MONDAY_15_JUNE_2026 = 20_619;

test.each([
  ['2026-06-15T18:14:59.999Z', '2026-06-15'],
  ['2026-06-15T18:15:00.000Z', '2026-06-16'],
])('at UTC+05:45, %s falls on %s', (isoTime, expectedDate) => {
  const { day } = createMoment({
    getTime: () => Date.parse(isoTime),
    getTimezoneOffset: () => -345,
  });

  expect(formatDay(day, 'yyyy-MM-dd')).toBe(expectedDate);
});

test('a week runs from Monday to Sunday', () => {
  expect(getWeekStart(MONDAY_15_JUNE_2026)).toBe(MONDAY_15_JUNE_2026);
  expect(getWeekStart(MONDAY_15_JUNE_2026 + 6)).toBe(MONDAY_15_JUNE_2026);
});

test('a short date gains its year after 180 days', () => {
  expect(formatShortDate(MONDAY_15_JUNE_2026, MONDAY_15_JUNE_2026 + 180)).toBe('15 Jun');
  expect(formatShortDate(MONDAY_15_JUNE_2026, MONDAY_15_JUNE_2026 + 181)).toBe('15 Jun 2026');
});
