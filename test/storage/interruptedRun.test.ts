import { sumBy } from '../../src/domain/collections';
import { getMastery } from '../../src/domain/mastery';
import { saveComment, setFavourite } from '../../src/store/thunks/cardActions';
import { deleteOwnCard, restoreOriginal } from '../../src/store/thunks/editCard';
import { resetProgress } from '../../src/store/thunks/progress';
import { saveSettings } from '../../src/store/thunks/settings';
import { startFixedSet } from '../../src/store/thunks/startCards';
import { startQuiz } from '../../src/store/thunks/startTest';
import { startApp } from '../../src/store/thunks/startup';
import { markCardSeen, moveToPosition, rateCard } from '../../src/store/thunks/studyCards';
import { acknowledgeResults, flagWrongAnswers } from '../../src/store/thunks/testResults';
import { TEST_IMAGE_DATA_URL } from '../support/fakeDeviceServices';
import { createTestServices } from '../support/testServices';
import { createHeadlessApp, dispatchWrite, launchApp } from '../support/headlessApp';
import { createInitialChapter, loadStudyRecords, OWN_CARD_ID } from './populatedApp';
import {
  answerNextQuestion,
  getActiveAttempt,
  loadReport,
  saveDraft,
} from '../support/storeActions';

const chapters = [createInitialChapter()];
const CARD_ID = 'c-1-1-1';
const NEXT_CARD_ID = 'c-1-1-2';

const createWrite = thunk => app => dispatchWrite(app, thunk);
const startSession = createWrite(startFixedSet(1, [CARD_ID, NEXT_CARD_ID]));
const rateAsKnown = createWrite(rateCard(CARD_ID, 'known'));

const INITIAL_SUMMARY = {
  seenCount: 0,
  masteredCount: 0,
  missedCount: 0,
  flaggedCount: 0,
  favouriteCount: 0,
  session: null,
  openAnswerCounts: [],
  testScores: [],
  back: 'Back 1-1-1',
  comment: null,
  hasImage: false,
  ownBack: null,
  speechRate: 1,
};

/** Each write of the run, and what it changes in the summary. */
const SCRIPT = [
  [startSession, { session: 'card 0' }],
  [rateAsKnown, { session: 'card 1', seenCount: 1 }],
  [createWrite(moveToPosition(0)), { session: 'card 0' }],
  [rateAsKnown, { session: 'card 1' }],
  [startSession, { session: 'card 0' }],
  [rateAsKnown, { session: 'card 1', masteredCount: 1 }],
  [createWrite(rateCard(NEXT_CARD_ID, 'unknown')), { session: null, seenCount: 2, missedCount: 1 }],
  [createWrite(markCardSeen('c-1-2-1')), { seenCount: 3 }],
  [createWrite(startQuiz('s-1-1')), { session: 'test', openAnswerCounts: [0] }],
  [app => answerNextQuestion(app, true), { openAnswerCounts: [1] }],
  [app => answerNextQuestion(app, true), { openAnswerCounts: [2] }],
  [app => answerNextQuestion(app, false), { openAnswerCounts: [3] }],
  [
    app => answerNextQuestion(app, false),
    { openAnswerCounts: [], testScores: [2], missedCount: 2 },
  ],
  [app => dispatchWrite(app, acknowledgeResults(getActiveAttempt(app).id)), { session: null }],
  [app => dispatchWrite(app, flagWrongAnswers(getActiveAttempt(app))), { flaggedCount: 2 }],
  [
    app => saveDraft(app, CARD_ID, { back: 'Edited', imageDataUrl: TEST_IMAGE_DATA_URL }),
    { back: 'Edited', hasImage: true },
  ],
  [createWrite(saveComment(CARD_ID, 'My comment')), { comment: 'My comment' }],
  [createWrite(setFavourite(CARD_ID, true)), { favouriteCount: 1 }],
  [app => saveDraft(app, OWN_CARD_ID, { back: 'Own back' }), { ownBack: 'Own back' }],
  [createWrite(saveSettings({ speechRate: 2 })), { speechRate: 2 }],
  [startSession, { session: 'card 0' }],
  [
    createWrite(resetProgress()),
    { session: null, seenCount: 0, masteredCount: 0, missedCount: 0, testScores: [] },
  ],
  [createWrite(restoreOriginal(CARD_ID)), { back: 'Back 1-1-1' }],
  [createWrite(deleteOwnCard(OWN_CARD_ID)), { ownBack: null }],
];

/** Returns a started app, and a list that receives the database bytes after each transaction. */
async function launchRecordingApp() {
  const app = createHeadlessApp(await createTestServices({ chapters }));
  const committedDatabases = [];
  const { runBatch } = app.driver;
  app.driver.runBatch = async commands => {
    await runBatch(commands);
    committedDatabases.push(app.driver.exportDatabase());
  };
  await app.dispatch(startApp());
  return { app, committedDatabases };
}

async function loadSummary(app) {
  const { counts } = await loadReport(app);
  const { session, openTests, testResults, cardProgress } = await loadStudyRecords(app);
  const [card, ownCard] = await app.repository.loadCards([CARD_ID, OWN_CARD_ID]);
  return {
    seenCount: counts.seen,
    masteredCount: counts.mastered,
    missedCount: cardProgress.filter(({ progress }) => progress.isMissed).length,
    flaggedCount: counts.flagged,
    favouriteCount: counts.favourites,
    session: session && (session.mode === 'test' ? 'test' : `card ${session.cursor.position}`),
    openAnswerCounts: openTests.map(openTest => openTest.answeredCount),
    testScores: testResults.map(result => result.correctCount),
    back: card.back,
    comment: card.comment,
    hasImage: card.hasImage,
    ownBack: ownCard?.back ?? null,
    speechRate: app.getState().settings.speechRate,
  };
}

async function expectDayTotalsToMatchCards(app) {
  const { dayTotals, cardProgress, testResults } = await loadStudyRecords(app);
  const sumDays = fieldName => sumBy(dayTotals, total => total[fieldName]);
  const sumCards = getValue => sumBy(cardProgress, entry => Number(getValue(entry.progress)));
  expect(sumDays('viewCount')).toBe(sumCards(progress => progress.seenCount));
  expect(sumDays('knownCount')).toBe(sumCards(progress => progress.knownCount));
  expect(sumDays('masteredDelta')).toBe(sumCards(progress => getMastery(progress) === 'mastered'));
  expect(sumDays('testCount')).toBe(testResults.length);
}

test('a first launch stopped after the schema or the import reopens with the whole library', async () => {
  const { committedDatabases } = await launchRecordingApp();
  expect(committedDatabases).toHaveLength(2);

  for (const databaseBytes of committedDatabases) {
    const reopenedApp = await launchApp({ chapters, databaseBytes });

    expect((await loadReport(reopenedApp)).counts.total).toBe(8);
    expect(await loadSummary(reopenedApp)).toEqual(INITIAL_SUMMARY);
  }
});

test('a run stopped after any write reopens with every acknowledged change', async () => {
  const { app, committedDatabases } = await launchRecordingApp();
  let expectedSummary = INITIAL_SUMMARY;

  for (const [stepIndex, [write, changes]] of SCRIPT.entries()) {
    const previousCommitCount = committedDatabases.length;
    await write(app);
    expectedSummary = { ...expectedSummary, ...changes };

    // With one transaction per write, there is no intermediate state to stop in.
    expect(committedDatabases.length - previousCommitCount).toBe(1);
    const reopenedApp = await launchApp({ chapters, databaseBytes: committedDatabases.at(-1) });
    const summary = await loadSummary(reopenedApp);
    expect({ stepIndex, ...summary }).toEqual({ stepIndex, ...expectedSummary });
    await expectDayTotalsToMatchCards(reopenedApp);
  }
});
