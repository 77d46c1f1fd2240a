import { allChapters } from '../../content/allChapters';
import { countCards } from '../../src/domain/progress/cardCounts';
import { advanceCursor, createCardSession } from '../../src/domain/session';
import { launchApp } from '../../test/support/headlessApp';
import { simulateLearner } from './simulateLearner';
import { writeHistory } from './writeHistory';

const TODAY = 20_000;
const SESSION_OPTIONS = { mode: 'learning', chapterId: null, filter: 'all', isFixedSet: true };

// Two chapters, so that each card is rated often enough to gain and lose mastery.
const CHAPTERS = allChapters.slice(0, 2);
const HISTORY_SIZE = { dayCount: 30, ratingCount: 2000, testCount: 40 };

async function recordEvent(repository, event) {
  if (event.kind === 'rating') {
    const { card, rating, moment } = event;
    const session = createCardSession(SESSION_OPTIONS, [card.id], 0);
    const cursor = advanceCursor(session.cursor, rating);
    await repository.recordRating(card.id, rating, { ...session, cursor }, moment);
  } else {
    const { attempt } = event;
    await repository.addAttempt({ ...attempt, answers: [], finished: null }, attempt.finished);
    await repository.saveAnswers(attempt);
  }
}

test.each([1, 2, 3])('gives the snapshot of recording each event in turn (seed %i)', async seed => {
  const events = [...simulateLearner(CHAPTERS, { ...HISTORY_SIZE, seed }, TODAY)];
  const recordedApp = await launchApp({ chapters: CHAPTERS });
  for (const event of events) {
    await recordEvent(recordedApp.repository, event);
  }
  const expectedSnapshot = await recordedApp.repository.loadSnapshot();
  const { driver, repository } = await launchApp({ chapters: CHAPTERS });

  await writeHistory(driver, events);

  expect(countCards(expectedSnapshot.buckets).mastered).toBeGreaterThan(0);
  expect(await repository.loadSnapshot()).toEqual(expectedSnapshot);
});
