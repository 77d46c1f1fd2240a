import { screen } from '@testing-library/react-native';
import { DEBOUNCE_MS } from '../../src/hooks/useDebouncedValue';
import { advanceTimers } from './renderApp';
import { getTextContent } from './screenQueries';
import { enterText, pressControl } from './userEvents';

export function openTab(name) {
  return pressControl(name);
}

/** Goes back to the first screen of the current tab, and then opens the tab `name`. */
export async function returnToTab(name) {
  while (screen.queryByLabelText('Go back')) {
    await pressControl('Go back');
  }
  await openTab(name);
}

/** Presses the chapter's mastery row, on Home or on the dashboard. */
export function openChapter(title) {
  return pressControl(new RegExp(`^${title}, \\d+ of \\d+ mastered`));
}

/** Starts on Home. */
export async function startSession(mode, { chapter = 'Chapter 1', filter = null } = {}) {
  await openChapter(chapter);
  await pressControl(mode, 'radio');
  if (filter) {
    await pressControl(filter, 'radio');
  }
  await pressControl('Start');
}

export async function pressRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await pressControl(name);
  }
}

export async function rateCards(rating, cardCount = 1) {
  for (let index = 0; index < cardCount; index++) {
    await pressControl('Show answer');
    await pressControl(rating);
  }
}

/** Returns the content record of the displayed question. */
function getQuestion(app) {
  const stem = getTextContent(screen.getByTestId('question-stem'));
  return app.chapters.flatMap(({ questions }) => questions).find(item => item.stem === stem);
}

export function chooseAnswer(app, outcome: 'correct' | 'wrong') {
  const { options, correctIndex } = getQuestion(app);
  return pressControl(options.at(outcome === 'correct' ? correctIndex : correctIndex - 1));
}

/** Answers correctly and then wrongly, moving on after each. The last answer opens the results. */
export async function answerQuestions(app, { correctCount = 0, wrongCount = 0 }) {
  for (let index = 0; index < correctCount + wrongCount; index++) {
    await chooseAnswer(app, index < correctCount ? 'correct' : 'wrong');
    await pressControl(/^(Next|See results)$/);
  }
}

/** Starts and ends on Home. */
export async function takeTest(app, chapter, answerCounts) {
  await startSession('Test', { chapter });
  await answerQuestions(app, answerCounts);
  await returnToTab('Home');
}

/** Starts on Home and ends in the editor, with nothing saved. */
export async function fillNewCard({
  chapter = 'Chapter 1',
  front = 'Own front',
  back = 'Own back',
} = {}) {
  await pressControl('My Cards');
  await pressControl('Add card');
  await pressControl('Chapter: Not chosen');
  await pressControl(chapter, 'radio');
  await enterText('Front', front);
  await enterText('Back', back);
}

/** Starts and ends on Home. */
export async function addOwnCard(fields?) {
  await fillNewCard(fields);
  await pressControl('Save');
  await pressControl('Go back');
}

/** Comments on the card of the displayed study toolbar. */
export async function addComment(text) {
  await pressControl('Comment');
  await enterText('Comment', text);
  await pressControl('Save');
}

export async function searchCards(keyword) {
  await returnToTab('Search');
  await enterText('Keyword', keyword);
  await advanceTimers(DEBOUNCE_MS);
}
