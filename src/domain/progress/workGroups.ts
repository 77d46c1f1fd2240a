import type { EpochDay } from '../calendar';
import { sumBy } from '../collections';
import { getCardStatus, type CardProgress, type CardStatus } from '../mastery';
import type { CardBucket } from './snapshot';

export const REFRESH_AFTER_DAYS = 14;

export const WORK_GROUPS = [
  'missed',
  'almostMastered',
  'stillLearning',
  'dueRefresh',
  'new',
] as const;
export type WorkGroup = (typeof WORK_GROUPS)[number];

export interface WorkCriteria {
  group: WorkGroup;
  excludesSeenToday?: boolean;
}

export interface CardProgressEntry {
  cardId: string;
  topicId: string | null;
  progress: CardProgress;
}

function matchesStatus(group: WorkGroup, status: CardStatus): boolean {
  const { mastery, isMissed, isOneRatingFromMastery } = status;
  switch (group) {
    case 'missed':
      return isMissed;
    case 'almostMastered':
      return !isMissed && isOneRatingFromMastery;
    case 'stillLearning':
      return !isMissed && !isOneRatingFromMastery && mastery === 'learning';
    case 'dueRefresh':
      return !isMissed && mastery === 'mastered';
    case 'new':
      // Tests do not mark a card as seen, so a card can be both new and missed.
      return mastery === 'new';
  }
}

function matchesAge({ group, excludesSeenToday }: WorkCriteria, daysSinceSeen: number): boolean {
  if (group === 'dueRefresh') {
    return daysSinceSeen >= REFRESH_AFTER_DAYS;
  }
  return !excludesSeenToday || daysSinceSeen > 0;
}

export function countWorkCards(
  buckets: CardBucket[],
  criteria: WorkCriteria,
  today: EpochDay,
): number {
  const matchingBuckets = buckets.filter(bucket => matchesStatus(criteria.group, bucket));
  return sumBy(matchingBuckets, ({ mastery, cardCount, lastSeenDays }) =>
    mastery === 'new'
      ? cardCount
      : lastSeenDays.filter(day => matchesAge(criteria, today - day)).length,
  );
}

/** Returns the cards that `countWorkCards` counts, least recently seen first. */
export function listWorkCardIds(
  entries: CardProgressEntry[],
  criteria: WorkCriteria,
  today: EpochDay,
): string[] {
  return entries
    .filter(({ progress }) => matchesStatus(criteria.group, getCardStatus(progress)))
    .filter(({ progress: { lastSeen } }) => !lastSeen || matchesAge(criteria, today - lastSeen.day))
    .map(({ cardId, progress: { lastSeen } }) => ({
      cardId,
      lastSeenMs: lastSeen ? Date.parse(lastSeen.isoTime) : 0,
    }))
    .sort((left, right) => left.lastSeenMs - right.lastSeenMs)
    .map(({ cardId }) => cardId);
}
