import { OWN_CARDS_TOPIC_TITLE } from '../card';
import type { QuizSet } from '../content';
import type { ChapterProgress } from './chapterProgress';
import { computePerformance, type Performance } from './performance';
import type { OpenTest } from './snapshot';

export interface TopicProgress extends Performance {
  /** Null for the chapter's own cards, which have no quiz. */
  topicId: string | null;
  title: string;
  quizSet: QuizSet | null;
  openTest: OpenTest | null;
}

export type QuizProgress = TopicProgress & { quizSet: QuizSet };

/** Returns the chapter's topics in order, followed by its own cards if it has any. */
export function listTopicProgress(chapter: ChapterProgress): TopicProgress[] {
  const ownTopics = chapter.counts.own > 0 ? [{ id: null, title: OWN_CARDS_TOPIC_TITLE }] : [];
  return [...chapter.topics, ...ownTopics].map(({ id, title }) => {
    const quizSet = chapter.quizSets.find(({ topicId }) => topicId === id) ?? null;
    return {
      topicId: id,
      title,
      quizSet,
      openTest: chapter.openTests.find(({ quizSetId }) => quizSetId === quizSet?.id) ?? null,
      ...computePerformance(
        chapter.buckets.filter(({ topicId }) => topicId === id),
        chapter.testResults.filter(({ quizSetId }) => quizSetId === quizSet?.id),
      ),
    };
  });
}

export function listQuizProgress(chapter: ChapterProgress): QuizProgress[] {
  return listTopicProgress(chapter).filter(
    (topic): topic is QuizProgress => topic.quizSet !== null,
  );
}
