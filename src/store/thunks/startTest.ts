import { createAttempt, type TestAttempt } from '../../domain/attempt';
import type { Card } from '../../domain/card';
import { createTestSession } from '../../domain/session';
import type { AsyncAppThunk } from '../createAppStore';
import { activateTest } from '../slices/session';
import { runLaunch, type LaunchOutcome, type LaunchThunk } from './runLaunch';
import { readMoment } from './system';

function loadTestedCards({ questions }: TestAttempt): AsyncAppThunk<Card[]> {
  return (_dispatch, _getState, { repository }) =>
    repository.loadCards(questions.map(question => question.cardId));
}

function openNewAttempt(quizSetId: string): AsyncAppThunk<LaunchOutcome> {
  return async (dispatch, _getState, { repository, random }) => {
    const questions = await repository.listQuestions(quizSetId);
    const moment = dispatch(readMoment());
    const attempt = createAttempt(random.createId(), questions, random.createSeed(), moment);
    const cards = await dispatch(loadTestedCards(attempt));
    await repository.addAttempt(attempt, moment);
    dispatch(activateTest({ attempt, cards }));
    return { kind: 'active' };
  };
}

export function openSavedAttempt(attemptId: string): AsyncAppThunk<LaunchOutcome> {
  return async (dispatch, _getState, { repository }) => {
    const attempt = await repository.loadAttempt(attemptId);
    if (attempt.finished) {
      return { kind: 'finishedTest', attemptId };
    }
    const cards = await dispatch(loadTestedCards(attempt));
    await repository.saveSession(createTestSession(attempt), dispatch(readMoment()));
    dispatch(activateTest({ attempt, cards }));
    return { kind: 'active' };
  };
}

/** Continues the quiz set's open attempt, or starts one if there is none. */
export function startQuiz(quizSetId: string): LaunchThunk {
  return runLaunch(async (dispatch, _getState, { repository }) => {
    const attemptId = await repository.findOpenAttemptId(quizSetId);
    return dispatch(attemptId === null ? openNewAttempt(quizSetId) : openSavedAttempt(attemptId));
  });
}

/** Discards the quiz set's open attempt and starts a new one. */
export function restartQuiz(quizSetId: string): LaunchThunk {
  return runLaunch(openNewAttempt(quizSetId));
}
