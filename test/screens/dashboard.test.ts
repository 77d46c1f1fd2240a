import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { setFlagged } from '../../src/store/thunks/cardActions';
import { masterCards, recordRatings, takeQuiz } from '../support/storeActions';
import {
  advanceTimers,
  renderApp,
  renderAppAfter,
  restartApp,
  setAppState,
} from '../support/renderApp';
import {
  getCardFront,
  getControl,
  getSection,
  getSessionPosition,
  listTexts,
} from '../support/screenQueries';
import { pressControl } from '../support/userEvents';
import {
  answerQuestions,
  openTab,
  rateCards,
  returnToTab,
  startSession,
} from '../support/userFlows';

describe('a streak of 4 through yesterday', () => {
  let app;

  beforeEach(async () => {
    app = await renderAppAfter(async learner => {
      for (let dayIndex = 0; dayIndex < 4; dayIndex++) {
        await recordRatings(learner, ['c-1-1-1'], 'known');
        learner.clock.advanceTime(millisecondsInDay);
      }
    });
    await openTab('Dashboard');
  });

  test('becomes 5 after a rating, with no restart', async () => {
    expect(screen.getByText('4-day streak')).toBeOnTheScreen();

    await openTab('Home');
    await startSession('Learning');
    await rateCards('Knew it');
    await returnToTab('Dashboard');

    expect(screen.getByText('5-day streak')).toBeOnTheScreen();
  });

  test('ends when midnight passes with the dashboard open', async () => {
    app.clock.advanceTime(millisecondsInDay);
    await advanceTimers(5000);

    expect(listTexts(/streak$|^Longest/)).toEqual(['No streak', 'Longest 4']);
  });

  test('has ended as soon as the app returns to the foreground a day later', async () => {
    await setAppState('background');
    app.clock.advanceTime(millisecondsInDay);
    await setAppState('active');

    expect(listTexts(/streak$|^Longest/)).toEqual(['No streak', 'Longest 4']);
  });

  test('has its ratings in the calendar', async () => {
    const calendar = getSection('Study days');
    expect(calendar.getByText('No study')).toBeOnTheScreen();

    await pressControl('Earlier day');

    expect(calendar.getByText('1 rating · 100% known (1 of 1) · No tests')).toBeOnTheScreen();
  });
});

test('Study next moves from new cards to the missed one, to a quiz, and back to that quiz if it is left', async () => {
  const app = await renderApp();
  await openTab('Dashboard');
  await pressControl('Start studying');
  await rateCards('Knew it', 3);
  await rateCards("Didn't know");
  await pressControl('Go back');

  await pressControl('Review 1 missed card');
  expect(getCardFront()).toBe('Front 1-1-4');
  await rateCards('Knew it');
  await pressControl('Done');

  await pressControl('Take a test: Topic 1-1');
  await answerQuestions(app, { correctCount: 1 });
  await pressControl('Go back');

  await pressControl('Finish your test: Topic 1-1');
  expect(getSessionPosition()).toBe('Test, 2 of 4');
});

describe('with progress in two chapters', () => {
  let app;

  beforeEach(async () => {
    app = await renderAppAfter(async learner => {
      await masterCards(learner, ['c-1-1-1', 'c-2-1-1']);
      await recordRatings(learner, ['c-1-1-2'], 'known');
      await learner.dispatch(setFlagged('c-1-2-1', true));
      await learner.dispatch(setFlagged('c-2-1-2', true));
      await takeQuiz(learner, 's-2-1', 1);
      await takeQuiz(learner, 's-1-1', 4);
    });
    await openTab('Dashboard');
  });

  function listCountedItems() {
    return listTexts(/^Front | · Quiz /);
  }

  test.each([
    ['Cards seen: 3', ['Front 1-1-1', 'Front 1-1-2', 'Front 2-1-1']],
    ['Mastered: 2', ['Front 1-1-1', 'Front 2-1-1']],
    ['Flagged: 2', ['Front 1-2-1', 'Front 2-1-2']],
    ['Tests taken: 2', ['100% · Quiz 1-1', '25% · Quiz 2-1']],
  ])('the tile "%s" opens exactly what it counts', async (tileName, expectedItems) => {
    await pressControl(tileName);

    expect(listCountedItems()).toEqual(expectedItems);
  });

  test('an attempt in the history reopens its results', async () => {
    await pressControl('All tests');
    await pressControl('25% · Quiz 2-1');

    expect(listTexts(/^Stem/, getSection('Wrong answers'))).toEqual([
      'Stem 2-1-2',
      'Stem 2-1-3',
      'Stem 2-1-4',
    ]);
  });

  test('"Review" opens the results of the selected score', async () => {
    await pressControl('Earlier score');
    await pressControl('Review');

    expect(screen.getByLabelText('Score: 1 of 4')).toBeOnTheScreen();
  });

  test('the full ranking says what an unranked chapter lacks', async () => {
    await pressControl('Full ranking');

    expect(listTexts(/Chapter \d$/)).toEqual(['1. Chapter 1', '2. Chapter 2', 'Chapter 3']);
    expect(getControl('Chapter 3')).toHaveTextContent(/See 10 more cards or take a test/);
  });

  test('"Lowest first" sorts the mastery bars', async () => {
    await pressControl('Lowest first');

    expect(listTexts(/^Chapter \d/, getSection('Mastery by chapter'))).toEqual([
      'Chapter 3',
      'Chapter 1',
      'Chapter 2',
    ]);
  });

  test('the chapter picker refuses an empty selection', async () => {
    await pressControl('All 3 chapters');

    await pressControl('Clear all');

    expect(getControl('Choose a chapter')).toBeDisabled();
  });

  describe('leaving Chapter 2 out in the chapter picker', () => {
    beforeEach(async () => {
      await pressControl('All 3 chapters');
      await pressControl('Chapter 2', 'checkbox');
      await pressControl('Show 2 chapters');
    });

    test('narrows the ring, the charts, the ranking and Study next', () => {
      expect(screen.getByLabelText('8% mastered: 1 of 12 cards')).toBeOnTheScreen();
      expect(screen.getByText('+1 in 7 days')).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Line chart of 1 test score /)).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Line chart of mastered cards: .* 1 today/)).toBeOnTheScreen();
      expect(screen.getByText('Ranking needs two chapters')).toBeOnTheScreen();
      expect(listTexts(/Chapter 2/)).toEqual([]);
    });

    test('narrows each tile and what it opens', async () => {
      for (const [tileName, expectedItems] of [
        ['Cards seen: 2', ['Front 1-1-1', 'Front 1-1-2']],
        ['Mastered: 1', ['Front 1-1-1']],
        ['Flagged: 1', ['Front 1-2-1']],
        ['Tests taken: 1', ['100% · Quiz 1-1']],
      ]) {
        await pressControl(tileName);
        expect(listCountedItems()).toEqual(expectedItems);
        await pressControl('Go back');
      }
    });

    test('is saved', async () => {
      await restartApp(app);
      await openTab('Dashboard');

      expect(getControl('2 of 3 chapters')).toBeOnTheScreen();
      expect(getControl('Cards seen: 2')).toBeOnTheScreen();
    });
  });

  test('picking only an unstudied chapter keeps the streak and study days', async () => {
    await pressControl('All 3 chapters');
    await pressControl('Clear all');
    await pressControl('Chapter 3', 'checkbox');
    await pressControl('Show 1 chapter');

    expect(getControl('Cards seen: 0')).toBeOnTheScreen();
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    expect(screen.getByText('7 ratings · 100% known (7 of 7) · 2 tests')).toBeOnTheScreen();
  });
});
