import { millisecondsInDay } from 'date-fns/constants';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import { applyAnswer, createAttempt, type TestAttempt } from '../../src/domain/attempt';
import type { EpochDay, Moment } from '../../src/domain/calendar';
import { createRange, getAt, sumBy } from '../../src/domain/collections';
import type { BuiltInCard, ChapterContent, Question } from '../../src/domain/content';
import type { Rating } from '../../src/domain/mastery';
import type { LearnerProfile } from './profiles';

const REST_DAY_PROBABILITY = 0.15;
const RETAKE_PROBABILITY = 0.3;

export type StudyEvent =
  | { kind: 'rating'; card: BuiltInCard; rating: Rating; moment: Moment }
  | { kind: 'test'; attempt: TestAttempt };

interface SimulatedTopic {
  cards: BuiltInCard[];
  questions: Question[];
  /** The chance of a wrong answer before any practice. */
  difficulty: number;
  passCount: number;
}

/** Returns a number from 0 up to, but excluding, 1. */
type DrawRandom = () => number;

function createTopics(chapters: ChapterContent[], drawRandom: DrawRandom): SimulatedTopic[] {
  return chapters.flatMap(({ cards, quizSets, questions }) => {
    const chapterDifficulty = 0.1 + 0.45 * drawRandom();
    return quizSets.map(quizSet => ({
      cards: cards.filter(card => card.topicId === quizSet.topicId),
      questions: questions.filter(question => question.quizSetId === quizSet.id),
      difficulty: chapterDifficulty + 0.1 * drawRandom(),
      passCount: 0,
    }));
  });
}

/** Practice lowers the chance of a wrong answer, but never to zero. */
function drawRecall({ difficulty, passCount }: SimulatedTopic, drawRandom: DrawRandom): boolean {
  return drawRandom() > difficulty * (0.4 + 0.6 / (1 + passCount / 2));
}

/** Splits `total` into integers that are proportional to `weights` and sum to `total` exactly. */
function distributeTotal(total: number, weights: number[]): number[] {
  const weightSum = sumBy(weights, weight => weight);
  let cumulativeWeight = 0;
  let assignedCount = 0;
  return weights.map(weight => {
    cumulativeWeight += weight;
    const share = Math.round((total * cumulativeWeight) / weightSum) - assignedCount;
    assignedCount += share;
    return share;
  });
}

function simulateTest(
  id: string,
  topic: SimulatedTopic,
  moment: Moment,
  drawRandom: DrawRandom,
): TestAttempt {
  let attempt = createAttempt(id, topic.questions, Math.floor(drawRandom() * 2 ** 31), moment);
  for (const { correctIndex, options } of attempt.questions) {
    const chosenIndex = drawRecall(topic, drawRandom)
      ? correctIndex
      : (correctIndex + 1) % options.length;
    const elapsedMs = attempt.elapsedMs + Math.round(6000 + 20_000 * drawRandom());
    attempt = applyAnswer(attempt, chosenIndex, elapsedMs, moment);
  }
  return attempt;
}

/** Yields, in order, exactly the number of ratings and finished tests that `profile` asks for. */
export function* simulateLearner(
  library: ChapterContent[],
  profile: LearnerProfile,
  today: EpochDay,
): Generator<StudyEvent> {
  const generator = mersenne(profile.seed);
  const drawRandom = () => uniformFloat64(generator);
  const chapters = library.filter(
    ({ chapter }) => profile.chapterIds?.includes(chapter.id) ?? true,
  );
  const topics = createTopics(chapters, drawRandom);
  const drawTopic = () => getAt(topics, Math.floor(drawRandom() * topics.length));

  const days = createRange(today - profile.dayCount + 1, today).filter(
    day => day === today || drawRandom() > REST_DAY_PROBABILITY,
  );
  const dayWeights = days.map(() => 0.15 + drawRandom() ** 2);
  const ratingCounts = distributeTotal(profile.ratingCount, dayWeights);
  const testCounts = distributeTotal(profile.testCount, dayWeights);

  for (const [dayIndex, day] of days.entries()) {
    const moment = { day, isoTime: new Date(day * millisecondsInDay).toISOString() };
    let topic = drawTopic();
    let remainingCount = getAt(ratingCounts, dayIndex);
    while (remainingCount > 0) {
      topic = drawTopic();
      const cards = topic.cards.slice(0, remainingCount);
      for (const card of cards) {
        yield {
          kind: 'rating',
          card,
          rating: drawRecall(topic, drawRandom) ? 'known' : 'unknown',
          moment,
        };
      }
      topic.passCount += 1;
      remainingCount -= cards.length;
    }
    for (let testIndex = 0; testIndex < getAt(testCounts, dayIndex); testIndex++) {
      if (testIndex > 0 && drawRandom() > RETAKE_PROBABILITY) {
        topic = drawTopic();
      }
      // As long as a UUID, so that the history is as large as a real one.
      const attemptId = `sample-${day}-${testIndex}-`.padEnd(36, '0');
      yield { kind: 'test', attempt: simulateTest(attemptId, topic, moment, drawRandom) };
    }
  }
}
