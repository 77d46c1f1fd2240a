import { createCardEdit } from '../../src/domain/card';
import { saveCard } from '../../src/store/thunks/editCard';
import { loadProgressReport } from '../../src/store/thunks/progress';
import { startFixedSet } from '../../src/store/thunks/startCards';
import { startQuiz } from '../../src/store/thunks/startTest';
import { rateCard } from '../../src/store/thunks/studyCards';
import { answerQuestion } from '../../src/store/thunks/takeTest';
import { dispatchWrite } from './headlessApp';

/** Opens `cardIds` in Learning and gives each card `rating`. */
export async function recordRatings(app, cardIds, rating) {
  await dispatchWrite(app, startFixedSet(null, cardIds));
  await rateActiveCards(app, rating);
}

export async function rateActiveCards(app, rating) {
  for (const cardId of app.getState().session.cardSession.cardIds) {
    await dispatchWrite(app, rateCard(cardId, rating));
  }
}

export async function masterCards(app, cardIds) {
  await recordRatings(app, cardIds, 'known');
  await recordRatings(app, cardIds, 'known');
  await recordRatings(app, cardIds, 'known');
}

export function getActiveAttempt(app) {
  return app.getState().session.test.attempt;
}

export function answerNextQuestion(app, isCorrect) {
  const { questions, answers } = getActiveAttempt(app);
  const { correctIndex, options } = questions[answers.length];
  const chosenIndex = isCorrect ? correctIndex : (correctIndex + 1) % options.length;
  return dispatchWrite(app, answerQuestion(answers.length, chosenIndex));
}

/** Answers the questions before index `correctCount` correctly and the rest wrongly. */
export async function finishActiveTest(app, correctCount) {
  while (getActiveAttempt(app).finished === null) {
    await answerNextQuestion(app, getActiveAttempt(app).answers.length < correctCount);
  }
  return getActiveAttempt(app);
}

/** Returns the finished attempt. */
export async function takeQuiz(app, quizSetId, correctCount) {
  await dispatchWrite(app, startQuiz(quizSetId));
  return finishActiveTest(app, correctCount);
}

/** Saves `draft` as the editor does. A `cardId` that no card has creates an own card. */
export function saveDraft(app, cardId, draft) {
  const defaults = { chapterId: 1, front: 'Front', back: 'Back', comment: '', imageDataUrl: null };
  return dispatchWrite(app, saveCard(createCardEdit(cardId, { ...defaults, ...draft })));
}

export function loadReport(app) {
  return app.dispatch(loadProgressReport());
}
