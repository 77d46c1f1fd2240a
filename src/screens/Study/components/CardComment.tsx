import { Note } from '../../../components/molecules/Note';
import type { Card } from '../../../domain/card';

export function CardComment({ card, numberOfLines }: { card: Card; numberOfLines?: number }) {
  return card.comment === null ? null : (
    <Note icon="messageSquare" tint="purple" text={card.comment} numberOfLines={numberOfLines} />
  );
}
