import { allChapters } from '../../content/allChapters';
import { findViolations, listChapterPaths, readChapterFile } from './findViolations';

const files = listChapterPaths().map(readChapterFile);

test('the library has no violation', () => {
  expect(findViolations(files)).toEqual([]);
});

test('the library has 22 chapters, at least 3,000 cards and at least 1,200 questions', () => {
  expect(allChapters).toHaveLength(22);
  expect(allChapters.flatMap(content => content.cards).length).toBeGreaterThanOrEqual(3000);
  expect(allChapters.flatMap(content => content.questions).length).toBeGreaterThanOrEqual(1200);
});

test('allChapters lists every chapter file once, in file order', () => {
  const fileChapters = files.map(file => JSON.parse(file.json).chapter);

  expect(allChapters.map(content => content.chapter)).toEqual(fileChapters);
});
