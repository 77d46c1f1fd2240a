import type { CardSelection } from '../../domain/card';
import { listWorkCardIds, type WorkCriteria } from '../../domain/progress/workGroups';
import {
  createCardSession,
  type CardMode,
  type CardSession,
  type CardSessionOptions,
} from '../../domain/session';
import type { AsyncAppThunk } from '../createAppStore';
import { selectAllChapterIds } from '../selectors';
import { activateCardSession } from '../slices/session';
import { runLaunch, type LaunchOutcome, type LaunchThunk } from './runLaunch';
import { readMoment } from './system';

export function listSelectedCardIds({ chapterId, filter }: CardSelection): AsyncAppThunk<string[]> {
  return (_dispatch, getState, { repository }) =>
    repository.listCardIds(
      chapterId === null ? selectAllChapterIds(getState()) : [chapterId],
      filter,
    );
}

export function openCardSession(
  session: CardSession,
  { isResumed = false } = {},
): AsyncAppThunk<LaunchOutcome> {
  return async (dispatch, _getState, { repository }) => {
    const cards = await repository.loadCards(session.cardIds);
    await repository.saveSession(session, dispatch(readMoment()));
    dispatch(activateCardSession({ cardSession: session, cards, isResumed }));
    return { kind: 'active' };
  };
}

function openNewSession(
  options: CardSessionOptions,
  cardIds: string[],
): AsyncAppThunk<LaunchOutcome> {
  return async (dispatch, _getState, { random }) =>
    cardIds.length === 0
      ? { kind: 'empty', selection: options }
      : dispatch(openCardSession(createCardSession(options, cardIds, random.createSeed())));
}

function openFixedSet(chapterId: number | null, cardIds: string[]): AsyncAppThunk<LaunchOutcome> {
  return openNewSession({ mode: 'learning', chapterId, filter: 'all', isFixedSet: true }, cardIds);
}

export function startFilteredCards(mode: CardMode, selection: CardSelection): LaunchThunk {
  return runLaunch(async dispatch => {
    const cardIds = await dispatch(listSelectedCardIds(selection));
    return dispatch(openNewSession({ ...selection, mode, isFixedSet: false }, cardIds));
  });
}

export function startFixedSet(chapterId: number | null, cardIds: string[]): LaunchThunk {
  return runLaunch(openFixedSet(chapterId, cardIds));
}

export function startWorkCards(
  chapterId: number,
  criteria: WorkCriteria,
  limit?: number,
): LaunchThunk {
  return runLaunch(async (dispatch, _getState, { repository }) => {
    const entries = await repository.listCardProgress(chapterId);
    const cardIds = listWorkCardIds(entries, criteria, dispatch(readMoment()).day);
    return dispatch(openFixedSet(chapterId, cardIds.slice(0, limit)));
  });
}

/** A null `topicId` selects the chapter's own cards. */
export function startTopicCards(chapterId: number, topicId: string | null): LaunchThunk {
  return runLaunch(async (dispatch, _getState, { repository }) => {
    const entries = await repository.listCardProgress(chapterId);
    const cardIds = entries.filter(entry => entry.topicId === topicId).map(entry => entry.cardId);
    return dispatch(openFixedSet(chapterId, cardIds));
  });
}

export function repeatSession(session: CardSession): LaunchThunk {
  return session.isFixedSet
    ? startFixedSet(session.chapterId, session.cardIds)
    : startFilteredCards(session.mode, session);
}
