import type { CardFilter } from '../card';
import type { CardBucket } from './snapshot';

export interface CardCounts {
  total: number;
  mastered: number;
  learning: number;
  new: number;
  seen: number;
  flagged: number;
  favourites: number;
  own: number;
  /** Mastered cards as a rounded percentage of `total`. */
  masteryPercent: number;
}

export function countCards(buckets: CardBucket[]): CardCounts {
  const counts = { total: 0, mastered: 0, learning: 0, new: 0, flagged: 0, favourites: 0, own: 0 };
  for (const bucket of buckets) {
    counts.total += bucket.cardCount;
    counts[bucket.mastery] += bucket.cardCount;
    counts.flagged += bucket.flaggedCount;
    counts.favourites += bucket.favouriteCount;
    counts.own += bucket.topicId === null ? bucket.cardCount : 0;
  }
  return {
    ...counts,
    seen: counts.mastered + counts.learning,
    masteryPercent: counts.total === 0 ? 0 : Math.round((counts.mastered * 100) / counts.total),
  };
}

export function getFilterCount(counts: CardCounts, filter: CardFilter): number {
  return filter === 'all' ? counts.total : counts[filter];
}
