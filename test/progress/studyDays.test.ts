import { formatDay } from '../../src/domain/calendar';
import { launchApp } from '../support/headlessApp';
import { loadReport, recordRatings } from '../support/storeActions';
import { listChapterCardIds } from './realContent';

const [cardId] = listChapterCardIds(1);
const JUNE_1_TO_4 = [1, 2, 3, 4].map(dayOfMonth => `2026-06-0${dayOfMonth}T10:00-04:00`);

let app;

beforeEach(async () => {
  app = await launchApp();
  app.clock.setTimeZone('America/New_York');
});

async function rateAtTimes(isoTimes) {
  for (const isoTime of isoTimes) {
    app.clock.setTime(isoTime);
    await recordRatings(app, [cardId], 'known');
  }
}

async function loadStudyDates() {
  const { calendar } = await loadReport(app);
  return calendar.filter(({ total }) => total).map(({ day }) => formatDay(day, 'yyyy-MM-dd'));
}

test('a streak of 4 through yesterday becomes 5 after a rating, with no restart', async () => {
  await rateAtTimes(JUNE_1_TO_4);
  app.clock.setTime('2026-06-05T10:00-04:00');
  expect((await loadReport(app)).streak.currentDays).toBe(4);

  await recordRatings(app, [cardId], 'known');

  expect((await loadReport(app)).streak.currentDays).toBe(5);
});

test('two days after the last study, the streak is 0 and the longest is kept', async () => {
  await rateAtTimes(JUNE_1_TO_4);
  expect((await loadReport(app)).streak.currentDays).toBe(4);

  app.clock.setTime('2026-06-06T00:00-04:00');

  expect((await loadReport(app)).streak).toEqual({ currentDays: 0, longestDays: 4 });
});

test('study dates recorded in New York are unchanged in Tokyo', async () => {
  await rateAtTimes(['2026-03-01T23:00-05:00', '2026-03-02T08:00-05:00', '2026-03-03T08:00-05:00']);

  app.clock.setTimeZone('Asia/Tokyo');
  app.clock.setTime('2026-03-04T16:00+09:00');

  expect(await loadStudyDates()).toEqual(['2026-03-01', '2026-03-02', '2026-03-03']);
});

test('ratings at both ends of a 25-hour day make one study day', async () => {
  await rateAtTimes(['2026-11-01T00:10-04:00', '2026-11-01T23:50-05:00']);

  app.clock.setTime('2026-11-03T12:00-05:00');

  expect(await loadStudyDates()).toEqual(['2026-11-01']);
});
