const GREEK_ALPHABET = 'αβγδεζηθικλμνξοπρςστυφχψω';
const GREEK_LETTER_NAMES = (
  'alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho ' +
  'sigma sigma tau upsilon phi chi psi omega'
).split(' ');

const APOSTROPHES = /['`´‘’ʼ′]/g;
const DOUBLE_QUOTES = /["“”„«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const GREEK_LETTERS = /[α-ω]/g;
const MARKS_AND_INVISIBLE_CHARACTERS = /[\p{Mn}\p{Cf}\0]/gu;

/**
 * Removes the differences that search ignores: case, accents, quotes, sub- and superscripts and
 * dash styles. Greek letters are spelled out. Each code point folds independently of its
 * neighbours, which `findMatchRanges` relies on to map a match back to the source text.
 */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_INVISIBLE_CHARACTERS, '')
    .replace(DOUBLE_QUOTES, '')
    .replace(DASHES, '-')
    .replace(GREEK_LETTERS, letter => GREEK_LETTER_NAMES[GREEK_ALPHABET.indexOf(letter)] ?? letter);
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(word => word !== '');
}
