import { parseQuery } from './query';

test.each(['', 'a', '  a  ', 'e\u0301', '🫀'])('%j is too short', typedText => {
  expect(parseQuery(typedText)).toEqual({ status: 'tooShort' });
});

test.each([
  [2, 'valid'],
  [500, 'valid'],
  [501, 'tooLong'],
  [1_000_000, 'tooLong'],
])('a query of %i characters is %s', (length, expectedStatus) => {
  expect(parseQuery('a'.repeat(length)).status).toBe(expectedStatus);
});

test('words that fold alike become one term', () => {
  expect(parseQuery('Cell  CÉLL wall').terms).toEqual(['cell', 'wall']);
});
