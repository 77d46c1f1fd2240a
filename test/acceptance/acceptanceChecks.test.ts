import { screen, within } from '@testing-library/react-native';
import { allChapters } from '../../content/allChapters';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import {
  getCardFront,
  getControl,
  getSection,
  getSessionPosition,
  listTexts,
} from '../support/screenQueries';
import { enterText, pressControl } from '../support/userEvents';
import {
  addComment,
  addOwnCard,
  answerQuestions,
  fillNewCard,
  openChapter,
  openTab,
  pressRepeatedly,
  rateCards,
  returnToTab,
  searchCards,
  startSession,
  takeTest,
} from '../support/userFlows';
import { launchApp } from '../support/headlessApp';

const [cell, nervousSystem, blood] = [2, 9, 12].map(id =>
  allChapters.find(({ chapter }) => chapter.id === id),
);
const [firstCard] = blood.cards;
const inBlood = { chapter: blood.chapter.title };

let importedBytes;

beforeAll(async () => {
  importedBytes = (await launchApp()).driver.exportDatabase();
});

function renderImportedApp() {
  return renderApp({ chapters: allChapters, databaseBytes: importedBytes });
}

/** Returns the fronts of the displayed card and the following ones, pressing Next after each. */
async function browseCards(cardCount) {
  const fronts = [];
  while (fronts.length < cardCount) {
    fronts.push(getCardFront());
    await pressControl('Next');
  }
  return fronts;
}

test('1. Fresh install', async () => {
  await renderApp({ chapters: allChapters });

  const cardCounts = listTexts(/^0 of \d+ mastered$/).map(text => Number(text.split(' ')[2]));
  expect(getSection('Chapters').getAllByRole('button')).toHaveLength(22);
  expect(cardCounts.reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(2700);
  expect(screen.queryByText('Resume')).toBeNull();
  expect(getControl('Start studying')).toBeOnTheScreen();
});

test('2. Resume', async () => {
  const app = await renderImportedApp();
  await startSession('Random', { chapter: nervousSystem.chapter.title });
  const shuffledFronts = await browseCards(19);
  await pressRepeatedly('Previous', 3);

  await restartApp(app);
  await pressControl('Resume');

  expect(getSessionPosition()).toBe(`Random, 17 of ${nervousSystem.cards.length}`);
  expect(await browseCards(3)).toEqual(shuffledFronts.slice(16));
  expect(shuffledFronts).not.toEqual(nervousSystem.cards.slice(0, 19).map(card => card.front));
});

test('3. Search', async () => {
  const matchingCards = allChapters
    .flatMap(({ cards }) => cards)
    .filter(({ front, back }) => /myelin/i.test(`${front} ${back}`));
  await renderImportedApp();

  await searchCards('myelin');

  expect(screen.getByText(`${matchingCards.length} results`)).toBeOnTheScreen();
  screen.getAllByTestId('card-list-item').forEach((result, index) => {
    expect(within(result).getByText(matchingCards[index].front)).toBeOnTheScreen();
    expect(within(result).getAllByTestId('search-match')[0]).toHaveTextContent(/^myelin$/i);
  });
});

test('4. Flag from test', async () => {
  const questions = blood.questions.filter(({ quizSetId }) => quizSetId === blood.quizSets[0].id);
  const wrongCardIds = questions.slice(-3).map(question => question.cardId);
  const wrongCards = blood.cards.filter(card => wrongCardIds.includes(card.id));
  const app = await renderImportedApp();
  await startSession('Test', inBlood);
  await answerQuestions(app, { correctCount: questions.length - 3, wrongCount: 3 });

  await pressControl('Flag all wrong');

  await returnToTab('Home');
  await startSession('Learning', { ...inBlood, filter: 'Flagged' });
  expect(getSessionPosition()).toBe('Learning, 1 of 3');
  expect(await browseCards(3)).toEqual(wrongCards.map(card => card.front));
});

test('5. Own cards', async () => {
  await renderImportedApp();
  await fillNewCard({ ...inBlood, front: 'Zzyzx mnemonic', back: '' });

  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent("The back can't be empty");

  await enterText('Back', 'My answer');
  await pressControl('Save');
  expect(screen.getByRole('heading', { name: 'My Cards' })).toBeOnTheScreen();
  expect(getControl('Zzyzx mnemonic')).toBeOnTheScreen();

  await searchCards('zzyzx');
  expect(getControl('Zzyzx mnemonic')).toBeOnTheScreen();
});

test('6. Edit and restore', async () => {
  await renderImportedApp();
  await startSession('Learning', inBlood);
  await pressControl('Show answer');

  await pressControl('Edit');
  await enterText('Back', 'My own wording');
  await pressControl('Save');
  expect(screen.getByTestId('card-back')).toHaveTextContent('My own wording');

  await pressControl('Edit');
  await pressControl('Restore original');
  await pressControl('Restore');
  await pressControl('Go back');
  expect(screen.getByTestId('card-back')).toHaveTextContent(firstCard.back);
});

test('7. Comments', async () => {
  await renderImportedApp();
  await startSession('Learning', inBlood);

  await addComment('Asked in the mock exam');
  await returnToTab('Home');
  await startSession('Handout', inBlood);

  expect(within(getControl(firstCard.front)).getByText('Asked in the mock exam')).toBeOnTheScreen();
});

test('8. Mastery', async () => {
  const cardCount = blood.cards.length;
  await renderImportedApp();
  await openChapter(blood.chapter.title);
  expect(screen.getByText(`0% · 0 of ${cardCount} mastered`)).toBeOnTheScreen();
  await pressControl('Start');

  for (let ratingCount = 0; ratingCount < 3; ratingCount++) {
    await rateCards('Knew it');
    await pressControl('Previous');
  }

  await pressControl('Edit');
  expect(screen.getByText(/Mastered · Known 3 times$/)).toBeOnTheScreen();
  await pressRepeatedly('Go back', 2);
  expect(screen.getByText(`1% · 1 of ${cardCount} mastered`)).toBeOnTheScreen();
});

test('9. Dashboard ranking', async () => {
  const app = await renderImportedApp();
  await openTab('Dashboard');
  expect(screen.getByText('Study some cards to see statistics')).toBeOnTheScreen();
  await openTab('Home');

  await takeTest(app, cell.chapter.title, { correctCount: 9, wrongCount: 1 });
  await takeTest(app, blood.chapter.title, { correctCount: 4, wrongCount: 6 });

  await openTab('Dashboard');
  expect(getSection('Strongest chapters').getByLabelText(/, score /)).toHaveAccessibleName(
    `${cell.chapter.title}, score 45, Mastery 0% (0 of ${cell.cards.length}) · Tests 90% (1 taken)`,
  );
  expect(getSection('Weakest chapters').getByLabelText(/, score /)).toHaveAccessibleName(
    `${blood.chapter.title}, score 20, Mastery 0% (0 of ${blood.cards.length}) · Tests 40% (1 taken)`,
  );
});

test('10. Speech', async () => {
  const { speaker } = await renderImportedApp();
  await startSession('Learning', inBlood);

  await pressControl('Speak');

  await advanceTimers(speaker.utteranceDurationMs + 999);
  expect(speaker.utterances).toEqual([firstCard.front]);
  await advanceTimers(1);
  expect(speaker.utterances).toEqual([firstCard.front, firstCard.back]);
});

test('11. Share', async () => {
  const { sharer } = await renderImportedApp();
  await startSession('Learning', inBlood);
  await addComment('Asked in the mock exam');

  await pressControl('Share');

  expect(sharer.payloads.map(payload => payload.text)).toEqual([
    `${firstCard.front} — ${firstCard.back} (${blood.chapter.title})\n\nAsked in the mock exam`,
  ]);
});

test('12. Reset progress', async () => {
  await renderImportedApp();
  await addOwnCard({ ...inBlood, front: 'Zzyzx mnemonic' });
  await startSession('Learning', inBlood);
  await addComment('Asked in the mock exam');
  await rateCards('Knew it');
  await returnToTab('Dashboard');
  expect(getControl('Cards seen: 1')).toBeOnTheScreen();

  await openTab('Settings');
  await pressControl('Reset progress');
  await pressControl('Reset');

  await pressControl('My Cards');
  expect(getControl('Zzyzx mnemonic')).toBeOnTheScreen();
  await openTab('Dashboard');
  expect(screen.getByText('Study some cards to see statistics')).toBeOnTheScreen();
  await openTab('Home');
  expect(screen.queryByText('Resume')).toBeNull();
  await startSession('Handout', inBlood);
  expect(screen.getByText('Asked in the mock exam')).toBeOnTheScreen();
});
