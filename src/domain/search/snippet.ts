import { findMatchRanges } from './matchRanges';

const CONTEXT_LENGTH = 40;
const TRAILING_LENGTH = 90;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Splits all of `text` into alternating unmatched and matched segments. */
export function highlightText(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, terms)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter(segment => segment.text !== '');
}

/** Replaces the middle of `text` with an ellipsis, cutting at spaces where there are any. */
function elideMiddle(text: string, headLength: number, tailLength: number): string {
  const characters = Array.from(text);
  if (characters.length <= headLength + tailLength) {
    return text;
  }
  const head = characters.slice(0, headLength).join('');
  const tail = characters.slice(characters.length - tailLength).join('');
  return `${head.replace(/ \S*$/, ' ')}…${tail.replace(/^\S* /, ' ')}`;
}

/** Like `highlightText`, but shortens the unmatched segments. Every match is kept. */
export function buildSnippet(text: string, terms: string[]): TextSegment[] {
  const segments = highlightText(text.replace(/\s+/g, ' '), terms);
  return segments.map((segment, index) => {
    if (segment.isMatch) {
      return segment;
    }
    if (index === segments.length - 1) {
      return { ...segment, text: elideMiddle(segment.text, TRAILING_LENGTH, 0) };
    }
    const headLength = index === 0 ? 0 : CONTEXT_LENGTH;
    return { ...segment, text: elideMiddle(segment.text, headLength, CONTEXT_LENGTH) };
  });
}
