import type { EpochDay } from '../../domain/calendar';

export type Scale = (value: number) => number;
type Interval = [start: number, end: number];

export interface Position {
  x: number;
  y: number;
}

/** Maps `domain`, whose ends must differ, linearly onto `range`. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const slope = (range[1] - range[0]) / (domain[1] - domain[0]);
  return value => range[0] + (value - domain[0]) * slope;
}

/** Returns three evenly spaced round integers, from 0 to at least `maxValue`. */
export function getCountTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const granularity = Math.max(1, magnitude / 2);
  const step = Math.ceil(minStep / granularity) * granularity;
  return [0, step, 2 * step];
}

/** Returns the first, middle and last day. A short span has no middle tick. */
export function getDayTicks(firstDay: EpochDay, lastDay: EpochDay): EpochDay[] {
  const minSpanForMiddleTick = 4;
  const middleDay = Math.round((firstDay + lastDay) / 2);
  return lastDay - firstDay < minSpanForMiddleTick
    ? [...new Set([firstDay, lastDay])]
    : [firstDay, middleDay, lastDay];
}

export function findNearestIndex(positions: Position[], target: Position): number {
  const distances = positions.map(({ x, y }) => Math.hypot(x - target.x, y - target.y));
  return distances.indexOf(Math.min(...distances));
}
