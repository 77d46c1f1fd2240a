import { useState } from 'react';
import type { SessionCursor } from '../../../domain/session';

/** Each move creates a new `cursor` object, so every showing of a card starts on its front. */
export function useRevealState(cursor: SessionCursor) {
  const [revealedCursor, setRevealedCursor] = useState<SessionCursor | null>(null);
  return { isRevealed: revealedCursor === cursor, revealBack: () => setRevealedCursor(cursor) };
}
