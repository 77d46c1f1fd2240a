import { DAYS_PER_WEEK, getWeekStart, type EpochDay } from '../calendar';
import { getAt, groupBy, sumBy } from '../collections';
import type { TestResult } from './snapshot';
import {
  computeTestStatistics,
  findSameDayRetakeIds,
  getTestPercent,
  type TestStatistics,
} from './testStatistics';
import { getRangeStart, type TimeRange } from './timeRange';

const MAX_POINT_COUNT = 60;

export interface ScorePoint {
  /** The test's day, or the first day of the averaged period. */
  day: EpochDay;
  /** Position on the date axis. Tests of one day are spread within half a day of `day`. */
  axisDay: number;
  percent: number;
  /** The single test, or the tests that are averaged. */
  results: TestResult[];
  isSameDayRetake: boolean;
}

export interface ScoreSeries {
  firstDay: EpochDay;
  lastDay: EpochDay;
  /** How many days each point averages, or null if each point is one test. */
  periodDays: number | null;
  points: ScorePoint[];
  statistics: TestStatistics;
}

function groupByPeriod(results: TestResult[], originDay: EpochDay, periodDays: number) {
  return groupBy(results, ({ day }) => day - ((day - originDay) % periodDays));
}

/** Returns the shortest period, one day or whole weeks, that yields few enough points. */
function choosePeriodDays(results: TestResult[], spanDays: number): number {
  const testDayCount = new Set(results.map(result => result.day)).size;
  if (testDayCount <= MAX_POINT_COUNT) {
    return 1;
  }
  return Math.ceil(spanDays / DAYS_PER_WEEK / MAX_POINT_COUNT) * DAYS_PER_WEEK;
}

function createTestPoints(day: EpochDay, results: TestResult[]): ScorePoint[] {
  const retakeIds = findSameDayRetakeIds(results);
  return results.map((result, index) => ({
    day,
    axisDay: day - 0.5 + (index + 0.5) / results.length,
    percent: getTestPercent(result),
    results: [result],
    isSameDayRetake: retakeIds.has(result.attemptId),
  }));
}

function createAveragePoint(day: EpochDay, results: TestResult[]): ScorePoint {
  return {
    day,
    axisDay: sumBy(results, result => result.day) / results.length,
    percent: sumBy(results, getTestPercent) / results.length,
    results,
    isSameDayRetake: false,
  };
}

/** Returns null if no test falls within `range`. */
export function buildScoreSeries(
  allResults: TestResult[],
  range: TimeRange,
  today: EpochDay,
): ScoreSeries | null {
  const rangeStart = getRangeStart(range, today);
  const results = allResults.filter(result => result.day >= rangeStart);
  const statistics = computeTestStatistics(results);
  if (statistics === null) {
    return null;
  }

  // After westward travel, finish order differs from date order and a date can follow `today`.
  results.sort((left, right) => left.day - right.day);
  const firstDay = range === 'all' ? getAt(results, 0).day : rangeStart;
  const lastDay = Math.max(today, getAt(results, -1).day);

  const originDay = getWeekStart(firstDay);
  const isDense = results.length > MAX_POINT_COUNT;
  const periodDays = isDense ? choosePeriodDays(results, lastDay - originDay + 1) : null;
  const points = [...groupByPeriod(results, originDay, periodDays ?? 1)].flatMap(([day, group]) =>
    isDense ? createAveragePoint(day, group) : createTestPoints(day, group),
  );
  return { firstDay, lastDay, periodDays, points, statistics };
}
