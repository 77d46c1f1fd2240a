import { getAt, sumBy } from '../collections';
import type { TestResult } from './snapshot';

/** Percentages are unrounded. */
export interface TestStatistics {
  count: number;
  percentSum: number;
  firstPercent: number;
  latestPercent: number;
  bestPercent: number;
  averagePercent: number;
}

export function getTestPercent({
  correctCount,
  questionCount,
}: Pick<TestResult, 'correctCount' | 'questionCount'>): number {
  return (correctCount * 100) / questionCount;
}

/** Returns null for no results, so that "no test" cannot be mistaken for 0%. */
export function computeTestStatistics(results: TestResult[]): TestStatistics | null {
  if (results.length === 0) {
    return null;
  }
  const percents = results.map(getTestPercent);
  const percentSum = sumBy(percents, percent => percent);
  return {
    count: percents.length,
    percentSum,
    firstPercent: getAt(percents, 0),
    latestPercent: getAt(percents, -1),
    bestPercent: percents.reduce((best, percent) => Math.max(best, percent)),
    averagePercent: percentSum / percents.length,
  };
}

/** Returns the ids of attempts that repeat a quiz already finished on the same day. */
export function findSameDayRetakeIds(results: TestResult[]): Set<string> {
  const finishedKeys = new Set<string>();
  const retakeIds = new Set<string>();
  for (const { attemptId, quizSetId, day } of results) {
    const key = `${quizSetId}:${day}`;
    if (finishedKeys.has(key)) {
      retakeIds.add(attemptId);
    }
    finishedKeys.add(key);
  }
  return retakeIds;
}
