import type { Moment } from './calendar';

const KNOWN_COUNT_FOR_MASTERY = 3;

export type Rating = 'known' | 'unknown';
export type Mastery = 'new' | 'learning' | 'mastered';

/** A card's running totals. Reset progress returns them to `INITIAL_CARD_PROGRESS`. */
export interface CardProgress {
  seenCount: number;
  knownCount: number;
  lastRating: Rating | null;
  lastSeen: Moment | null;
  /** Whether the later of the last rating and the last finished test's answer was wrong. */
  isMissed: boolean;
}

export const INITIAL_CARD_PROGRESS: CardProgress = {
  seenCount: 0,
  knownCount: 0,
  lastRating: null,
  lastSeen: null,
  isMissed: false,
};

/** The properties of `CardProgress` that the dashboard groups cards by. */
export interface CardStatus {
  mastery: Mastery;
  isMissed: boolean;
  isOneRatingFromMastery: boolean;
}

export function getMastery({ seenCount, knownCount, lastRating }: CardProgress): Mastery {
  if (seenCount === 0) {
    return 'new';
  }
  return knownCount >= KNOWN_COUNT_FOR_MASTERY && lastRating === 'known' ? 'mastered' : 'learning';
}

export function getCardStatus(progress: CardProgress): CardStatus {
  const mastery = getMastery(progress);
  return {
    mastery,
    isMissed: progress.isMissed,
    isOneRatingFromMastery:
      mastery !== 'mastered' && progress.knownCount + 1 >= KNOWN_COUNT_FOR_MASTERY,
  };
}

export function applyView(progress: CardProgress, moment: Moment): CardProgress {
  return { ...progress, seenCount: progress.seenCount + 1, lastSeen: moment };
}

export function applyRating(progress: CardProgress, rating: Rating, moment: Moment): CardProgress {
  return {
    ...applyView(progress, moment),
    knownCount: progress.knownCount + (rating === 'known' ? 1 : 0),
    lastRating: rating,
    isMissed: rating === 'unknown',
  };
}

/** Returns what one rating, which turned `previous` into `current`, adds to its day's totals. */
export function getRatingIncrements(previous: CardProgress, current: CardProgress) {
  const countMastered = (progress: CardProgress) => (getMastery(progress) === 'mastered' ? 1 : 0);
  return {
    viewCount: 1,
    ratingCount: 1,
    knownCount: current.knownCount - previous.knownCount,
    masteredDelta: countMastered(current) - countMastered(previous),
  };
}
