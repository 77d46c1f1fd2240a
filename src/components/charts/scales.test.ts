import { createLinearScale, findNearestIndex, getCountTicks, getDayTicks } from './scales';

test('a linear scale maps its domain onto an inverted range', () => {
  expect([0, 25, 100].map(createLinearScale([0, 100], [200, 0]))).toEqual([200, 150, 0]);
});

test.each([
  [0, [0, 1, 2]],
  [3, [0, 2, 4]],
  [21, [0, 15, 30]],
  [100, [0, 50, 100]],
  [2700, [0, 1500, 3000]],
])('the count ticks for a maximum of %i are %j', (maxValue, expectedTicks) => {
  expect(getCountTicks(maxValue)).toEqual(expectedTicks);
});

test.each([
  [10, 10, [10]],
  [10, 13, [10, 13]],
  [10, 14, [10, 12, 14]],
])('the day ticks from day %i to day %i are %j', (firstDay, lastDay, expectedTicks) => {
  expect(getDayTicks(firstDay, lastDay)).toEqual(expectedTicks);
});

test('a tap tells apart two points of the same day by their height', () => {
  const positions = [
    { x: 50, y: 10 },
    { x: 50, y: 90 },
    { x: 120, y: 80 },
  ];

  expect(findNearestIndex(positions, { x: 60, y: 80 })).toBe(1);
});
