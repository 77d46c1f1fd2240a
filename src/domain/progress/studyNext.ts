import type { EpochDay } from '../calendar';
import type { ChapterProgress } from './chapterProgress';
import type { Ranking } from './ranking';
import { listQuizProgress, type QuizProgress } from './topicProgress';
import { countWorkCards, type WorkCriteria } from './workGroups';

const MAX_SUGGESTED_CARDS = 20;

export interface CardSuggestion {
  kind: 'cards';
  chapter: ChapterProgress;
  criteria: WorkCriteria;
  /** How many cards it opens; at most `MAX_SUGGESTED_CARDS`. */
  cardCount: number;
}

export interface QuizSuggestion {
  kind: 'unfinishedTest' | 'untakenQuiz' | 'lowestQuiz';
  chapter: ChapterProgress;
  quiz: QuizProgress;
}

export type Suggestion = CardSuggestion | QuizSuggestion;

function suggestCards(
  chapters: ChapterProgress[],
  criteria: WorkCriteria,
  today: EpochDay,
): CardSuggestion | null {
  for (const chapter of chapters) {
    const count = countWorkCards(chapter.buckets, criteria, today);
    if (count > 0) {
      return { kind: 'cards', chapter, criteria, cardCount: Math.min(count, MAX_SUGGESTED_CARDS) };
    }
  }
  return null;
}

function suggestQuiz(
  chapters: ChapterProgress[],
  kind: QuizSuggestion['kind'],
  isCandidate: (quiz: QuizProgress) => boolean,
): QuizSuggestion | null {
  for (const chapter of chapters) {
    const quiz = listQuizProgress(chapter).find(isCandidate);
    if (quiz) {
      return { kind, chapter, quiz };
    }
  }
  return null;
}

function suggestLowestQuiz(chapters: ChapterProgress[]): QuizSuggestion | null {
  const quizzes = chapters.flatMap(listQuizProgress);
  const lowestPercent = Math.min(...quizzes.map(quiz => quiz.tests?.latestPercent ?? Infinity));
  return suggestQuiz(chapters, 'lowestQuiz', quiz => quiz.tests?.latestPercent === lowestPercent);
}

/** Returns the one thing to study next, or null if `ranking` holds no chapter. */
export function suggestNextStudy(
  ranking: Ranking<ChapterProgress>,
  today: EpochDay,
): Suggestion | null {
  const weakestFirst = [...ranking.ranked].reverse();
  const chapters = [...weakestFirst, ...ranking.unranked];
  const chaptersWithOpenTests = chapters.filter(chapter => chapter.openTests.length > 0);
  return (
    suggestQuiz(chaptersWithOpenTests, 'unfinishedTest', quiz => quiz.openTest !== null) ??
    suggestCards(chapters, { group: 'missed' }, today) ??
    suggestQuiz(chapters, 'untakenQuiz', quiz => quiz.tests === null && quiz.counts.new === 0) ??
    // Cards already seen today wait until after the new ones, so that a day's study moves forward.
    suggestCards(chapters, { group: 'almostMastered', excludesSeenToday: true }, today) ??
    suggestCards(chapters, { group: 'stillLearning', excludesSeenToday: true }, today) ??
    suggestCards(chapters, { group: 'new' }, today) ??
    suggestCards(chapters, { group: 'almostMastered' }, today) ??
    suggestCards(chapters, { group: 'stillLearning' }, today) ??
    suggestCards(chapters, { group: 'dueRefresh' }, today) ??
    suggestLowestQuiz(chapters)
  );
}
