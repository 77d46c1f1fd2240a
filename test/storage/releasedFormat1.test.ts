import { readFileSync } from 'node:fs';
import manifest from '../../content/manifest.json';
import { TEST_IMAGE_DATA_URL } from '../support/fakeDeviceServices';
import { createTestServices } from '../support/testServices';
import { launchApp } from '../support/headlessApp';
import { loadReport } from '../support/storeActions';

// Saved by release 1.0.0. Users have files like it, so it must never be regenerated.
const databaseBytes = readFileSync('test/fixtures/format-1.sqlite');
const JUNE_15_2026 = 20619;

let app;

beforeAll(async () => {
  // A newer content version, as a later release would bring.
  app = await launchApp({ databaseBytes, contentVersion: manifest.version + 1 });
  app.clock.setTime('2026-06-16T12:00Z');
});

test('the fixture has a row in every table', async () => {
  const { driver } = await createTestServices({ databaseBytes });
  const tables = await driver.runQuery("SELECT name FROM sqlite_schema WHERE type = 'table'");

  expect(tables).toHaveLength(15);
  for (const { name } of tables) {
    expect(await driver.runQuery(`SELECT '${name}' AS name FROM ${name} LIMIT 1`)).toEqual([
      { name },
    ]);
  }
});

test('the own card opens with its comment, favourite and image', async () => {
  expect(await app.repository.loadCards(['own-card'])).toMatchObject([
    {
      chapterId: 12,
      front: 'My front: Ca²⁺ 🦴',
      back: 'My back',
      comment: 'My comment',
      isFavourite: true,
    },
  ]);
  expect(await app.repository.loadCardImage('own-card')).toBe(TEST_IMAGE_DATA_URL);
});

test('the edited card opens with its override and flag', async () => {
  expect(await app.repository.loadCards(['c-12-0001'])).toMatchObject([
    { front: 'Edited front', back: 'Edited back', hasOverride: true, isFlagged: true },
  ]);
});

test('search finds the text that the user wrote', async () => {
  expect(await app.repository.searchCardIds(['edited', 'front'], 'topic')).toEqual(['c-12-0001']);
  expect(await app.repository.searchCardIds(['ca2+', '🦴'], 'topic')).toEqual(['own-card']);
});

test('card progress and the streak are kept', async () => {
  expect(await loadReport(app)).toMatchObject({
    counts: { mastered: 1, learning: 2 },
    streak: { currentDays: 2, longestDays: 2 },
  });
  expect(await app.repository.loadCardProgress('c-12-0001')).toMatchObject({
    lastRating: 'unknown',
    isMissed: true,
  });
});

test('the day totals are kept', async () => {
  expect((await app.repository.loadSnapshot()).dayTotals).toEqual([
    {
      day: JUNE_15_2026,
      viewCount: 3,
      ratingCount: 3,
      knownCount: 3,
      testCount: 0,
      masteredDelta: 1,
    },
    {
      day: JUNE_15_2026 + 1,
      viewCount: 2,
      ratingCount: 1,
      knownCount: 0,
      testCount: 1,
      masteredDelta: 0,
    },
  ]);
});

test('the finished test keeps its score, time and chosen options', async () => {
  const [result] = (await app.repository.loadSnapshot()).testResults;
  const { questions, answers } = await app.repository.loadAttempt(result.attemptId);

  expect(result).toMatchObject({ quizSetId: 's-12-02', correctCount: 7, elapsedMs: 90_000 });
  expect(
    answers.filter((answer, index) => answer.chosenIndex === questions[index].correctIndex),
  ).toHaveLength(7);
});

test('the open test keeps its position', async () => {
  expect((await app.repository.loadSnapshot()).openTests).toMatchObject([
    { quizSetId: 's-12-03', answeredCount: 2 },
  ]);
});

test('the session is kept', async () => {
  expect(await app.repository.loadSession()).toMatchObject({
    mode: 'learning',
    cardIds: ['c-12-0001', 'own-card', 'c-12-0003'],
    cursor: { position: 1, knownCount: 0, unknownCount: 1 },
  });
});

test('the settings are kept', async () => {
  expect(await app.repository.loadSettings()).toMatchObject({
    speechRate: 1.5,
    speechLanguage: 'fr-FR',
    slideshowSeconds: 12,
    isSlideshowSpoken: true,
    notifiedLanguages: ['fr-FR'],
    excludedChapterIds: [5],
  });
});
