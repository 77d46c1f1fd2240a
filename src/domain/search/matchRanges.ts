import { getAt } from '../collections';
import { foldText } from './foldText';
import { applyReplacements, DIALECTS, findStemReplacements, type Dialect } from './spelling';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Folded text, with the source range of each of its UTF-16 code units. */
interface MappedText {
  text: string;
  sourceRanges: TextRange[];
}

const foldedByCharacter = new Map<string, string>();

/** Memoized, because every displayed result folds each of its characters. */
function foldCharacter(character: string): string {
  const foldedText = foldedByCharacter.get(character) ?? foldText(character);
  foldedByCharacter.set(character, foldedText);
  return foldedText;
}

function foldWithRanges(sourceText: string): MappedText {
  const mapped: MappedText = { text: '', sourceRanges: [] };
  // Combining marks stay with their base character, so a highlight never separates them.
  for (const { 0: character, index: start } of sourceText.matchAll(/\P{Mn}\p{Mn}*/gu)) {
    const foldedText = foldCharacter(character);
    const range = { start, end: start + character.length };
    mapped.text += foldedText;
    mapped.sourceRanges.push(...Array<TextRange>(foldedText.length).fill(range));
  }
  return mapped;
}

function getSourceRange({ sourceRanges }: MappedText, start: number, end: number): TextRange {
  return { start: getAt(sourceRanges, start).start, end: getAt(sourceRanges, end - 1).end };
}

function respellWithRanges(mapped: MappedText, dialect: Dialect): MappedText {
  const replacements = findStemReplacements(mapped.text, dialect);
  const sourceRanges = [...mapped.sourceRanges];
  for (const { start, end, replacement } of [...replacements].reverse()) {
    const stemRange = getSourceRange(mapped, start, end);
    sourceRanges.splice(
      start,
      end - start,
      ...Array<TextRange>(replacement.length).fill(stemRange),
    );
  }
  return { text: applyReplacements(mapped.text, replacements), sourceRanges };
}

function findTermRanges(mapped: MappedText, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  let index = mapped.text.indexOf(term);
  while (index !== -1) {
    ranges.push(getSourceRange(mapped, index, index + term.length));
    index = mapped.text.indexOf(term, index + term.length);
  }
  return ranges;
}

/** Narrows a one-letter term (the "t" of "T cell") to whole words, else to its first match. */
function narrowLetterRanges(sourceText: string, ranges: TextRange[]): TextRange[] {
  const wholeWordRanges = ranges.filter(
    ({ start, end }) => !/\p{L}/u.test(sourceText.charAt(start - 1) + sourceText.charAt(end)),
  );
  return wholeWordRanges.length > 0 ? wholeWordRanges : ranges.slice(0, 1);
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** Returns the sorted, disjoint ranges of `sourceText` that match any of the folded `terms`. */
export function findMatchRanges(sourceText: string, terms: string[]): TextRange[] {
  if (terms.length === 0) {
    return [];
  }
  const folded = foldWithRanges(sourceText);
  const spellings = [folded, ...DIALECTS.map(dialect => respellWithRanges(folded, dialect))];
  return mergeRanges(
    terms.flatMap(term => {
      const ranges = spellings.flatMap(spelling => findTermRanges(spelling, term));
      return term.length === 1 ? narrowLetterRanges(sourceText, ranges) : ranges;
    }),
  );
}
