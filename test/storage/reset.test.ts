import { resetProgress } from '../../src/store/thunks/progress';
import { TEST_IMAGE_DATA_URL } from '../support/fakeDeviceServices';
import { dispatchWrite, launchApp } from '../support/headlessApp';
import {
  createInitialChapter,
  launchPopulatedApp,
  loadStudyRecords,
  loadUserContent,
  OWN_CARD_ID,
} from './populatedApp';
import { loadReport } from '../support/storeActions';

let app;

beforeEach(async () => {
  app = await launchPopulatedApp();
});

test('a reset returns card progress, attempts, day totals and the session to a fresh install', async () => {
  const freshRecords = await loadStudyRecords(
    await launchApp({ chapters: [createInitialChapter()] }),
  );
  const ownCardEntry = { ...freshRecords.cardProgress[0], cardId: OWN_CARD_ID, topicId: null };

  await dispatchWrite(app, resetProgress());

  expect(await loadStudyRecords(app)).toEqual({
    ...freshRecords,
    cardProgress: [...freshRecords.cardProgress, ownCardEntry],
  });
});

test('a reset empties the dashboard and the streak', async () => {
  expect((await loadReport(app)).isEmpty).toBe(false);

  await dispatchWrite(app, resetProgress());

  expect(await loadReport(app)).toMatchObject({
    isEmpty: true,
    counts: { seen: 0, mastered: 0 },
    streak: { currentDays: 0, longestDays: 0 },
  });
});

test('a reset keeps own cards, comments, edits, images, flags, favourites and settings', async () => {
  await dispatchWrite(app, resetProgress());

  const annotations = { comment: 'My comment', isFlagged: true, isFavourite: true };
  expect(await loadUserContent(app)).toMatchObject({
    cards: ['Edited back', 'Back 1-1-2', 'Own back'].map(back => ({ ...annotations, back })),
    images: Array(3).fill(TEST_IMAGE_DATA_URL),
    settings: { speechRate: 1.5 },
  });
});
