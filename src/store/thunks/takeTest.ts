import { applyAnswer } from '../../domain/attempt';
import type { Clock } from '../../services/system';
import type { AppThunk } from '../createAppStore';
import { updateTest, type TestTimer } from '../slices/session';
import { runWrite, type WriteThunk } from './runWrite';
import { readMoment } from './system';

function getElapsedMs({ accumulatedMs, runningSince }: TestTimer, clock: Clock): number {
  if (runningSince === null) {
    return accumulatedMs;
  }
  // The clock can be set back while the timer runs.
  return accumulatedMs + Math.max(0, clock.getCurrentTime().getTime() - runningSince);
}

/** Does nothing if the question at `questionIndex` already has its answer. */
export function answerQuestion(questionIndex: number, chosenIndex: number): WriteThunk {
  return runWrite('answer', async (dispatch, getState, { repository, clock }) => {
    const { test } = getState().session;
    if (test?.attempt.answers.length !== questionIndex) {
      return;
    }
    const elapsedMs = getElapsedMs(test.timer, clock);
    const attempt = applyAnswer(test.attempt, chosenIndex, elapsedMs, dispatch(readMoment()));
    await repository.saveAnswers(attempt);
    dispatch(updateTest({ attempt }));
  });
}

export function resumeTestTimer(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { test } = getState().session;
    if (test) {
      const runningSince = clock.getCurrentTime().getTime();
      dispatch(updateTest({ timer: { ...test.timer, runningSince } }));
    }
  };
}

function saveElapsedTime(attemptId: string, elapsedMs: number): WriteThunk {
  return runWrite(`elapsed:${elapsedMs}`, (_dispatch, _getState, { repository }) =>
    repository.saveElapsedTime(attemptId, elapsedMs),
  );
}

export function pauseTestTimer(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const { test } = getState().session;
    if (test && !test.attempt.finished) {
      const accumulatedMs = getElapsedMs(test.timer, clock);
      dispatch(updateTest({ timer: { accumulatedMs, runningSince: null } }));
      dispatch(saveElapsedTime(test.attempt.id, accumulatedMs));
    }
  };
}
