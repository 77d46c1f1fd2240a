import type { TestAttempt } from '../domain/attempt';
import type { Moment } from '../domain/calendar';
import type { Card, CardCriterion, CardEdit } from '../domain/card';
import type { Catalog, Question } from '../domain/content';
import type { CardProgress, Rating } from '../domain/mastery';
import type { ProgressSnapshot } from '../domain/progress/snapshot';
import type { CardProgressEntry } from '../domain/progress/workGroups';
import type { SearchSort } from '../domain/search/query';
import type { CardSession, Session } from '../domain/session';
import type { Settings } from '../domain/settings';

/**
 * All stored data. Calls run one at a time in call order, and each write is one transaction:
 * if it rejects, nothing changed.
 */
export interface Repository {
  /** Opens and migrates the database, and imports newer content. Safe to retry after a failure. */
  openDatabase(moment: Moment): Promise<void>;
  loadCatalog(): Promise<Catalog>;

  /** Returns ids in chapter, topic and card order. */
  listCardIds(chapterIds: number[], criterion: CardCriterion): Promise<string[]>;
  /** Returns the ids of the cards that contain every folded term. */
  searchCardIds(terms: string[], sort: SearchSort): Promise<string[]>;
  /** Returns cards in the order of `cardIds`, omitting deleted ones. */
  loadCards(cardIds: string[]): Promise<Card[]>;
  loadCardImage(cardId: string): Promise<string | null>;
  /** Whether a card of the chapter, other than `id`, has an equivalent front. */
  hasDuplicateFront(card: Pick<CardEdit, 'id' | 'chapterId' | 'front'>): Promise<boolean>;

  /** Adds or updates an own card, or stores an override of a built-in card. */
  saveCard(edit: CardEdit, moment: Moment): Promise<void>;
  deleteOverride(cardId: string): Promise<void>;
  /** Also drops the card from the saved session, unless it is the session's last card. */
  deleteOwnCard(cardId: string, moment: Moment): Promise<void>;
  setFavourite(cardId: string, isFavourite: boolean): Promise<void>;
  setFlagged(cardIds: string[], isFlagged: boolean): Promise<void>;
  setComment(cardId: string, comment: string | null): Promise<void>;

  loadSnapshot(): Promise<ProgressSnapshot>;
  loadCardProgress(cardId: string): Promise<CardProgress>;
  /** Returns an entry for each card of the chapter, in card order. */
  listCardProgress(chapterId: number): Promise<CardProgressEntry[]>;
  /** Stores a rating, its day totals and the cursor of the already advanced `session`. */
  recordRating(cardId: string, rating: Rating, session: CardSession, moment: Moment): Promise<void>;
  /** Counts the card as seen without rating it. */
  recordView(cardId: string, moment: Moment): Promise<void>;
  resetProgress(): Promise<void>;

  loadSession(): Promise<Session | null>;
  saveSession(session: Session, moment: Moment): Promise<void>;
  /** Stores only the cursor of `session`, or clears the session if it is complete. */
  saveSessionCursor(session: CardSession, moment: Moment): Promise<void>;
  /** Clears the session only if it is a test session for `attemptId`. */
  clearTestSession(attemptId: string): Promise<void>;

  listQuestions(quizSetId: string): Promise<Question[]>;
  findOpenAttemptId(quizSetId: string): Promise<string | null>;
  loadAttempt(attemptId: string): Promise<TestAttempt>;
  /** Replaces the quiz set's open attempt, if any, and makes `attempt` the session. */
  addAttempt(attempt: TestAttempt, moment: Moment): Promise<void>;
  /** Stores the answers. For a finished attempt, also updates its cards and the day totals. */
  saveAnswers(attempt: TestAttempt): Promise<void>;
  /** Has no effect on a finished attempt. */
  saveElapsedTime(attemptId: string, elapsedMs: number): Promise<void>;

  loadSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
