import fc from 'fast-check';
import { createSyntheticChapter } from '../support/syntheticChapter';

/**
 * Sized around the thresholds: 20 suggested cards, 10 seen cards to rank, and 8 ranked chapters to
 * exceed both lists of three. Chapter order deliberately differs from id order.
 */
export const LIBRARY = [
  createSyntheticChapter(1, [12, 11]),
  createSyntheticChapter(3, [5, 5]),
  createSyntheticChapter(2, [9]),
  createSyntheticChapter(4, [2, 2]),
  ...[8, 7, 6, 5].map(chapterId => createSyntheticChapter(chapterId, [2])),
];

// The first and last are 25 hours apart, so travel between them always changes the date.
const TIME_ZONES = [
  { name: 'Pacific/Kiritimati', offsetMinutes: -840 },
  { name: 'Asia/Kolkata', offsetMinutes: -330 },
  { name: 'Pacific/Pago_Pago', offsetMinutes: 660 },
];
const CHAPTER_IDS = LIBRARY.map(content => content.chapter.id);
const QUIZ_SET_IDS = LIBRARY.flatMap(content => content.quizSets).map(quizSet => quizSet.id);

const chapterId = fc.constantFrom(...CHAPTER_IDS);
const quizSetId = fc.constantFrom(...QUIZ_SET_IDS);
/** Taken modulo the number of candidate cards when the action runs. */
const cardIndex = fc.nat(99);
const isCorrect = fc.constantFrom(true, true, true, false);
const outcomes = fc.array(isCorrect, { minLength: 1, maxLength: 5 });

function defineAction(weight, kind, fields = {}) {
  return { weight, arbitrary: fc.record({ kind: fc.constant(kind), ...fields }) };
}

const action = fc.oneof(
  defineAction(6, 'rateCard', { cardIndex, outcomes }),
  defineAction(6, 'rateChapter', { chapterId, outcomes }),
  defineAction(3, 'viewCards', { chapterId, cardCount: fc.integer({ min: 1, max: 12 }) }),
  defineAction(2, 'flagCard', { cardIndex }),
  defineAction(2, 'favouriteCard', { cardIndex }),
  defineAction(8, 'answerQuiz', { quizSetId, outcomes, isRestart: fc.boolean() }),
  defineAction(1, 'finishQuizzes', { quizSetIds: fc.subarray(QUIZ_SET_IDS, { minLength: 6 }) }),
  defineAction(8, 'followStudyNext', { stepCount: fc.integer({ min: 1, max: 5 }) }),
  defineAction(4, 'addOwnCard', { chapterId, outcomes: fc.array(isCorrect, { maxLength: 5 }) }),
  defineAction(3, 'moveOwnCard', { cardIndex, chapterId }),
  defineAction(2, 'deleteOwnCard', { cardIndex }),
  defineAction(1, 'resetProgress'),
  defineAction(2, 'excludeChapters', { chapterIds: fc.subarray(CHAPTER_IDS) }),
  // Only a narrow selection runs out of new cards, which the later Study next steps require.
  defineAction(3, 'excludeChapters', {
    chapterIds: fc.subarray(CHAPTER_IDS, { minLength: 6, maxLength: 7 }),
  }),
  defineAction(10, 'advanceClock', { hours: fc.constantFrom(5, 14, 24, 24, 48) }),
  defineAction(3, 'advanceClock', {
    hours: fc.constantFrom(6, 7, 13, 14, 27, 28, 91).map(days => days * 24),
  }),
  defineAction(6, 'changeTimeZone', { timeZone: fc.constantFrom(...TIME_ZONES) }),
);

export const historyArbitrary = fc.array(action, { maxLength: 60, size: 'max' });
