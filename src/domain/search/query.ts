import { countCharacters, sanitizeText } from '../cardValidation';
import { foldText, splitWords } from './foldText';
import { INNER_HYPHENS } from './spelling';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 500;

export type SearchSort = 'topic' | 'alphabetical';

export type SearchQuery =
  | { status: 'tooShort' }
  | { status: 'tooLong' }
  /** A card matches if it contains every term. `terms` is empty if folding left nothing. */
  | { status: 'valid'; terms: string[] };

/** Drops the sentence punctuation after `foldedWord`, unless the word is nothing else. */
function buildTerm(foldedWord: string): string {
  const bareWord = foldedWord.replace(/[.,;:?!]+$/, '') || foldedWord;
  return bareWord.replace(INNER_HYPHENS, ' ');
}

export function parseQuery(typedText: string): SearchQuery {
  const text = sanitizeText(typedText);
  const length = countCharacters(text);
  if (length < MIN_QUERY_LENGTH) {
    return { status: 'tooShort' };
  }
  if (length > MAX_QUERY_LENGTH) {
    return { status: 'tooLong' };
  }
  return { status: 'valid', terms: [...new Set(splitWords(foldText(text)).map(buildTerm))] };
}
