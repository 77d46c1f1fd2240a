// The modules in this directory restate the progress rules naively, as an oracle for the app's
// running totals. They must import no logic from `src`.
import type { ChapterContent } from '../../../src/domain/content';

export type EventDetails =
  | { kind: 'rating'; cardId: string; isKnown: boolean }
  | { kind: 'view'; cardId: string }
  | { kind: 'flag'; cardId: string; isFlagged: boolean }
  | { kind: 'favourite'; cardId: string; isFavourite: boolean }
  | { kind: 'ownCardSave'; cardId: string; chapterId: number }
  | { kind: 'ownCardDelete'; cardId: string }
  | { kind: 'testStart'; attemptId: string; quizSetId: string }
  | { kind: 'answer'; attemptId: string; isCorrect: boolean; elapsedMs: number }
  | { kind: 'selection'; excludedChapterIds: number[] }
  | { kind: 'reset' };

/** `day` is the local date on which the event happened, in days since 1970-01-01. */
export type StudyEvent = EventDetails & { day: number };

function createCard(id, chapterId, topicId) {
  const history = { ratings: [], views: [], outcomes: [] };
  return { id, chapterId, topicId, isFlagged: false, isFavourite: false, ...history };
}

export function isMastered({ ratings }) {
  return ratings.filter(isKnown => isKnown).length >= 3 && ratings.at(-1);
}

function replayAnswer(state, { attemptId, isCorrect, elapsedMs, day }) {
  const attempt = state.openAttempts.find(candidate => candidate.attemptId === attemptId);
  attempt.answers.push(isCorrect);
  if (attempt.answers.length < attempt.cardIds.length) {
    return;
  }
  state.openAttempts = state.openAttempts.filter(candidate => candidate !== attempt);
  state.finishedAttempts.push({ ...attempt, day, elapsedMs });
  // Every answer counts as given when the attempt finishes.
  attempt.cardIds.forEach((cardId, index) => {
    state.cardsById.get(cardId).outcomes.push(attempt.answers[index]);
  });
}

function replayTestStart(state, { attemptId, quizSetId }) {
  const questions = state.library
    .flatMap(content => content.questions)
    .filter(question => question.quizSetId === quizSetId);
  const cardIds = questions.map(question => question.cardId);
  state.openAttempts = [
    ...state.openAttempts.filter(attempt => attempt.quizSetId !== quizSetId),
    { attemptId, quizSetId, chapterId: questions[0].chapterId, cardIds, answers: [] },
  ];
}

function replayEvent(state, event: StudyEvent, eventIndex: number) {
  const card = state.cardsById.get(event.cardId);
  switch (event.kind) {
    case 'rating':
      card.ratings.push(event.isKnown);
      card.outcomes.push(event.isKnown);
      card.views.push({ day: event.day, eventIndex });
      state.seenEvents.push(event);
      break;
    case 'view':
      card.views.push({ day: event.day, eventIndex });
      state.seenEvents.push(event);
      break;
    case 'flag':
      card.isFlagged = event.isFlagged;
      break;
    case 'favourite':
      card.isFavourite = event.isFavourite;
      break;
    case 'ownCardSave':
      if (card) {
        card.chapterId = event.chapterId;
      } else {
        state.cardsById.set(event.cardId, createCard(event.cardId, event.chapterId, null));
      }
      break;
    case 'ownCardDelete':
      state.cardsById.delete(event.cardId);
      break;
    case 'testStart':
      replayTestStart(state, event);
      break;
    case 'answer':
      replayAnswer(state, event);
      break;
    case 'selection':
      state.excludedChapterIds = event.excludedChapterIds;
      break;
    case 'reset':
      for (const storedCard of state.cardsById.values()) {
        Object.assign(storedCard, { ratings: [], views: [], outcomes: [] });
      }
      Object.assign(state, createEmptyLogs());
      break;
  }
}

function createEmptyLogs() {
  return { seenEvents: [], openAttempts: [], finishedAttempts: [], masteryChanges: [] };
}

/** Returns the state that `events` leave, with each card's full history instead of counters. */
export function replayEvents(library: ChapterContent[], events: StudyEvent[]) {
  const cards = library
    .flatMap(content => content.cards)
    .map(({ id, chapterId, topicId }) => createCard(id, chapterId, topicId));
  const cardsById = new Map(cards.map(card => [card.id, card]));
  const state = { library, cardsById, excludedChapterIds: [], ...createEmptyLogs() };

  function logIfMastered({ cardId, day }, change) {
    const card = cardsById.get(cardId);
    if (card && isMastered(card)) {
      state.masteryChanges.push({ day, chapterId: card.chapterId, change });
    }
  }

  events.forEach((event, eventIndex) => {
    // Subtracting the card before the event and adding it after covers ratings, moves and deletes.
    logIfMastered(event, -1);
    replayEvent(state, event, eventIndex);
    logIfMastered(event, 1);
  });
  return { ...state, cards: [...cardsById.values()] };
}
