import type { Rating } from '../../domain/mastery';
import { advanceCursor } from '../../domain/session';
import { setCursor } from '../slices/session';
import { runWrite, type WriteThunk } from './runWrite';
import { readMoment } from './system';

/** Rates the current card and advances. Does nothing if `cardId` is no longer the current card. */
export function rateCard(cardId: string, rating: Rating): WriteThunk {
  return runWrite('rate', async (dispatch, getState, { repository }) => {
    const session = getState().session.cardSession;
    if (!session || session.cardIds[session.cursor.position] !== cardId) {
      return;
    }
    const cursor = advanceCursor(session.cursor, rating);
    await repository.recordRating(cardId, rating, { ...session, cursor }, dispatch(readMoment()));
    dispatch(setCursor(cursor));
  });
}

/** Moves without rating. A `position` past the last card completes the session. */
export function moveToPosition(position: number): WriteThunk {
  return runWrite(`move:${position}`, async (dispatch, getState, { repository }) => {
    const session = getState().session.cardSession;
    if (!session) {
      return;
    }
    const cursor = { ...session.cursor, position };
    await repository.saveSessionCursor({ ...session, cursor }, dispatch(readMoment()));
    dispatch(setCursor(cursor));
  });
}

export function markCardSeen(cardId: string): WriteThunk {
  return runWrite(`view:${cardId}`, (dispatch, _getState, { repository }) =>
    repository.recordView(cardId, dispatch(readMoment())),
  );
}
