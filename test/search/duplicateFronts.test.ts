import { saveDraft } from '../support/storeActions';
import { launchWithFronts, searchFronts } from './searchLibrary';

function checkDuplicate({ repository }, card) {
  return repository.hasDuplicateFront({ id: 'own', chapterId: 1, ...card });
}

test.each([
  ["Ménière's disease", '  MENIERE’S   disease '],
  ['CO₂ and β cells', 'co2 and beta cells'],
  ['Haemoglobin in a muscle fibre', 'Hemoglobin in a muscle fiber'],
  ['Iron in haem', 'Iron in heme'],
])('%j is duplicated by %j', async (existingFront, front) => {
  const app = await launchWithFronts([existingFront]);

  expect(await checkDuplicate(app, { front })).toBe(true);
});

test.each([
  ['part of an existing front', { front: 'patella' }],
  ['the same front in another chapter', { front: 'The patella', chapterId: 2 }],
  ["the card's own front", { front: 'The patella', id: 'c-1-1-1' }],
])('%s is not a duplicate', async (_description, card) => {
  const app = await launchWithFronts(['The patella']);

  expect(await checkDuplicate(app, card)).toBe(false);
});

test('an edited card is compared by its displayed front', async () => {
  const app = await launchWithFronts(['The patella']);
  await saveDraft(app, 'c-1-1-1', { front: 'The kneecap' });

  expect(await checkDuplicate(app, { front: 'The kneecap' })).toBe(true);
  expect(await checkDuplicate(app, { front: 'The patella' })).toBe(false);
});

test('a duplicate front can still be saved', async () => {
  const app = await launchWithFronts(['The patella']);

  await saveDraft(app, 'own', { front: 'The patella' });

  expect(await searchFronts(app, 'patella')).toEqual(['The patella', 'The patella']);
});
