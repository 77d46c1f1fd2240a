import { describeDayTotal, describeWeeklyChange, sortLowestMasteryFirst } from './helpers';

test.each([
  [1200, '+1,200 in 7 days'],
  [0, 'No change in 7 days'],
  [-3, '−3 in 7 days'],
])('a weekly change of %i reads "%s"', (change, expectedLabel) => {
  expect(describeWeeklyChange(change).label).toBe(expectedLabel);
});

test('chapters that all round to 0% are sorted by mastered share, then by seen share', () => {
  const chapters = [
    { id: 1, counts: { total: 300, mastered: 1, seen: 1 } },
    { id: 2, counts: { total: 100, mastered: 0, seen: 50 } },
    { id: 3, counts: { total: 300, mastered: 0, seen: 60 } },
  ];

  expect(sortLowestMasteryFirst(chapters).map(chapter => chapter.id)).toEqual([3, 2, 1]);
});

test('a day with no rating shows no share known', () => {
  const total = { viewCount: 0, ratingCount: 0, knownCount: 0, testCount: 1 };

  expect(describeDayTotal(total)).toBe('No ratings · 1 test');
});

test('a day lists the answers that were read apart from its ratings', () => {
  const total = { viewCount: 5, ratingCount: 3, knownCount: 2, testCount: 0 };

  expect(describeDayTotal(total)).toBe(
    '3 ratings · 67% known (2 of 3) · 2 answers read · No tests',
  );
});
