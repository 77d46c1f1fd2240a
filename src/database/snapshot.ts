import type { EpochDay } from '../domain/calendar';
import type { Mastery } from '../domain/mastery';
import type {
  CardBucket,
  DayTotal,
  OpenTest,
  ProgressSnapshot,
  TestResult,
} from '../domain/progress/snapshot';
import { loadSettings } from './settings';
import { queryJsonArray, type SqlBoolean } from './sql';
import type { SqlDriver } from './sqlDriver';

type BucketTuple = [
  chapterId: number,
  topicId: string | null,
  mastery: Mastery,
  isMissed: SqlBoolean,
  isOneRatingFromMastery: SqlBoolean,
  cardCount: number,
  flaggedCount: number,
  favouriteCount: number,
  lastSeenDays: EpochDay[],
];

async function loadBuckets(driver: SqlDriver): Promise<CardBucket[]> {
  const statusColumns = 'chapter_id, topic_id, mastery, is_missed, is_one_rating_from_mastery';
  const tuples = await queryJsonArray<BucketTuple>(
    driver,
    `json_array(${statusColumns}, card_count, flagged_count, favourite_count, json(last_seen_days))`,
    `SELECT ${statusColumns},
      count(*) AS card_count,
      sum(is_flagged) AS flagged_count,
      sum(is_favourite) AS favourite_count,
      json_group_array(last_seen_day) FILTER (WHERE last_seen_day IS NOT NULL) AS last_seen_days
    FROM card_state GROUP BY ${statusColumns}`,
  );
  return tuples.map(
    ([
      chapterId,
      topicId,
      mastery,
      isMissed,
      isOneRatingFromMastery,
      cardCount,
      flaggedCount,
      favouriteCount,
      lastSeenDays,
    ]) => ({
      chapterId,
      topicId,
      mastery,
      isMissed: isMissed === 1,
      isOneRatingFromMastery: isOneRatingFromMastery === 1,
      cardCount,
      flaggedCount,
      favouriteCount,
      lastSeenDays,
    }),
  );
}

async function loadTestResults(driver: SqlDriver): Promise<TestResult[]> {
  const columns =
    'id, quiz_set_id, chapter_id, finished_day, correct_count, question_count, elapsed_ms';
  const tuples = await queryJsonArray<[string, string, number, EpochDay, number, number, number]>(
    driver,
    `json_array(${columns})`,
    `SELECT ${columns} FROM test_attempt WHERE finish_order IS NOT NULL ORDER BY finish_order`,
  );
  return tuples.map(
    ([attemptId, quizSetId, chapterId, day, correctCount, questionCount, elapsedMs]) => ({
      attemptId,
      quizSetId,
      chapterId,
      day,
      correctCount,
      questionCount,
      elapsedMs,
    }),
  );
}

function loadOpenTests(driver: SqlDriver): Promise<OpenTest[]> {
  return driver.runQuery(
    `SELECT id AS attemptId, quiz_set_id AS quizSetId, chapter_id AS chapterId,
      json_array_length(answers) AS answeredCount, question_count AS questionCount
    FROM test_attempt WHERE finish_order IS NULL ORDER BY quiz_set_id`,
  );
}

async function loadDayTotals(driver: SqlDriver, excludedChapterIds: number[]): Promise<DayTotal[]> {
  const tuples = await queryJsonArray<[EpochDay, number, number, number, number, number]>(
    driver,
    'json_array(day, view_count, rating_count, known_count, test_count, mastered_delta)',
    `SELECT day,
      sum(view_count) AS view_count,
      sum(rating_count) AS rating_count,
      sum(known_count) AS known_count,
      sum(test_count) AS test_count,
      sum(iif(chapter_id IN (SELECT value FROM json_each(?)), 0, mastered_delta)) AS mastered_delta
    FROM day_total GROUP BY day ORDER BY day`,
    [JSON.stringify(excludedChapterIds)],
  );
  return tuples.map(([day, viewCount, ratingCount, knownCount, testCount, masteredDelta]) => ({
    day,
    viewCount,
    ratingCount,
    knownCount,
    testCount,
    masteredDelta,
  }));
}

export async function loadSnapshot(driver: SqlDriver): Promise<ProgressSnapshot> {
  const { excludedChapterIds } = await loadSettings(driver);
  return {
    buckets: await loadBuckets(driver),
    testResults: await loadTestResults(driver),
    openTests: await loadOpenTests(driver),
    dayTotals: await loadDayTotals(driver, excludedChapterIds),
    excludedChapterIds,
  };
}
