import { launchWithFronts, searchCards, searchFronts } from './searchLibrary';

test.each([
  ['hemoglobin', 'Fetal haemoglobin', ['haemoglobin']],
  ['haemoglobin', 'Fetal hemoglobin', ['hemoglobin']],
  ['muscle fiber', 'A muscle fibre', ['muscle', 'fibre']],
  ['t-cell', 'A helper T cell', ['T cell']],
  ['beta-cells', 'Pancreatic β‑cells', ['β‑cells']],
  ['myelin?', 'The myelin sheath', ['myelin']],
  ['heme', 'Iron in haem', ['haem']],
  ['edema wall', 'Oesophageal oedema in the wall', ['oedema', 'wall']],
])('%j finds and highlights the other spelling in %j', async (typedText, front, highlights) => {
  const app = await launchWithFronts(['Unrelated', front]);

  expect(await searchCards(app, typedText)).toMatchObject([{ front, highlights }]);
});

test.each([
  ['haemoglobin', 'hemoglobin'],
  ['anaemia', 'anemia'],
  ['ischaemic', 'ischemic'],
  ['oesophagus', 'esophagus'],
  ['oestrogen', 'estrogen'],
  ['fibres', 'fibers'],
  ['caecum', 'cecum'],
  ['millilitres', 'milliliters'],
  ['luteinising', 'luteinizing'],
  ['keratinised', 'keratinized'],
  ['paralysed', 'paralyzed'],
  ['manoeuvre', 'maneuver'],
  ['defences', 'defenses'],
  ['gonadotrophin', 'gonadotropin'],
  ['depolarisation', 'depolarization'],
])('every prefix of %s and of %s finds and highlights both', async (...spellings) => {
  const app = await launchWithFronts(spellings);

  for (const word of spellings) {
    for (let length = 2; length <= word.length; length++) {
      const prefix = word.slice(0, length);
      const cards = await searchCards(app, prefix);
      const fronts = cards.filter(card => card.highlights.length > 0).map(card => card.front);
      expect({ prefix, fronts }).toEqual({ prefix, fronts: spellings });
    }
  }
});

test.each([
  ['toe', 'The big toe', ['A tendon', 'Next to each other']],
  ['haem', 'Haemostasis', ['A chemical bond', 'Left hemisphere', 'Mathematics']],
  ['aemic', 'Anemic', ['Systemic circulation', 'A chemical bond']],
  ['oestr', 'Estrogen', ['Macrophages destroy microbes']],
  ['oo', 'An oocyte', ['The oesophagus', 'Pitting oedema']],
  ['cl-', 'Cl⁻ shift', ['HCl in muscle']],
  ['faec', 'Feces', ['An infection']],
  ['labour', 'Stages of labor', ['A laboratory test']],
])('%j finds %j but not %j', async (typedText, front, unrelatedFronts) => {
  const app = await launchWithFronts([front, ...unrelatedFronts]);

  expect(await searchFronts(app, typedText)).toEqual([front]);
});
