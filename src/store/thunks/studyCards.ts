import { nanoid } from '@reduxjs/toolkit';
import type { Rating } from '../../domain/mastery';
import { advanceCursor } from '../../domain/session';
import type { AsyncAppThunk, RootState } from '../createAppStore';
import { selectIsWritePending } from '../selectors';
import { setCursor } from '../slices/session';
import { runWrite, type WriteThunk } from './runWrite';
import { readMoment } from './system';

/** Ratings and moves share a key, so that one showing of a card ends once. */
const LEAVE_CARD_KEY = 'leaveCard';

export function selectIsLeavingCard(state: RootState): boolean {
  return selectIsWritePending(state, LEAVE_CARD_KEY);
}

/** Rates the current card and advances. Does nothing if `cardId` is no longer the current card. */
export function rateCard(cardId: string, rating: Rating): WriteThunk {
  return runWrite(LEAVE_CARD_KEY, async (dispatch, getState, { repository }) => {
    const session = getState().session.cardSession;
    if (!session || session.cardIds[session.cursor.position] !== cardId) {
      return;
    }
    const cursor = advanceCursor(session.cursor, rating);
    await repository.recordRating(cardId, rating, { ...session, cursor }, dispatch(readMoment()));
    dispatch(setCursor(cursor));
  });
}

function savePosition(position: number): AsyncAppThunk {
  return async (dispatch, getState, { repository }) => {
    const session = getState().session.cardSession;
    if (!session) {
      return;
    }
    const cursor = { ...session.cursor, position };
    await repository.saveSessionCursor({ ...session, cursor }, dispatch(readMoment()));
    dispatch(setCursor(cursor));
  };
}

/** Moves without rating. A `position` past the last card completes the session. */
export function moveToPosition(position: number): WriteThunk {
  return runWrite(LEAVE_CARD_KEY, savePosition(position));
}

/** Each call has its own key, so that the last `position` is never ignored as a repeated tap. */
export function saveScrollPosition(position: number): WriteThunk {
  return runWrite(nanoid(), savePosition(position));
}

export function markCardSeen(cardId: string): WriteThunk {
  return runWrite(`view:${cardId}`, (dispatch, _getState, { repository }) =>
    repository.recordView(cardId, dispatch(readMoment())),
  );
}
