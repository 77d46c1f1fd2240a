import { DAYS_PER_WEEK, formatShortDate, type EpochDay } from '../../../domain/calendar';
import { getAt, getById } from '../../../domain/collections';
import { getChapterTitle, type Catalog } from '../../../domain/content';
import {
  formatQuantity,
  formatDuration,
  formatFraction,
  formatPercent,
} from '../../../domain/format';
import type { ScorePoint, ScoreSeries } from '../../../domain/progress/scoreSeries';
import type { TestResult } from '../../../domain/progress/snapshot';
import { getTestPercent } from '../../../domain/progress/testStatistics';

export function describeTestResult(
  result: TestResult,
  isSameDayRetake: boolean,
  catalog: Catalog,
  today: EpochDay,
) {
  const details = [
    formatFraction(result.correctCount, result.questionCount),
    getChapterTitle(catalog, result.chapterId),
    formatShortDate(result.day, today),
    formatDuration(result.elapsedMs),
    ...(isSameDayRetake ? ['Same-day retake'] : []),
  ];
  const quizTitle = getById(catalog.quizSets, result.quizSetId).title;
  return {
    title: `${formatPercent(getTestPercent(result))} · ${quizTitle}`,
    caption: details.join(' · '),
  };
}

/** Returns the days of the first and last test that `point` covers. */
export function getPointPeriod({ results }: ScorePoint) {
  return { firstDay: getAt(results, 0).day, lastDay: getAt(results, -1).day };
}

export function describePoint(point: ScorePoint, catalog: Catalog, today: EpochDay) {
  if (point.results.length === 1) {
    return describeTestResult(getAt(point.results, 0), point.isSameDayRetake, catalog, today);
  }
  const { firstDay, lastDay } = getPointPeriod(point);
  return {
    title: `${formatPercent(point.percent)} · average of ${formatQuantity(point.results.length, 'test')}`,
    caption: [...new Set([firstDay, lastDay])].map(day => formatShortDate(day, today)).join(' to '),
  };
}

export function describeMarkers({ periodDays, points }: ScoreSeries): string {
  if (periodDays === null) {
    return points.some(point => point.isSameDayRetake)
      ? 'Each point is a test. Hollow ones are same-day retakes.'
      : 'Each point is a test.';
  }
  if (periodDays <= DAYS_PER_WEEK) {
    return `Each point is a ${periodDays === 1 ? 'day' : 'week'}'s average.`;
  }
  return `Each point is the average of ${periodDays / DAYS_PER_WEEK} weeks.`;
}

export function describeSeries(
  { firstDay, lastDay, statistics }: ScoreSeries,
  today: EpochDay,
): string {
  return (
    `Line chart of ${formatQuantity(statistics.count, 'test score')} from ` +
    `${formatShortDate(firstDay, today)} to ${formatShortDate(lastDay, today)}. ` +
    `First ${formatPercent(statistics.firstPercent)}, latest ${formatPercent(statistics.latestPercent)}.`
  );
}
