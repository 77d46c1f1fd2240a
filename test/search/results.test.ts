import { allChapters } from '../../content/allChapters';
import { deleteOwnCard, restoreOriginal } from '../../src/store/thunks/editCard';
import { dispatchWrite, launchApp } from '../support/headlessApp';
import { createSyntheticChapter } from '../support/syntheticChapter';
import { saveDraft } from '../support/storeActions';
import { launchWithFronts, searchCards, searchFronts } from './searchLibrary';

test.each(['myelin', 'toe'])('%j finds exactly the real cards that contain it', async word => {
  const expectedIds = allChapters
    .flatMap(content => content.cards)
    .filter(({ front, back }) => `${front} ${back}`.toLowerCase().includes(word))
    .map(card => card.id);

  const cards = await searchCards(await launchApp(), word);

  expect(cards).not.toHaveLength(0);
  expect(cards.map(card => card.id).toSorted()).toEqual(expectedIds.toSorted());
  expect(cards.filter(card => card.highlights.length === 0)).toEqual([]);
});

test('every word is required, on either side of the card', async () => {
  const app = await launchWithFronts(['Myelin', 'Axon']);
  await saveDraft(app, 'own', { front: 'Myelin sheath', back: 'Insulates an axon' });

  expect(await searchFronts(app, 'axon myelin')).toEqual(['Myelin sheath']);
});

test('a match at the end of a 2,000-character back appears in a short snippet', async () => {
  const app = await launchWithFronts(['Unrelated']);
  await saveDraft(app, 'own', { back: ' the Ménière triad'.padStart(2000, 'inner ear ') });

  const [{ snippet, highlights }] = await searchCards(app, 'meniere');

  expect(highlights).toEqual(['Ménière']);
  expect(snippet).toMatch(/^….{1,40}Ménière triad$/);
});

test('the longest query of distinct words runs', async () => {
  const words = Array.from({ length: 250 }, (_, index) => String.fromCodePoint(0x4e00 + index));
  const front = words.join(' ');

  expect(await searchFronts(await launchWithFronts([front]), front)).toEqual([front]);
});

describe('after an edit', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithFronts(['The patella']);
    await saveDraft(app, 'c-1-1-1', { front: 'The kneecap' });
  });

  test('a removed word is not found', async () => {
    expect(await searchFronts(app, 'patella')).toEqual([]);
  });

  test('an added word is found', async () => {
    expect(await searchFronts(app, 'kneecap')).toEqual(['The kneecap']);
  });

  test('restoring the original restores its words', async () => {
    await dispatchWrite(app, restoreOriginal('c-1-1-1'));

    expect(await searchFronts(app, 'patella')).toEqual(['The patella']);
    expect(await searchFronts(app, 'kneecap')).toEqual([]);
  });
});

test('a deleted own card is not found', async () => {
  const app = await launchWithFronts(['Unrelated']);
  await saveDraft(app, 'own', { front: 'The kneecap' });

  await dispatchWrite(app, deleteOwnCard('own'));

  expect(await app.repository.searchCardIds(['kneecap'], 'topic')).toEqual([]);
});

describe('sorting', () => {
  let app;

  beforeEach(async () => {
    const firstChapter = createSyntheticChapter(2, [1, 1]);
    firstChapter.cards.reverse();
    app = await launchApp({ chapters: [firstChapter, createSyntheticChapter(1, [1])] });
    await saveDraft(app, 'own', { chapterId: 2, front: 'Éthmoid bone' });
    await saveDraft(app, 'c-1-1-1', { front: 'Frontal bone' });
    await saveDraft(app, 'c-2-1-1', { front: 'Zygomatic bone' });
    await saveDraft(app, 'c-2-2-1', { front: 'cuboid bone' });
  });

  test('by topic follows chapter order, then topic order, with own cards last', async () => {
    const fronts = await searchFronts(app, 'bone', 'topic');

    expect(fronts).toEqual(['Zygomatic bone', 'cuboid bone', 'Éthmoid bone', 'Frontal bone']);
  });

  test('alphabetically ignores case and accents', async () => {
    const fronts = await searchFronts(app, 'bone', 'alphabetical');

    expect(fronts).toEqual(['cuboid bone', 'Éthmoid bone', 'Frontal bone', 'Zygomatic bone']);
  });
});
