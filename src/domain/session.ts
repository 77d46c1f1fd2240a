import type { TestAttempt } from './attempt';
import type { CardSelection } from './card';
import type { Rating } from './mastery';
import { createShuffler } from './shuffle';

export const STUDY_MODES = ['learning', 'handout', 'test', 'slideshow', 'random'] as const;
export type StudyMode = (typeof STUDY_MODES)[number];
export type CardMode = Exclude<StudyMode, 'test'>;

export const STUDY_MODE_LABELS: Record<StudyMode, string> = {
  learning: 'Learning',
  handout: 'Handout',
  test: 'Test',
  slideshow: 'Slideshow',
  random: 'Random',
};

/** The part of a card session that changes from card to card. */
export interface SessionCursor {
  position: number;
  knownCount: number;
  unknownCount: number;
}

export interface CardSessionOptions extends CardSelection {
  mode: CardMode;
  /** True for a set opened from the dashboard, whose cards no filter describes. */
  isFixedSet: boolean;
}

export interface CardSession extends CardSessionOptions {
  orderSeed: number;
  /** Fixed when the session starts, so flagging or adding a card moves nothing. */
  cardIds: string[];
  cursor: SessionCursor;
}

/** The position of a test is its attempt's answer count, so it survives other sessions. */
export interface TestSession {
  mode: 'test';
  chapterId: number;
  attemptId: string;
}

export type Session = CardSession | TestSession;

export function createCardSession(
  { mode, chapterId, filter, isFixedSet }: CardSessionOptions,
  cardIds: string[],
  orderSeed: number,
): CardSession {
  return {
    mode,
    chapterId,
    filter,
    isFixedSet,
    orderSeed,
    cardIds: mode === 'random' ? createShuffler(orderSeed)(cardIds) : cardIds,
    cursor: { position: 0, knownCount: 0, unknownCount: 0 },
  };
}

export function createTestSession({ id, chapterId }: TestAttempt): TestSession {
  return { mode: 'test', chapterId, attemptId: id };
}

export function advanceCursor(cursor: SessionCursor, rating: Rating): SessionCursor {
  return {
    position: cursor.position + 1,
    knownCount: cursor.knownCount + (rating === 'known' ? 1 : 0),
    unknownCount: cursor.unknownCount + (rating === 'unknown' ? 1 : 0),
  };
}

/** A session is complete once its position has moved past the last card. */
export function isSessionComplete({ cursor, cardIds }: CardSession): boolean {
  return cursor.position >= cardIds.length;
}

/**
 * Drops the cards that are not in `availableIds`. The position stays on the same card, else moves
 * to the next remaining one, else to the last. A complete session stays complete. Returns null if
 * no card remains.
 */
export function retainCards(session: CardSession, availableIds: string[]): CardSession | null {
  const availableIdSet = new Set(availableIds);
  const isAvailable = (cardId: string) => availableIdSet.has(cardId);
  const cardIds = session.cardIds.filter(isAvailable);
  if (cardIds.length === 0) {
    return null;
  }
  const precedingIds = session.cardIds.slice(0, session.cursor.position).filter(isAvailable);
  const maxPosition = isSessionComplete(session) ? cardIds.length : cardIds.length - 1;
  const position = Math.min(precedingIds.length, maxPosition);
  return { ...session, cardIds, cursor: { ...session.cursor, position } };
}

export function removeCard(session: CardSession, cardId: string): CardSession | null {
  const remainingIds = session.cardIds.filter(id => id !== cardId);
  return retainCards(session, remainingIds);
}
