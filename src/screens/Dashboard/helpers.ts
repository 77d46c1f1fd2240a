import { formatQuantity, formatFraction, formatInteger, formatPercent } from '../../domain/format';
import type { ChapterProgress } from '../../domain/progress/chapterProgress';
import type { DayTotal } from '../../domain/progress/snapshot';
import type { Appearance } from '../../theme';

export function describeWeeklyChange(change: number): Appearance & { label: string } {
  if (change === 0) {
    return { icon: 'minus', tint: 'blue', label: 'No change in 7 days' };
  }
  const magnitudeText = `${formatInteger(Math.abs(change))} in 7 days`;
  return change > 0
    ? { icon: 'trendingUp', tint: 'green', label: `+${magnitudeText}` }
    : { icon: 'trendingDown', tint: 'orange', label: `−${magnitudeText}` };
}

/** Sorts by the unrounded mastered share, then by the seen share. */
export function sortLowestMasteryFirst(chapters: ChapterProgress[]): ChapterProgress[] {
  const getShare = ({ counts }: ChapterProgress, key: 'mastered' | 'seen') =>
    counts[key] / counts.total;
  return [...chapters].sort(
    (left, right) =>
      getShare(left, 'mastered') - getShare(right, 'mastered') ||
      getShare(left, 'seen') - getShare(right, 'seen'),
  );
}

export function describeDayTotal(total: DayTotal | null): string {
  if (total === null) {
    return 'No study';
  }
  const { viewCount, ratingCount, knownCount, testCount } = total;
  const unratedViewCount = viewCount - ratingCount;
  const details = [
    ratingCount === 0
      ? 'No ratings'
      : `${formatQuantity(ratingCount, 'rating')} · ${formatPercent((knownCount * 100) / ratingCount)} known (${formatFraction(knownCount, ratingCount)})`,
    ...(unratedViewCount === 0 ? [] : [`${formatQuantity(unratedViewCount, 'answer')} read`]),
    testCount === 0 ? 'No tests' : formatQuantity(testCount, 'test'),
  ];
  return details.join(' · ');
}
