import { getById } from './collections';

export interface Chapter {
  id: number;
  title: string;
}

export interface Topic {
  id: string;
  chapterId: number;
  title: string;
}

export interface QuizSet {
  id: string;
  chapterId: number;
  topicId: string;
  title: string;
  questionCount: number;
}

export interface Question {
  id: string;
  quizSetId: string;
  chapterId: number;
  /** The card that this question tests. */
  cardId: string;
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string | null;
}

export interface BuiltInCard {
  id: string;
  chapterId: number;
  topicId: string;
  front: string;
  back: string;
}

/** The shape of one file in `content/chapters`. */
export interface ChapterContent {
  chapter: Chapter;
  topics: Omit<Topic, 'chapterId'>[];
  cards: BuiltInCard[];
  quizSets: Omit<QuizSet, 'questionCount'>[];
  questions: Question[];
}

/** The library's table of contents. Each list is in display order. */
export interface Catalog {
  chapters: Chapter[];
  topics: Topic[];
  quizSets: QuizSet[];
}

/** A null `chapterId` stands for every chapter. */
export function getChapterTitle({ chapters }: Catalog, chapterId: number | null): string {
  return chapterId === null ? 'All chapters' : getById(chapters, chapterId).title;
}
