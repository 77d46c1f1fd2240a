import { fireEvent, screen } from '@testing-library/react-native';
import { DEBOUNCE_MS } from '../../src/hooks/useDebouncedValue';
import { FlatList } from 'react-native';
import { createSyntheticChapter } from '../support/syntheticChapter';
import { advanceTimers, renderApp } from '../support/renderApp';
import { getControl, getTextContent, listTexts } from '../support/screenQueries';
import { enterText, pressControl } from '../support/userEvents';
import { addOwnCard, openTab, searchCards } from '../support/userFlows';

test('only the text that stayed for 300 ms is searched', async () => {
  const { repository } = await renderApp();
  const searchSpy = jest.spyOn(repository, 'searchCardIds');
  await openTab('Search');

  await enterText('Keyword', 'fro');
  await advanceTimers(DEBOUNCE_MS - 1);
  await enterText('Keyword', 'front');
  await advanceTimers(DEBOUNCE_MS - 1);
  expect(searchSpy).not.toHaveBeenCalled();
  await advanceTimers(1);

  expect(searchSpy).toHaveBeenCalledTimes(1);
  expect(screen.getByText('16 results')).toBeOnTheScreen();
});

test('a search needs two characters', async () => {
  await renderApp();

  await searchCards(' f ');
  expect(screen.getByText(/^Type at least 2 characters/)).toBeOnTheScreen();

  await searchCards('fr');
  expect(screen.getByText('16 results')).toBeOnTheScreen();
});

test('a result shows its chapter and highlights a match at the end of a long back', async () => {
  await renderApp();
  await addOwnCard({ chapter: 'Chapter 2', back: `${'Filler text. '.repeat(100)}Ménière` });

  await searchCards('meniere');

  expect(getControl('Own front')).toHaveTextContent(/^Chapter 2/);
  expect(screen.getAllByTestId('search-match').map(getTextContent)).toEqual(['Ménière']);
});

test('results are sorted by topic, or alphabetically', async () => {
  await renderApp();
  await addOwnCard({ chapter: 'Chapter 2', front: 'abducens nerve' });
  await addOwnCard({ chapter: 'Chapter 1', front: 'Vagus nerve' });

  await searchCards('nerve');
  expect(listTexts(/. nerve$/)).toEqual(['Vagus nerve', 'abducens nerve']);

  await pressControl('A to Z', 'radio');
  expect(listTexts(/. nerve$/)).toEqual(['abducens nerve', 'Vagus nerve']);
});

test('a word that an edit removed no longer finds the card', async () => {
  const chapter = createSyntheticChapter(1, [4]);
  chapter.cards[0].back = 'The stapes';
  await renderApp({ chapters: [chapter] });
  await searchCards('stapes');

  await pressControl('Front 1-1-1');
  await enterText('Back', 'The stirrup');
  await pressControl('Save');

  expect(screen.getByText('No cards found')).toBeOnTheScreen();
  await searchCards('stirrup');
  expect(getControl('Front 1-1-1')).toBeOnTheScreen();
});

test('a late answer to an earlier query is dropped', async () => {
  const { repository } = await renderApp();
  const { searchCardIds } = repository;
  jest.spyOn(repository, 'searchCardIds').mockImplementationOnce(async (terms, sort) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    return searchCardIds(terms, sort);
  });

  await searchCards('front');
  await searchCards('frontal');
  await advanceTimers(1000);

  expect(screen.getByText('No cards found')).toBeOnTheScreen();
});

test('results page in at the end of the list until all are loaded', async () => {
  const chapter = createSyntheticChapter(1, [120]);
  // With no layout under Jest, the list mounts only its first rows, so its data is read instead.
  const listLoadedIds = () => screen.UNSAFE_getByType(FlatList).props.data.map(card => card.id);
  await renderApp({ chapters: [chapter] });

  await searchCards('front');
  expect(listLoadedIds()).toHaveLength(50);
  for (let index = 0; index < 3; index++) {
    fireEvent(screen.getByText('120 results'), 'endReached');
    await advanceTimers(0);
  }

  expect(listLoadedIds()).toEqual(chapter.cards.map(card => card.id));
});
