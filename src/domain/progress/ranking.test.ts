import { rankByScore } from './ranking';

function createChapter(id, score, averagePercent) {
  return {
    id,
    score,
    isRankable: true,
    tests: averagePercent === null ? null : { averagePercent },
  };
}

test('equal scores sort by test average, with no test below 0%, then by chapter order', () => {
  const averages = [null, 0, 60, 60];
  const chapters = averages.map((average, index) => createChapter(index + 1, 40, average));

  expect(rankByScore(chapters).ranked.map(chapter => chapter.id)).toEqual([3, 4, 2, 1]);
});

test('chapters are tied if all scores are equal, whatever their test averages', () => {
  const ranking = rankByScore([createChapter(1, 50, 100), createChapter(2, 50, null)]);

  expect(ranking).toMatchObject({ status: 'tied', strongest: [], weakest: [] });
});
