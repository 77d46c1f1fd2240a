import type { RuleResult } from './violation';

const ARROW_OR_MARKUP = /[\u2190-\u21ff]|->|=>|<\/?[a-z]+>|\*\*|`|&[a-z]+;/;
const ASCII_FORMULA = /\b(CO2|O2|H2O|HCO3)\b|\b(Na|K|H|Ca2|Fe[23])\+/;
const AMERICAN_SPELLING =
  /\b(hemo\w+|hemat\w+|heme|\w*(?<!a)emia|esophag\w+|edema\w*|estrogens?|fibers?|centers?|colors?|tumors?|liters?|cecum|feces|gray|\w+ization)\b/i;

function forbidPattern(text: string, pattern: RegExp, description: string): RuleResult {
  const match = pattern.exec(text);
  return [match === null, `${description} "${match?.[0]}"`];
}

/** Rules for any text that is displayed and read aloud. */
export function checkText(fieldName: string, text: string): RuleResult[] {
  return [
    [text !== '', `${fieldName} is empty`],
    [text === text.trim() && !/\s\s/.test(text), `${fieldName} has stray whitespace`],
    forbidPattern(text, ARROW_OR_MARKUP, `${fieldName} contains the arrow or markup`),
    forbidPattern(text, ASCII_FORMULA, `${fieldName} needs sub- or superscripts in`),
    forbidPattern(text, AMERICAN_SPELLING, `${fieldName} contains the American spelling`),
  ];
}
