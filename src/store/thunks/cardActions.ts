import { formatShareText, sanitizeComment, type Card } from '../../domain/card';
import type { AsyncAppThunk, RootState } from '../createAppStore';
import { selectIsWritePending } from '../selectors';
import { updateSessionCard } from '../slices/session';
import { showError } from '../slices/toast';
import { runWrite, type WriteThunk } from './runWrite';

const COMMENT_KEY = 'comment';

export function selectIsSavingComment(state: RootState): boolean {
  return selectIsWritePending(state, COMMENT_KEY);
}

export function setFavourite(id: string, isFavourite: boolean): WriteThunk {
  return runWrite(`favourite:${id}`, async (dispatch, _getState, { repository }) => {
    await repository.setFavourite(id, isFavourite);
    dispatch(updateSessionCard({ id, isFavourite }));
  });
}

export function setFlagged(id: string, isFlagged: boolean): WriteThunk {
  return runWrite(`flag:${id}`, async (dispatch, _getState, { repository }) => {
    await repository.setFlagged([id], isFlagged);
    dispatch(updateSessionCard({ id, isFlagged }));
  });
}

export function saveComment(id: string, typedText: string): WriteThunk {
  return runWrite(COMMENT_KEY, async (dispatch, _getState, { repository }) => {
    const comment = sanitizeComment(typedText);
    await repository.setComment(id, comment);
    dispatch(updateSessionCard({ id, comment }));
  });
}

export function loadCardImage(cardId: string): AsyncAppThunk<string | null> {
  return (_dispatch, _getState, { repository }) => repository.loadCardImage(cardId);
}

export function shareCard(card: Card): AsyncAppThunk {
  return async (dispatch, _getState, { repository, sharer }) => {
    try {
      const imageDataUrl = await repository.loadCardImage(card.id);
      await sharer.openShareSheet({ text: formatShareText(card), imageDataUrl });
    } catch {
      dispatch(showError("Couldn't share, try again"));
    }
  };
}
