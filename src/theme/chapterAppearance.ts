import type { Tint } from './colors';
import type { IconName } from './icons';

export interface Appearance {
  icon: IconName;
  tint: Tint;
}

const DEFAULT_APPEARANCE: Appearance = { icon: 'layers', tint: 'blue' };

const APPEARANCE_BY_CHAPTER_ID: Record<number, Appearance> = {
  1: { icon: 'compass', tint: 'blue' },
  2: { icon: 'microscope', tint: 'green' },
  3: { icon: 'grid3x3', tint: 'purple' },
  4: { icon: 'personStanding', tint: 'orange' },
  5: { icon: 'hand', tint: 'red' },
  6: { icon: 'bone', tint: 'blue' },
  7: { icon: 'skull', tint: 'green' },
  8: { icon: 'bicepsFlexed', tint: 'orange' },
  9: { icon: 'brain', tint: 'purple' },
  10: { icon: 'eye', tint: 'blue' },
  11: { icon: 'flaskConical', tint: 'orange' },
  12: { icon: 'droplet', tint: 'red' },
  13: { icon: 'shield', tint: 'green' },
  14: { icon: 'heartPulse', tint: 'red' },
  15: { icon: 'bean', tint: 'orange' },
  16: { icon: 'bandage', tint: 'green' },
  17: { icon: 'dna', tint: 'purple' },
  18: { icon: 'route', tint: 'red' },
  19: { icon: 'wind', tint: 'blue' },
  20: { icon: 'utensils', tint: 'orange' },
  21: { icon: 'baby', tint: 'purple' },
  22: { icon: 'scissors', tint: 'green' },
};

/** A null `chapterId` stands for every chapter. */
export function getChapterAppearance(chapterId: number | null): Appearance {
  return (chapterId !== null && APPEARANCE_BY_CHAPTER_ID[chapterId]) || DEFAULT_APPEARANCE;
}
