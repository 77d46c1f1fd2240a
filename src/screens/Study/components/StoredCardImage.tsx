import { CardImage } from '../../../components/atoms/CardImage';
import { Note } from '../../../components/molecules/Note';
import { useStoreQuery } from '../../../hooks/connected/useStoreQuery';
import { loadCardImage } from '../../../store/thunks/cardActions';

export function StoredCardImage({ cardId }: { cardId: string }) {
  const { data, errorMessage } = useStoreQuery(loadCardImage, cardId);
  return errorMessage === null ? (
    <CardImage dataUrl={data} />
  ) : (
    <Note icon="triangleAlert" tint="red" text="Couldn't load this card's image" />
  );
}
