import type { EpochDay } from '../calendar';
import type { CardStatus } from '../mastery';

/** The cards of one topic that share a status. `topicId` is null for own cards. */
export interface CardBucket extends CardStatus {
  chapterId: number;
  topicId: string | null;
  cardCount: number;
  flaggedCount: number;
  favouriteCount: number;
  /** One entry per card; empty if the cards are new. */
  lastSeenDays: EpochDay[];
}

/** A finished attempt, without its answers. */
export interface TestResult {
  attemptId: string;
  quizSetId: string;
  chapterId: number;
  day: EpochDay;
  correctCount: number;
  questionCount: number;
  elapsedMs: number;
}

export interface OpenTest {
  attemptId: string;
  quizSetId: string;
  chapterId: number;
  answeredCount: number;
  questionCount: number;
}

export interface DayTotal {
  day: EpochDay;
  /** How many times a card was seen, ratings included. */
  viewCount: number;
  ratingCount: number;
  knownCount: number;
  testCount: number;
  /** Net change in mastered cards. Unlike the counts, it covers only the selected chapters. */
  masteredDelta: number;
}

/** The input of every progress figure: running totals, never one record per rating. */
export interface ProgressSnapshot {
  buckets: CardBucket[];
  /** In the order in which they were finished. */
  testResults: TestResult[];
  openTests: OpenTest[];
  /** In ascending order of `day`. */
  dayTotals: DayTotal[];
  excludedChapterIds: number[];
}
