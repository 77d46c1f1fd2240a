import { applyAnswer } from '../../src/domain/attempt';
import { resetProgress } from '../../src/store/thunks/progress';
import { resumeSession } from '../../src/store/thunks/resume';
import { restartQuiz, startQuiz } from '../../src/store/thunks/startTest';
import { readMoment } from '../../src/store/thunks/system';
import { dispatchWrite, launchApp, relaunchApp } from '../support/headlessApp';
import { loadStudyRecords } from './populatedApp';
import { createSyntheticChapter } from '../support/syntheticChapter';
import { answerNextQuestion, getActiveAttempt } from '../support/storeActions';

let app;

beforeEach(async () => {
  app = await launchApp({ chapters: [createSyntheticChapter(1, [2])] });
  await dispatchWrite(app, startQuiz('s-1-1'));
  await answerNextQuestion(app, false);
});

test('an open attempt resumes after a restart with its answers and option order', async () => {
  const relaunchedApp = await relaunchApp(app);

  await dispatchWrite(relaunchedApp, resumeSession());

  expect(getActiveAttempt(relaunchedApp)).toEqual(getActiveAttempt(app));
});

test.each([
  ['cleared by a reset', () => dispatchWrite(app, resetProgress())],
  ['replaced by a restart', () => dispatchWrite(app, restartQuiz('s-1-1'))],
  ['already finished', () => answerNextQuestion(app, true)],
])('the last answer of an attempt that was %s is rejected', async (_description, closeAttempt) => {
  const staleAttempt = applyAnswer(getActiveAttempt(app), 0, 1000, app.dispatch(readMoment()));
  await closeAttempt();
  const records = await loadStudyRecords(app);

  await expect(app.repository.saveAnswers(staleAttempt)).rejects.toThrow(staleAttempt.id);

  expect(await loadStudyRecords(app)).toEqual(records);
});
