import type { Card, CardEdit } from '../../domain/card';
import { validateImage } from '../../domain/cardValidation';
import { getAt } from '../../domain/collections';
import type { CardProgress } from '../../domain/mastery';
import type { AppThunk, AsyncAppThunk, RootState } from '../createAppStore';
import { selectIsWritePending } from '../selectors';
import { removeSessionCard, updateSessionCard } from '../slices/session';
import { showNotice } from '../slices/toast';
import { runWrite, type WriteThunk } from './runWrite';
import { readMoment } from './system';

/** Save, restore and delete share a key, so that they cannot overlap. */
const EDIT_KEY = 'editCard';

export interface CardDetail {
  card: Card;
  progress: CardProgress;
  imageDataUrl: string | null;
}

export type ImageChoice =
  | { status: 'picked'; dataUrl: string }
  | { status: 'refused'; reason: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export function selectIsSavingCard(state: RootState): boolean {
  return selectIsWritePending(state, EDIT_KEY);
}

export function createCardId(): AppThunk<string> {
  return (_dispatch, _getState, { random }) => random.createId();
}

/** Returns null if no card has `cardId`, as for a card that is not saved yet. */
export function loadCardDetail(cardId: string): AsyncAppThunk<CardDetail | null> {
  return async (_dispatch, _getState, { repository }) => {
    const [card] = await repository.loadCards([cardId]);
    if (!card) {
      return null;
    }
    return {
      card,
      progress: await repository.loadCardProgress(cardId),
      imageDataUrl: await repository.loadCardImage(cardId),
    };
  };
}

export function checkDuplicateFront(
  card: Pick<CardEdit, 'id' | 'chapterId' | 'front'> | null,
): AsyncAppThunk<boolean> {
  return async (_dispatch, _getState, { repository }) =>
    card !== null && repository.hasDuplicateFront(card);
}

function reloadCard(cardId: string): AsyncAppThunk<Card> {
  return async (dispatch, _getState, { repository }) => {
    const card = getAt(await repository.loadCards([cardId]), 0);
    dispatch(updateSessionCard(card));
    return card;
  };
}

export function saveCard(edit: CardEdit): WriteThunk {
  return runWrite(EDIT_KEY, async (dispatch, _getState, { repository }) => {
    await repository.saveCard(edit, dispatch(readMoment()));
    await dispatch(reloadCard(edit.id));
    dispatch(showNotice('Card saved'));
  });
}

export function restoreOriginal(cardId: string): WriteThunk<Card> {
  return runWrite(EDIT_KEY, async (dispatch, _getState, { repository }) => {
    await repository.deleteOverride(cardId);
    dispatch(showNotice('Original restored'));
    return dispatch(reloadCard(cardId));
  });
}

export function deleteOwnCard(cardId: string): WriteThunk {
  return runWrite(EDIT_KEY, async (dispatch, _getState, { repository }) => {
    await repository.deleteOwnCard(cardId, dispatch(readMoment()));
    dispatch(removeSessionCard(cardId));
    dispatch(showNotice('Card deleted'));
  });
}

export function chooseImage(): AsyncAppThunk<ImageChoice> {
  return async (_dispatch, _getState, { photoPicker }) => {
    const result = await photoPicker.pickPhoto();
    if (result.status === 'unreadable') {
      return { status: 'refused', reason: "This image couldn't be read. Choose another one." };
    }
    const reason = result.status === 'picked' ? validateImage(result.dataUrl) : null;
    return reason === null ? result : { status: 'refused', reason };
  };
}
