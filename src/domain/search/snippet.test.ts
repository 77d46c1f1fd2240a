import fc from 'fast-check';
import { parseQuery } from './query';
import { buildSearchText } from './searchKeys';
import { buildSnippet, highlightText } from './snippet';

function formatSegments(segments) {
  return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test('overlapping terms make one highlight', () => {
  expect(formatSegments(highlightText('Unmyelinated', ['myel', 'elin']))).toBe('Un[myelin]ated');
});

test('a one-letter term highlights only the whole word where there is one', () => {
  const segments = highlightText('The cytotoxic T cell', ['t', 'cell']);

  expect(formatSegments(segments)).toBe('The cytotoxic [T] [cell]');
});

test('a snippet keeps distant matches and elides whole words between them', () => {
  const snippet = buildSnippet(`Axon ${'and '.repeat(100)}myelin`, ['axon', 'myelin']);

  expect(formatSegments(snippet)).toMatch(/^\[Axon\]( and){1,10} …( and){1,10} \[myelin\]$/);
});

test('a snippet with no match is the start of the text, cut between code points', () => {
  expect(formatSegments(buildSnippet('🫀'.repeat(200), ['axon']))).toBe(`${'🫀'.repeat(90)}…`);
});

test('highlighting preserves any text, and marks it exactly when search finds it', () => {
  const fragments = [
    'haem',
    'hem',
    'fibre',
    'e',
    'É',
    '\u0301',
    'β',
    'Σ',
    '²',
    '’',
    '🫀',
    'ﬁ',
    ' ',
  ];
  const createText = maxLength => fc.string({ unit: fc.constantFrom(...fragments), maxLength });

  const property = fc.property(createText(12), createText(2), (text, typedText) => {
    const { terms = [] } = parseQuery(typedText);
    const isFound = terms.some(term => buildSearchText(text, '').includes(term));

    const segments = highlightText(text, terms);

    expect(segments.map(segment => segment.text).join('')).toBe(text);
    expect(segments.some(segment => segment.isMatch)).toBe(isFound);
  });
  fc.assert(property, { seed: 206, numRuns: 1000 });
});
