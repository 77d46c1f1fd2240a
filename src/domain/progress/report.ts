import type { EpochDay } from '../calendar';
import type { Catalog } from '../content';
import { countCards, type CardCounts } from './cardCounts';
import { listChapterProgress, type ChapterProgress } from './chapterProgress';
import { buildMasteryTrend, getWeeklyMasteryChange, type MasteryPoint } from './masteryTrend';
import { rankByScore, type Ranking } from './ranking';
import type { ProgressSnapshot, TestResult } from './snapshot';
import { computeStreak, type Streak } from './streak';
import { buildStudyCalendar, type CalendarDay } from './studyDays';
import { suggestNextStudy, type Suggestion } from './studyNext';

/** The figures that the dashboard's chapter picker narrows. */
export interface SelectionReport {
  chapters: ChapterProgress[];
  counts: CardCounts;
  testResults: TestResult[];
  ranking: Ranking<ChapterProgress>;
  suggestion: Suggestion | null;
  masteryTrend: MasteryPoint[];
  weeklyMasteryChange: number;
}

export interface ProgressReport {
  today: EpochDay;
  /** True if no card has been seen and no test finished, in any chapter. */
  isEmpty: boolean;
  chapters: ChapterProgress[];
  counts: CardCounts;
  streak: Streak;
  calendar: CalendarDay[];
  selection: SelectionReport;
}

function buildSelectionReport(
  chapters: ChapterProgress[],
  { testResults, dayTotals, excludedChapterIds }: ProgressSnapshot,
  today: EpochDay,
): SelectionReport {
  const ranking = rankByScore(chapters);
  const masteryTrend = buildMasteryTrend(dayTotals, today);
  return {
    chapters,
    counts: countCards(chapters.flatMap(chapter => chapter.buckets)),
    testResults: testResults.filter(result => !excludedChapterIds.includes(result.chapterId)),
    ranking,
    suggestion: suggestNextStudy(ranking, today),
    masteryTrend,
    weeklyMasteryChange: getWeeklyMasteryChange(masteryTrend),
  };
}

export function buildProgressReport(
  catalog: Catalog,
  snapshot: ProgressSnapshot,
  today: EpochDay,
): ProgressReport {
  const chapters = listChapterProgress(catalog, snapshot);
  const selectedChapters = chapters.filter(chapter => chapter.isSelected);
  const counts = countCards(snapshot.buckets);
  return {
    today,
    isEmpty: counts.seen === 0 && snapshot.testResults.length === 0,
    chapters,
    counts,
    streak: computeStreak(snapshot.dayTotals, today),
    calendar: buildStudyCalendar(snapshot.dayTotals, today),
    selection: buildSelectionReport(selectedChapters, snapshot, today),
  };
}
