import { countCards, type CardCounts } from './cardCounts';
import type { CardBucket, TestResult } from './snapshot';
import { computeTestStatistics, type TestStatistics } from './testStatistics';

export const SEEN_COUNT_FOR_RANKING = 10;

/** The mastery, tests and resulting score of a chapter or a topic. */
export interface Performance {
  counts: CardCounts;
  tests: TestStatistics | null;
  /** 0.5 × mastery % + 0.5 × average test %, unrounded. With no test, the second term is 0. */
  score: number;
  isRankable: boolean;
}

function computeScore(masteryPercent: number, tests: TestStatistics | null): number {
  if (tests === null) {
    return masteryPercent / 2;
  }
  // A single division keeps mathematically equal scores equal in floating point.
  return (masteryPercent * tests.count + tests.percentSum) / (2 * tests.count);
}

export function computePerformance(buckets: CardBucket[], results: TestResult[]): Performance {
  const counts = countCards(buckets);
  const tests = computeTestStatistics(results);
  return {
    counts,
    tests,
    score: computeScore(counts.masteryPercent, tests),
    isRankable: counts.seen >= SEEN_COUNT_FOR_RANKING || tests !== null,
  };
}

export function splitScore({ counts, score }: Performance) {
  const masteryHalf = computeScore(counts.masteryPercent, null);
  return { masteryHalf, testHalf: score - masteryHalf };
}
