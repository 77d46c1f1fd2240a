import { describeMarkers, describeTestResult } from './helpers';

test.each([
  [null, 'Each point is a test. Hollow ones are same-day retakes.'],
  [1, "Each point is a day's average."],
  [7, "Each point is a week's average."],
  [28, 'Each point is the average of 4 weeks.'],
])('a series with periodDays %p says "%s"', (periodDays, expectedText) => {
  expect(describeMarkers({ periodDays, points: [{ isSameDayRetake: true }] })).toBe(expectedText);
});

test('a result gives its quiz, count, chapter, date, time taken and retake mark', () => {
  const catalog = {
    chapters: [{ id: 1, title: 'Blood' }],
    quizSets: [{ id: 's', title: 'Plasma' }],
  };
  const result = {
    chapterId: 1,
    quizSetId: 's',
    correctCount: 2,
    questionCount: 3,
    day: 6,
    elapsedMs: 75_000,
  };

  expect(describeTestResult(result, true, catalog, result.day)).toEqual({
    title: '67% · Plasma',
    caption: '2 of 3 · Blood · 7 Jan · 1 min 15 s · Same-day retake',
  });
});
