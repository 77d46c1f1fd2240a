import type { Card, CardCriterion } from '../../domain/card';
import type { SearchSort } from '../../domain/search/query';
import type { AsyncAppThunk } from '../createAppStore';

export const PAGE_SIZE = 50;

export interface SearchSource {
  kind: 'search';
  terms: string[];
  sort: SearchSort;
}

export interface CriterionSource {
  kind: 'criterion';
  chapterIds: number[];
  criterion: CardCriterion;
}

export type CardListSource = SearchSource | CriterionSource;

export interface CardListResult<Source extends CardListSource> {
  /** The source that produced this result, which can trail the one now requested. */
  source: Source;
  cardIds: string[];
  /** The cards for the first `limit` of `cardIds`. */
  cards: Card[];
}

export function loadCardList<Source extends CardListSource>(request: {
  source: Source;
  limit: number;
}): AsyncAppThunk<CardListResult<Source>> {
  return async (_dispatch, _getState, { repository }) => {
    const { source, limit } = request;
    const cardIds = await (source.kind === 'search'
      ? repository.searchCardIds(source.terms, source.sort)
      : repository.listCardIds(source.chapterIds, source.criterion));
    return { source, cardIds, cards: await repository.loadCards(cardIds.slice(0, limit)) };
  };
}
