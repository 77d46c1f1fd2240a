export interface LearnerProfile {
  seed: number;
  /** The history ends today and covers this many days. */
  dayCount: number;
  ratingCount: number;
  testCount: number;
  /** The chapters that the learner studies and tracks. Undefined for all of them. */
  chapterIds?: number[];
}

export interface SampleProfile extends LearnerProfile {
  id: string;
  title: string;
  description: string;
}

export const SAMPLE_PROFILES: SampleProfile[] = [
  {
    id: 'first-day',
    title: 'First day',
    description: 'One sitting and one test.',
    seed: 1,
    dayCount: 1,
    ratingCount: 24,
    testCount: 1,
  },
  {
    id: 'six-weeks',
    title: 'Six weeks',
    description: 'Preparing for an exam on eight chapters.',
    seed: 2,
    dayCount: 42,
    ratingCount: 3000,
    testCount: 24,
    chapterIds: [1, 2, 3, 6, 7, 8, 9, 12],
  },
  {
    id: 'five-years',
    title: 'Five years',
    description: 'A million ratings and 10,000 tests. This takes a few seconds.',
    seed: 3,
    dayCount: 1826,
    ratingCount: 1_000_000,
    testCount: 10_000,
  },
];
