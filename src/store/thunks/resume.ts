import type { TestAttempt } from '../../domain/attempt';
import { retainCards, type CardSession } from '../../domain/session';
import type { AsyncAppThunk } from '../createAppStore';
import { runLaunch, type LaunchThunk } from './runLaunch';
import { listSelectedCardIds, openCardSession } from './startCards';
import { openSavedAttempt } from './startTest';

export type ResumePoint =
  | { kind: 'test'; attempt: TestAttempt }
  | { kind: 'cards'; session: CardSession }
  /** Every card of `session` was deleted or has left its filter. */
  | { kind: 'empty'; session: CardSession };

function listAvailableCardIds(session: CardSession): AsyncAppThunk<string[]> {
  return async (dispatch, _getState, { repository }) => {
    if (!session.isFixedSet) {
      return dispatch(listSelectedCardIds(session));
    }
    const existingCards = await repository.loadCards(session.cardIds);
    return existingCards.map(card => card.id);
  };
}

/** Returns what resuming would open, or null if no session is saved. Writes nothing. */
export function loadResumePoint(): AsyncAppThunk<ResumePoint | null> {
  return async (dispatch, _getState, { repository }) => {
    const savedSession = await repository.loadSession();
    if (savedSession === null) {
      return null;
    }
    if (savedSession.mode === 'test') {
      return { kind: 'test', attempt: await repository.loadAttempt(savedSession.attemptId) };
    }
    const session = retainCards(savedSession, await dispatch(listAvailableCardIds(savedSession)));
    return session ? { kind: 'cards', session } : { kind: 'empty', session: savedSession };
  };
}

export function resumeSession(): LaunchThunk {
  return runLaunch(async dispatch => {
    const point = await dispatch(loadResumePoint());
    switch (point?.kind) {
      case 'test':
        return dispatch(openSavedAttempt(point.attempt.id));
      case 'cards':
        return dispatch(openCardSession(point.session, { isResumed: true }));
      default:
        return { kind: 'empty', selection: point?.session ?? { chapterId: null, filter: 'all' } };
    }
  });
}
