import { foldText, splitWords } from './foldText';
import { DIALECTS, respellText } from './spelling';

/**
 * Builds the text that a query's terms are matched against. It holds each spelling in full
 * instead of one canonical form, so a half-typed word ("hae", "fibr", "fibe") still matches.
 */
export function buildSearchText(front: string, back: string): string {
  const foldedText = foldText(`${front}\n${back}`);
  const spellings = DIALECTS.map(dialect => respellText(foldedText, dialect));
  return [...new Set([foldedText, ...spellings])].join('\n');
}

/** Builds the key for alphabetical sorting and for detecting duplicate fronts. */
export function buildFrontKey(front: string): string {
  return splitWords(respellText(foldText(front), 'american')).join(' ');
}
