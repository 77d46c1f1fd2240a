import { createCardSession, isSessionComplete, removeCard, retainCards } from './session';

const CARD_IDS = ['a', 'b', 'c', 'd', 'e'];
const OPTIONS = { mode: 'learning', chapterId: 1, filter: 'all', isFixedSet: false };

function createSessionAt(position) {
  const cursor = { position, knownCount: 1, unknownCount: 1 };
  return { ...createCardSession(OPTIONS, CARD_IDS, 1), cursor };
}

test.each([
  ['the same card if earlier ones are gone', ['c', 'd', 'e'], 'c'],
  ['the next remaining card if its own is gone', ['a', 'b', 'e'], 'e'],
  ['the last card if its own and all later ones are gone', ['a', 'b'], 'b'],
])('a session resumes on %s', (_description, availableIds, expectedCardId) => {
  const { cardIds, cursor } = retainCards(createSessionAt(2), availableIds);

  expect(cardIds).toEqual(availableIds);
  expect(cardIds[cursor.position]).toBe(expectedCardId);
});

test('added or reordered cards do not change a session', () => {
  const session = createSessionAt(2);

  expect(retainCards(session, ['added', ...CARD_IDS.toReversed()])).toEqual(session);
});

test('a session with no remaining card cannot resume', () => {
  expect(retainCards(createSessionAt(2), ['added'])).toBeNull();
});

test.each(['b', 'unrelated'])('deleting card %j leaves a complete session complete', cardId => {
  const session = removeCard(createSessionAt(CARD_IDS.length), cardId);

  expect(isSessionComplete(session)).toBe(true);
});

test('the order of a random session is a permutation determined by its seed', () => {
  const getOrder = seed =>
    createCardSession({ ...OPTIONS, mode: 'random' }, CARD_IDS, seed).cardIds;

  expect(getOrder(1)).toEqual(getOrder(1));
  expect(getOrder(1)).not.toEqual(getOrder(2));
  expect(getOrder(1).toSorted()).toEqual(CARD_IDS);
});
