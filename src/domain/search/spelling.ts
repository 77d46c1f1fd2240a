export const DIALECTS = ['british', 'american'] as const;
export type Dialect = (typeof DIALECTS)[number];

const AMERICAN_BY_BRITISH_STEM = {
  haem: 'hem',
  aemi: 'emi',
  oesoph: 'esoph',
  oedem: 'edem',
  oestr: 'estr',
  pnoea: 'pnea',
  rrhoea: 'rrhea',
  coeliac: 'celiac',
  foet: 'fet',
  caec: 'cec',
  faec: 'fec',
  aesthe: 'esthe',
  gynaec: 'gynec',
  paediat: 'pediat',
  fibre: 'fiber',
  centre: 'center',
  metre: 'meter',
  litre: 'liter',
  goitre: 'goiter',
  colour: 'color',
  tumour: 'tumor',
  humour: 'humor',
  labour: 'labor',
  odour: 'odor',
  grey: 'gray',
  leuco: 'leuko',
  sulph: 'sulf',
  ageing: 'aging',
  isation: 'ization',
  polaris: 'polariz',
};

/** American stems that also occur in unrelated words ("chemical", "destroy") need a context. */
const STEM_PATTERNS: Record<string, string> = {
  hem: '(?<![ct])hem(?=[aeo])',
  emi: '(?<!syst)emi(?=as?\\b|c\\b)',
  estr: '\\bestr',
  fet: '\\bfet(?=al|us)',
  fec: '\\bfec(?=al|es)',
  liter: 'liter(?=s?\\b)',
  labor: 'labor(?!at)',
  aging: '\\baging',
};

interface Respelling {
  pattern: RegExp;
  replacements: Map<string, string>;
}

function createRespelling(stemPairs: [from: string, to: string][]): Respelling {
  const alternatives = stemPairs.map(([stem]) => STEM_PATTERNS[stem] ?? stem);
  return { pattern: new RegExp(alternatives.join('|'), 'g'), replacements: new Map(stemPairs) };
}

const STEM_PAIRS = Object.entries(AMERICAN_BY_BRITISH_STEM);
const RESPELLINGS: Record<Dialect, Respelling> = {
  american: createRespelling(STEM_PAIRS),
  british: createRespelling(STEM_PAIRS.map(([british, american]) => [american, british])),
};

export interface StemReplacement {
  start: number;
  end: number;
  replacement: string;
}

/** Lists, in order, the stems of `foldedText` that `dialect` spells differently. */
export function findStemReplacements(foldedText: string, dialect: Dialect): StemReplacement[] {
  const { pattern, replacements } = RESPELLINGS[dialect];
  return Array.from(foldedText.matchAll(pattern), ({ 0: stem, index: start }) => {
    const end = start + stem.length;
    // As a whole word, "haem" is "heme" rather than "hem".
    const isWordHaem = stem === 'haem' && !/[a-z]/.test(foldedText.charAt(end));
    return { start, end, replacement: isWordHaem ? 'heme' : (replacements.get(stem) ?? stem) };
  });
}

export function respellText(foldedText: string, dialect: Dialect): string {
  return findStemReplacements(foldedText, dialect).reduceRight(
    (text, { start, end, replacement }) => text.slice(0, start) + replacement + text.slice(end),
    foldedText,
  );
}
