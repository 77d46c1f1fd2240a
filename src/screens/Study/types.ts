import type { Card } from '../../domain/card';
import type { CardSession } from '../../domain/session';

export interface CardViewProps {
  session: CardSession;
  /** In the order of `session.cardIds`. */
  cards: Card[];
}
