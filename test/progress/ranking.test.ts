import { getById } from '../../src/domain/collections';
import { describeRankingRequirement } from '../../src/domain/progress/ranking';
import { startQuiz } from '../../src/store/thunks/startTest';
import { dispatchWrite, launchApp } from '../support/headlessApp';
import {
  answerNextQuestion,
  loadReport,
  masterCards,
  recordRatings,
  saveDraft,
  takeQuiz,
} from '../support/storeActions';
import { listIds } from './actualFigures';
import { getFirstQuizSetId, listChapterCardIds } from './realContent';

const CHAPTER_ID = 2;
const cardIds = listChapterCardIds(CHAPTER_ID);
const quizSetId = getFirstQuizSetId(CHAPTER_ID);

async function loadChapter(app) {
  return getById((await loadReport(app)).chapters, CHAPTER_ID);
}

test('a chapter with no test is ranked from its tenth seen card', async () => {
  const app = await launchApp();

  await recordRatings(app, cardIds.slice(0, 9), 'known');
  expect((await loadReport(app)).selection.ranking.ranked).toEqual([]);
  expect(describeRankingRequirement(await loadChapter(app))).toBe('See 1 more card or take a test');

  await recordRatings(app, [cardIds[9]], 'known');
  expect(listIds((await loadReport(app)).selection.ranking.ranked)).toEqual([CHAPTER_ID]);
});

test('30% mastery with tests of 40, 60, 90 and one left open averages 63 and scores 47', async () => {
  const app = await launchApp();
  // Own cards pad the chapter to a multiple of ten, so that 30% is a whole number of cards.
  const paddedCount = Math.ceil(cardIds.length / 10) * 10;
  for (let cardCount = cardIds.length; cardCount < paddedCount; cardCount++) {
    await saveDraft(app, `own-${cardCount}`, { chapterId: CHAPTER_ID });
  }

  await masterCards(app, cardIds.slice(0, (paddedCount * 3) / 10));
  for (const correctCount of [4, 6, 9]) {
    await takeQuiz(app, quizSetId, correctCount);
  }
  await dispatchWrite(app, startQuiz(quizSetId));
  await answerNextQuestion(app, false);

  const { counts, tests, score } = await loadChapter(app);
  expect(counts.masteryPercent).toBe(30);
  expect(tests.count).toBe(3);
  expect(Math.round(tests.averagePercent)).toBe(63);
  expect(Math.round(score)).toBe(47);
});

test('full mastery scores 50 with no test, and 95 after a 90% test', async () => {
  const app = await launchApp();

  await masterCards(app, cardIds);
  expect(await loadChapter(app)).toMatchObject({ score: 50, tests: null });

  await takeQuiz(app, quizSetId, 9);
  expect(await loadChapter(app)).toMatchObject({ score: 95, tests: { count: 1 } });
});

test('five ranked chapters split into three strongest and two weakest', async () => {
  const app = await launchApp();
  const correctCounts = [7, 9, 2, 8, 4];

  for (const [index, correctCount] of correctCounts.entries()) {
    await takeQuiz(app, getFirstQuizSetId(index + 1), correctCount);
  }

  const { strongest, weakest } = (await loadReport(app)).selection.ranking;
  expect(listIds(strongest)).toEqual([2, 4, 1]);
  expect(listIds(weakest)).toEqual([3, 5]);
});
