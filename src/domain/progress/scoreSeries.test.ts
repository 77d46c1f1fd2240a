import { sumBy } from '../collections';
import { buildScoreSeries } from './scoreSeries';

const TODAY = 20_619;

function createResults(overrides) {
  return overrides.map((override, index) => ({
    attemptId: `attempt-${index}`,
    quizSetId: 'first',
    chapterId: 1,
    day: TODAY,
    correctCount: index % 11,
    questionCount: 10,
    elapsedMs: 60_000,
    ...override,
  }));
}

/** Spreads `resultCount` results evenly over the `dayCount` days that end today. */
function createHistory(resultCount, dayCount) {
  const getDay = index => TODAY - dayCount + 1 + Math.floor((index * dayCount) / resultCount);
  return createResults(Array.from({ length: resultCount }, (_, index) => ({ day: getDay(index) })));
}

test('one test gives one point, which is also every statistic', () => {
  expect(buildScoreSeries(createResults([{ correctCount: 7 }]), 'all', TODAY)).toMatchObject({
    firstDay: TODAY,
    lastDay: TODAY,
    periodDays: null,
    points: [{ axisDay: TODAY, percent: 70 }],
    statistics: { firstPercent: 70, latestPercent: 70, bestPercent: 70, averagePercent: 70 },
  });
});

test('tests of one day are spread within that day, in finish order', () => {
  const { points } = buildScoreSeries(createHistory(4, 1), 'fourWeeks', TODAY);

  expect(points.map(point => point.axisDay - TODAY)).toEqual([-0.375, -0.125, 0.125, 0.375]);
  expect(points.map(point => point.percent)).toEqual([0, 10, 20, 30]);
});

test('only a repeat of the same quiz on the same day is marked as a retake', () => {
  const results = createResults([{ day: TODAY - 1 }, {}, { quizSetId: 'second' }, {}]);

  const { points } = buildScoreSeries(results, 'all', TODAY);

  expect(points.map(point => point.isSameDayRetake)).toEqual([false, false, false, true]);
});

test.each([
  ['fourWeeks', 28],
  ['threeMonths', 92],
])('the %s range covers the last %i days', (range, dayCount) => {
  const buildForDay = day => buildScoreSeries(createResults([{ day }]), range, TODAY);

  expect(buildForDay(TODAY - dayCount + 1).points).toHaveLength(1);
  expect(buildForDay(TODAY - dayCount)).toBeNull();
});

test.each([
  [60, 20, null],
  [61, 20, 1],
  [61, 61, 7],
  [10_000, 1, 1],
  [10_000, 1826, 35],
])('%i tests over %i days have periodDays %p', (resultCount, dayCount, periodDays) => {
  const series = buildScoreSeries(createHistory(resultCount, dayCount), 'all', TODAY);

  expect(series.periodDays).toBe(periodDays);
  expect(series.points.length).toBeLessThanOrEqual(60);
});

test('the averaged points of 10,000 tests account for every test', () => {
  const results = createHistory(10_000, 1826);

  const { points } = buildScoreSeries(results, 'all', TODAY);

  expect(sumBy(points, point => point.results.length)).toBe(10_000);
  expect(sumBy(points, point => point.percent * point.results.length)).toBeCloseTo(
    sumBy(results, result => result.correctCount * 10),
  );
});

test('after westward travel, points follow dates while "latest" follows finish order', () => {
  const results = createResults([{ day: TODAY + 1, correctCount: 9 }, { correctCount: 4 }]);

  expect(buildScoreSeries(results, 'all', TODAY)).toMatchObject({
    lastDay: TODAY + 1,
    points: [{ percent: 40 }, { percent: 90 }],
    statistics: { firstPercent: 90, latestPercent: 40 },
  });
});
