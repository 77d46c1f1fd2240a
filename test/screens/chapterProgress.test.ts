import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { masterCards, recordRatings } from '../support/storeActions';
import { renderAppAfter } from '../support/renderApp';
import { getCardFront, getControl } from '../support/screenQueries';
import { pressControl } from '../support/userEvents';
import { answerQuestions, openChapter, openTab, rateCards } from '../support/userFlows';

let app;

beforeEach(async () => {
  app = await renderAppAfter(async learner => {
    await masterCards(learner, ['c-1-1-1']);
    await recordRatings(learner, ['c-1-2-1'], 'unknown');
    learner.clock.advanceTime(millisecondsInDay);
    await masterCards(learner, ['c-1-1-2']);
    await recordRatings(learner, ['c-1-1-3'], 'unknown');
    await recordRatings(learner, ['c-1-1-4', 'c-1-2-2'], 'known');
    await recordRatings(learner, ['c-1-1-4'], 'known');
    learner.clock.advanceTime(13 * millisecondsInDay);
  });
  await openTab('Dashboard');
  await openChapter('Chapter 1');
});

/** Presses Next until the session ends. Returns the fronts that were displayed. */
async function browseSession() {
  const fronts = [];
  while (!screen.queryByText('Session complete')) {
    fronts.push(getCardFront());
    await pressControl('Next');
  }
  return fronts;
}

test.each([
  ['Missed', ['Front 1-2-1', 'Front 1-1-3']],
  ['Almost mastered', ['Front 1-1-4']],
  ['Still learning', ['Front 1-2-2']],
  ['Due a refresh', ['Front 1-1-1']],
  ['New', ['Front 1-2-3', 'Front 1-2-4']],
])('"%s" opens exactly the cards that it counts', async (groupName, expectedFronts) => {
  expect(getControl(groupName)).toHaveTextContent(new RegExp(`\\D${expectedFronts.length}$`));

  await pressControl(groupName);

  expect(await browseSession()).toEqual(expectedFronts);
});

test('the figures are fresh after studying a group', async () => {
  expect(screen.getByLabelText('Mastered: 2 of 8')).toBeOnTheScreen();

  await pressControl('Almost mastered');
  await rateCards('Knew it');
  await pressControl('Done');

  expect(screen.getByLabelText('Mastered: 3 of 8')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Almost mastered' })).toBeNull();
});

test('a topic leads to its cards', async () => {
  await pressControl('Topic 1-2');
  await pressControl('Study the cards');

  expect(await browseSession()).toEqual([
    'Front 1-2-1',
    'Front 1-2-2',
    'Front 1-2-3',
    'Front 1-2-4',
  ]);
});

test('a topic leads to its quiz, whose score replaces "No test yet"', async () => {
  expect(getControl('Topic 1-2')).toHaveTextContent(/No test yet/);

  await pressControl('Topic 1-2');
  await pressControl('Take the quiz');
  await answerQuestions(app, { correctCount: 3, wrongCount: 1 });
  await pressControl('Done');

  expect(getControl('Topic 1-2')).toHaveTextContent(/Latest test 75% · best 75%/);
  expect(getControl('1 of 2 quizzes taken')).toBeOnTheScreen();
});
