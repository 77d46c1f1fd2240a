export const DIALECTS = ['british', 'american'] as const;
export type Dialect = (typeof DIALECTS)[number];

/** Both dialects replace these with a space, so "T-cell" and "T cell" match each other. */
export const INNER_HYPHENS = /\b-\b/g;

const AMERICAN_BY_BRITISH_STEM = {
  haem: 'hem',
  aemi: 'emi',
  oesoph: 'esoph',
  oedem: 'edem',
  oestr: 'estr',
  pnoea: 'pnea',
  rrhoea: 'rrhea',
  coeliac: 'celiac',
  coerul: 'cerul',
  phaeo: 'pheo',
  naev: 'nev',
  praevia: 'previa',
  taenia: 'tenia',
  manoeuvre: 'maneuver',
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
  avour: 'avor',
  vapour: 'vapor',
  behaviour: 'behavior',
  neighbour: 'neighbor',
  defence: 'defense',
  mould: 'mold',
  otrophin: 'otropin',
  disc: 'disk',
  grey: 'gray',
  leuco: 'leuko',
  sulph: 'sulf',
  ageing: 'aging',
  is: 'iz',
  lys: 'lyz',
};

/** Stems that also occur in unrelated words ("chemical") or in their own British form need a context. */
const STEM_PATTERNS: Record<string, string> = {
  hem: '(?<![ct])hem(?=[aeo])',
  emi: '(?<!a|syst)emi(?=as?\\b|c\\b)',
  esoph: '(?<!o)esoph',
  edem: '(?<!o)edem',
  estr: '\\bestr',
  nev: '\\bnev(?=us|i\\b)',
  fet: '\\bfet(?=al|us)',
  fec: '\\bfec(?=al|es)',
  esthe: '(?<!a)esthe',
  liter: 'liter(?=s?\\b)',
  labor: 'labor(?!at)',
  disc: 'disc(?=s?\\b)',
  aging: '\\baging',
  is: 'is(?<=[a-z]{5})(?=e[drs]?\\b|ing|ation|able)',
  iz: 'iz(?<=[a-z]{5})(?=e[drs]?\\b|ing|ation|able)',
  lys: 'lys(?=e[ds]?\\b|ing)',
  '-': INNER_HYPHENS.source,
};

interface Respelling {
  pattern: RegExp;
  replacements: Map<string, string>;
}

function createRespelling(stemPairs: [from: string, to: string][]): Respelling {
  const replacements = new Map(stemPairs).set('-', ' ');
  const alternatives = [...replacements.keys()].map(stem => STEM_PATTERNS[stem] ?? stem);
  return { pattern: new RegExp(alternatives.join('|'), 'g'), replacements };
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

export function applyReplacements(foldedText: string, replacements: StemReplacement[]): string {
  return replacements.reduceRight(
    (text, { start, end, replacement }) => text.slice(0, start) + replacement + text.slice(end),
    foldedText,
  );
}

export function respellText(foldedText: string, dialect: Dialect): string {
  return applyReplacements(foldedText, findStemReplacements(foldedText, dialect));
}
