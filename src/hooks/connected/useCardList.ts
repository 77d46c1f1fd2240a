import { useMemo, useState } from 'react';
import { loadCardList, PAGE_SIZE, type CardListSource } from '../../store/thunks/cardLists';
import { useStoreQuery } from './useStoreQuery';

/** Loads the cards of a memoized `source` one page at a time. */
export function useCardList<Source extends CardListSource>(source: Source) {
  const [lastRequest, setLastRequest] = useState({ source, limit: PAGE_SIZE });
  const request = useMemo(
    () => (lastRequest.source === source ? lastRequest : { source, limit: PAGE_SIZE }),
    [lastRequest, source],
  );
  const query = useStoreQuery(loadCardList<Source>, request);

  function loadNextPage(): void {
    const { data } = query;
    if (data?.source === source && data.cards.length < data.cardIds.length) {
      setLastRequest({ source, limit: data.cards.length + PAGE_SIZE });
    }
  }

  return { query, loadNextPage };
}
