import { useState } from 'react';
import { InnerPage } from '../../components/templates/Page';
import { QueryContent } from '../../components/templates/QueryContent';
import { useStoreQuery } from '../../hooks/connected/useStoreQuery';
import { useAppDispatch } from '../../store/hooks';
import { createCardId, loadCardDetail } from '../../store/thunks/editCard';
import type { ScreenProps } from '../../types/routes';
import { CardForm } from './components/CardForm';

const LOADING_HEIGHTS = [132, 132, 68, 132];

export function CardEditor({ route: { params } }: ScreenProps<'CardEditor'>) {
  const dispatch = useAppDispatch();
  // A new card's id is fixed up front, so a repeated save updates the card instead of adding another.
  const [cardId] = useState(() => params.cardId ?? dispatch(createCardId()));
  const query = useStoreQuery(loadCardDetail, cardId);
  // Once the form is open, a failed reload must not replace it and discard the typed text.
  const errorMessage = query.data === undefined ? query.errorMessage : null;

  return (
    <InnerPage title={params.cardId === undefined ? 'New card' : 'Card'}>
      <QueryContent query={{ ...query, errorMessage }} loadingHeights={LOADING_HEIGHTS}>
        {detail => (
          <CardForm cardId={cardId} detail={detail} defaultChapterId={params.chapterId ?? null} />
        )}
      </QueryContent>
    </InnerPage>
  );
}
