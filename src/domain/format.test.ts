import {
  formatQuantity,
  formatDuration,
  formatFraction,
  formatInteger,
  formatOrdinal,
  formatPercent,
} from './format';

test('integers have thousands separators', () => {
  const values = [0, 999, 1000, -100, -1000, 1_000_000];

  expect(values.map(formatInteger)).toEqual(['0', '999', '1,000', '-100', '-1,000', '1,000,000']);
});

test('only a count of one is singular', () => {
  expect(formatQuantity(0, 'card')).toBe('0 cards');
  expect(formatQuantity(1, 'card')).toBe('1 card');
  expect(formatQuantity(1001, 'quiz', 'quizzes')).toBe('1,001 quizzes');
});

test('a fraction formats both of its counts', () => {
  expect(formatFraction(1200, 3000)).toBe('1,200 of 3,000');
});

test('a percentage rounds half up', () => {
  expect([0.4, 62.5, 190 / 3].map(formatPercent)).toEqual(['0%', '63%', '63%']);
});

test('ordinals follow the last digit, except from 11 to 13', () => {
  const ordinals = [1, 2, 3, 4, 11, 12, 13, 20, 21, 22, 111].map(formatOrdinal);

  expect(ordinals.join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 13th 20th 21st 22nd 111th');
});

test.each([
  [0, '0 s'],
  [59_499, '59 s'],
  [59_500, '1 min 0 s'],
  [3_725_000, '62 min 5 s'],
])('%i ms formats as %j', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
