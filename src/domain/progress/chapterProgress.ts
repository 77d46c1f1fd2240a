import { groupBy } from '../collections';
import type { Catalog, Chapter, QuizSet, Topic } from '../content';
import { computePerformance, type Performance } from './performance';
import type { CardBucket, OpenTest, ProgressSnapshot, TestResult } from './snapshot';

/** One chapter's share of the catalog and the snapshot, with its performance. */
export interface ChapterProgress extends Chapter, Performance {
  /** Whether the dashboard's chapter picker includes it. */
  isSelected: boolean;
  topics: Topic[];
  quizSets: QuizSet[];
  buckets: CardBucket[];
  testResults: TestResult[];
  openTests: OpenTest[];
}

function groupByChapter<Item extends { chapterId: number }>(items: Item[]): Map<number, Item[]> {
  return groupBy(items, item => item.chapterId);
}

/** Returns every chapter, in chapter order. */
export function listChapterProgress(
  catalog: Catalog,
  snapshot: ProgressSnapshot,
): ChapterProgress[] {
  const topicsByChapter = groupByChapter(catalog.topics);
  const quizSetsByChapter = groupByChapter(catalog.quizSets);
  const bucketsByChapter = groupByChapter(snapshot.buckets);
  const resultsByChapter = groupByChapter(snapshot.testResults);
  const openTestsByChapter = groupByChapter(snapshot.openTests);

  return catalog.chapters.map(({ id, title }) => {
    const buckets = bucketsByChapter.get(id) ?? [];
    const testResults = resultsByChapter.get(id) ?? [];
    return {
      id,
      title,
      isSelected: !snapshot.excludedChapterIds.includes(id),
      topics: topicsByChapter.get(id) ?? [],
      quizSets: quizSetsByChapter.get(id) ?? [],
      buckets,
      testResults,
      openTests: openTestsByChapter.get(id) ?? [],
      ...computePerformance(buckets, testResults),
    };
  });
}
