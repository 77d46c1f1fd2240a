import { deepStrictEqual } from 'node:assert';
import fc from 'fast-check';
import { loadActualFigures } from './actualFigures';
import { historyArbitrary, LIBRARY } from './historyArbitrary';
import { createHistoryPlayer } from './historyPlayer';

const SEED = 206;
const HISTORY_COUNT = 40;
const MIN_COVERAGE_COUNT = 5;

const STUDY_NEXT_STEPS = [
  'unfinishedTest',
  'missed',
  'untakenQuiz',
  'almostMastered',
  'stillLearning',
  'new',
  'almostMasteredSeenToday',
  'stillLearningSeenToday',
  'dueRefresh',
  'lowestQuiz',
];

/** The states that the histories must reach for the comparison to cover each rule. */
const COVERAGE_PREDICATES = {
  ...Object.fromEntries(STUDY_NEXT_STEPS.map(name => [name, (_figures, step) => step === name])),
  masteredChapter: ({ chapters }) => chapters.some(({ counts }) => counts.masteryPercent === 100),
  rankedWithoutTest: ({ chapters }) =>
    chapters.some(({ isRankable, tests }) => isRankable && !tests),
  tiedRanking: ({ selection }) => selection.ranking.status === 'tied',
  truncatedRanking: ({ selection }) => selection.ranking.ranked.length > 6,
  fallingMastery: ({ selection }) => selection.weeklyMasteryChange < 0,
  threeDayStreak: ({ streak }) => streak.currentDays >= 3,
  testAfterToday: ({ selection, today }) => selection.testResults.some(({ day }) => day > today),
};

test('every figure equals a naive replay after each action of a random history', async () => {
  const coverage = Object.keys(COVERAGE_PREDICATES).map(name => ({ name, count: 0 }));

  async function checkHistory(actions) {
    const { app, playAction, computeExpected } = await createHistoryPlayer(LIBRARY);
    for (const action of actions) {
      await playAction(action);
      const { figures, step } = computeExpected();

      // Several times faster than `toEqual` on an object of this size.
      deepStrictEqual(await loadActualFigures(app), figures);

      for (const entry of coverage) {
        entry.count += Number(COVERAGE_PREDICATES[entry.name](figures, step));
      }
    }
    app.driver.closeConnection();
  }

  await fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
    seed: SEED,
    numRuns: HISTORY_COUNT,
    // Shrinking can exceed the test timeout. Set this to false to get a minimal failing history.
    endOnFailure: true,
  });
  expect(coverage.filter(({ count }) => count < MIN_COVERAGE_COUNT)).toEqual([]);
});
