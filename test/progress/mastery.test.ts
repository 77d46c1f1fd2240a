import { getById } from '../../src/domain/collections';
import { getMastery } from '../../src/domain/mastery';
import { countWorkCards } from '../../src/domain/progress/workGroups';
import { resetProgress } from '../../src/store/thunks/progress';
import { dispatchWrite, launchApp } from '../support/headlessApp';
import { loadReport, recordRatings } from '../support/storeActions';
import { listChapterCardIds } from './realContent';

const CHAPTER_ID = 9;
const cardIds = listChapterCardIds(CHAPTER_ID);
const [firstCardId, secondCardId] = cardIds;

function countMissedCards({ chapters, today }) {
  return countWorkCards(getById(chapters, CHAPTER_ID).buckets, { group: 'missed' }, today);
}

test('three known ratings master a card, an unknown one demotes it, and one more restores it', async () => {
  const app = await launchApp();
  const masteries = [];

  for (const rating of ['known', 'known', 'known', 'unknown', 'known']) {
    await recordRatings(app, [firstCardId], rating);
    masteries.push(getMastery(await app.repository.loadCardProgress(firstCardId)));
  }

  expect(masteries).toEqual(['learning', 'learning', 'mastered', 'learning', 'mastered']);
});

test('the seen total counts distinct cards while the day counts every rating', async () => {
  const app = await launchApp();

  for (const cardId of [firstCardId, firstCardId, firstCardId, secondCardId]) {
    await recordRatings(app, [cardId], 'known');
  }

  const { counts, calendar } = await loadReport(app);
  expect(counts.seen).toBe(2);
  expect(calendar.at(-1).total.ratingCount).toBe(4);
});

test('a reset after 12 missed cards leaves none missed and the dashboard empty', async () => {
  const app = await launchApp();
  await recordRatings(app, cardIds.slice(0, 12), 'unknown');
  expect(countMissedCards(await loadReport(app))).toBe(12);

  await dispatchWrite(app, resetProgress());

  const report = await loadReport(app);
  expect(countMissedCards(report)).toBe(0);
  expect(report.isEmpty).toBe(true);
});
