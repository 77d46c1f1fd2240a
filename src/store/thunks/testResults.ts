import { listAnsweredQuestions, type TestAttempt } from '../../domain/attempt';
import { formatQuantity } from '../../domain/format';
import type { AsyncAppThunk } from '../createAppStore';
import { showNotice } from '../slices/toast';
import { runWrite, type WriteThunk } from './runWrite';

export interface AttemptReview {
  attempt: TestAttempt;
  hasUnflaggedWrongCards: boolean;
  /** Whether a later attempt at the same quiz set is unfinished. */
  hasOpenRetake: boolean;
  /** True until the results have been displayed once. */
  isResumeTarget: boolean;
}

function listWrongCardIds(attempt: TestAttempt): string[] {
  return listAnsweredQuestions(attempt, 'wrong').map(({ question }) => question.cardId);
}

export function loadAttemptReview(attemptId: string): AsyncAppThunk<AttemptReview> {
  return async (_dispatch, _getState, { repository }) => {
    const attempt = await repository.loadAttempt(attemptId);
    const wrongCards = await repository.loadCards(listWrongCardIds(attempt));
    const session = await repository.loadSession();
    return {
      attempt,
      hasUnflaggedWrongCards: wrongCards.some(card => !card.isFlagged),
      hasOpenRetake: (await repository.findOpenAttemptId(attempt.quizSetId)) !== null,
      isResumeTarget: session?.mode === 'test' && session.attemptId === attemptId,
    };
  };
}

/** Clears Resume if it points at this attempt, whose results are now displayed. */
export function acknowledgeResults(attemptId: string): WriteThunk {
  return runWrite('acknowledge', async (_dispatch, _getState, { repository }) => {
    await repository.clearTestSession(attemptId);
  });
}

export function flagWrongAnswers(attempt: TestAttempt): WriteThunk {
  return runWrite('flagWrong', async (dispatch, _getState, { repository }) => {
    const cardIds = listWrongCardIds(attempt);
    await repository.setFlagged(cardIds, true);
    dispatch(showNotice(`${formatQuantity(cardIds.length, 'card')} flagged`));
  });
}
