import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TestAttempt } from '../../domain/attempt';
import type { Card } from '../../domain/card';
import {
  isSessionComplete,
  removeCard,
  type CardSession,
  type SessionCursor,
} from '../../domain/session';

export interface ActiveTest {
  attempt: TestAttempt;
  /** The displayed question. It trails the attempt's position while feedback is displayed. */
  questionIndex: number;
  timer: TestTimer;
}

export interface TestTimer {
  accumulatedMs: number;
  /** A timestamp, or null while the timer is paused. */
  runningSince: number | null;
}

/** What the study screen displays. At most one of `cardSession` and `test` is set. */
interface SessionState {
  cardSession: CardSession | null;
  test: ActiveTest | null;
  /** The session's cards in session order, or the cards that the test's questions name. */
  cards: Card[];
  /** A resumed slideshow starts paused. */
  isResumed: boolean;
}

const initialState: SessionState = { cardSession: null, test: null, cards: [], isResumed: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    activateCardSession(_state, { payload }: PayloadAction<Omit<SessionState, 'test'>>) {
      return { ...payload, test: null };
    },
    activateTest(_state, { payload }: PayloadAction<{ attempt: TestAttempt; cards: Card[] }>) {
      const { attempt, cards } = payload;
      const timer = { accumulatedMs: attempt.elapsedMs, runningSince: null };
      const test = { attempt, questionIndex: attempt.answers.length, timer };
      return { ...initialState, test, cards };
    },
    setCursor({ cardSession }, { payload: cursor }: PayloadAction<SessionCursor>) {
      // Completing deletes the saved session, so a move that commits afterwards saved nothing.
      if (cardSession && !isSessionComplete(cardSession)) {
        cardSession.cursor = cursor;
      }
    },
    updateTest({ test }, { payload: changes }: PayloadAction<Partial<ActiveTest>>) {
      if (test) {
        Object.assign(test, changes);
      }
    },
    updateSessionCard(
      { cards },
      { payload: changes }: PayloadAction<Partial<Card> & { id: string }>,
    ) {
      const card = cards.find(({ id }) => id === changes.id);
      if (card) {
        Object.assign(card, changes);
      }
    },
    removeSessionCard(state, { payload: cardId }: PayloadAction<string>) {
      state.cardSession &&= removeCard(state.cardSession, cardId);
      state.cards = state.cards.filter(({ id }) => id !== cardId);
    },
  },
});

export const {
  activateCardSession,
  activateTest,
  setCursor,
  updateTest,
  updateSessionCard,
  removeSessionCard,
} = sessionSlice.actions;
