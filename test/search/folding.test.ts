import { launchWithFronts, searchCards, searchFronts } from './searchLibrary';

const DECOMPOSED_MENIERE = 'Ménière'.normalize('NFD');

test.each([
  ['meniere', 'Ménière disease', ['Ménière']],
  ['MÉNIÈRE', 'Ménière disease', ['Ménière']],
  ['ménière', 'Meniere disease', ['Meniere']],
  [DECOMPOSED_MENIERE, 'Ménière disease', ['Ménière']],
  ['ménière', `${DECOMPOSED_MENIERE} disease`, [DECOMPOSED_MENIERE]],
  ['cafe', 'Cafe\u0301 au lait spot', ['Cafe\u0301']],
  ['Bowman’s', "Bowman's capsule", ["Bowman's"]],
  ['bowmans', "Bowman's capsule", ["Bowman's"]],
  ["bowman's", 'Bowman’s capsule', ['Bowman’s']],
  ['“funny bone”', 'The "funny bone"', ['funny', 'bone']],
  ['co2', 'Transport of CO₂', ['CO₂']],
  ['CO₂', 'Transport of CO2', ['CO2']],
  ['ca2+', 'Release of Ca²⁺', ['Ca²⁺']],
  ['cl-', 'The Cl⁻ shift', ['Cl⁻']],
  ['beta cells', 'Pancreatic β cells', ['β', 'cells']],
  ['β cells', 'Pancreatic beta cells', ['beta', 'cells']],
  ['frank-starling', 'The Frank–Starling law', ['Frank–Starling']],
  ['  sheath \u00a0 myelin ', 'The myelin sheath', ['myelin', 'sheath']],
  ['mye\u200blin\0', 'The myelin sheath', ['myelin']],
  ['🫀 valve', '🫁 and 🫀 valves', ['🫀', 'valve']],
  ['❤️ rate', 'Resting ❤ rate', ['❤', 'rate']],
  ['قلب', 'عضلة القَلْب', ['قَلْب']],
  ['\u200fלב', 'שריר הלב', ['לב']],
])('%j finds and highlights %j', async (typedText, front, highlights) => {
  const app = await launchWithFronts(['Unrelated', front]);

  expect(await searchCards(app, typedText)).toMatchObject([{ front, highlights }]);
});

test.each([
  ['T_', ['T_max']],
  ['%%', []],
  ['__', []],
  ['5%', ['45% of blood']],
  ['a\\b', ['a\\b']],
  ['a\\', ['a\\b']],
  ['\\%', []],
  ['.*', []],
  ['(a', ['(ab)']],
  ["''", []],
  ["' OR 1=1 --", []],
])('%j is matched as literal text', async (typedText, expectedFronts) => {
  const app = await launchWithFronts(['T3', 'T_max', '45% of blood', '5 litres', 'a\\b', '(ab)']);

  expect(await searchFronts(app, typedText)).toEqual(expectedFronts);
});
