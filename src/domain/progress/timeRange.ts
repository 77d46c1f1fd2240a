import type { EpochDay } from '../calendar';

export const TIME_RANGES = ['fourWeeks', 'threeMonths', 'all'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

export const TIME_RANGE_LABELS: Record<TimeRange, string> = {
  fourWeeks: '4 weeks',
  threeMonths: '3 months',
  all: 'All',
};

const DAY_COUNTS: Record<TimeRange, number> = { fourWeeks: 28, threeMonths: 92, all: Infinity };

/** Returns the first day of the `range` that ends on `today`. */
export function getRangeStart(range: TimeRange, today: EpochDay): EpochDay {
  return today - DAY_COUNTS[range] + 1;
}
