import { buildMasteryTrend } from './masteryTrend';

function listMasteredCounts(dayTotals, today) {
  return buildMasteryTrend(dayTotals, today).map(point => point.masteredCount);
}

test('a card mastered on a date after today counts on the last point', () => {
  expect(listMasteredCounts([{ day: 101, masteredDelta: 1 }], 100)).toEqual([0, 1]);
});

test('a card that slips on an earlier date than it was mastered gives no negative point', () => {
  const dayTotals = [
    { day: 100, masteredDelta: -1 },
    { day: 101, masteredDelta: 1 },
  ];

  expect(listMasteredCounts(dayTotals, 102)).toEqual([0, 0, 0, 0]);
});
