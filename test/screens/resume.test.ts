import { screen } from '@testing-library/react-native';
import { createSyntheticChapter } from '../support/syntheticChapter';
import { recordRatings, saveDraft } from '../support/storeActions';
import { advanceTimers, renderApp, renderAppAfter, restartApp } from '../support/renderApp';
import { getCardFront, getControl, getSessionPosition } from '../support/screenQueries';
import { enterText, pressControl, scrollHandout } from '../support/userEvents';
import {
  addOwnCard,
  openChapter,
  openTab,
  pressRepeatedly,
  rateCards,
  returnToTab,
  searchCards,
  startSession,
} from '../support/userFlows';

async function resumeFromHome() {
  await returnToTab('Home');
  await pressControl('Resume');
}

async function deleteOpenCard() {
  await pressControl('Delete');
  await pressControl('Delete card');
}

describe('after a restart', () => {
  test.each(['Learning', 'Random', 'Slideshow'])('%s resumes on the same card', async mode => {
    const app = await renderApp();
    await startSession(mode);
    await pressRepeatedly('Next', 2);
    const expectedFront = getCardFront();

    await restartApp(app);
    expect(getControl('Resume')).toHaveTextContent(`ResumeChapter 1${mode} · card 3 of 8`);
    await pressControl('Resume');

    expect(getSessionPosition()).toBe(`${mode}, 3 of 8`);
    expect(getCardFront()).toBe(expectedFront);
  });

  test('Handout resumes on its top visible card', async () => {
    const app = await renderApp({ chapters: [createSyntheticChapter(1, [80])] });
    await startSession('Handout');
    await advanceTimers(1000);
    await scrollHandout(49);

    await restartApp(app);
    await pressControl('Resume');
    await advanceTimers(1000);

    expect(getSessionPosition()).toBe('Handout, 50 of 80');
    expect(screen.getByText('Front 1-1-50')).toBeOnTheScreen();
    expect(screen.queryByText('Front 1-1-1')).toBeNull();
  });
});

test('a card added during a Random session does not change its order', async () => {
  await renderApp();
  await startSession('Random');
  await rateCards('Knew it', 2);
  const expectedFront = getCardFront();
  await returnToTab('Home');

  await addOwnCard();
  await pressControl('Resume');

  expect(getSessionPosition()).toBe('Random, 3 of 8');
  expect(getCardFront()).toBe(expectedFront);
});

describe('with three flagged cards', () => {
  async function unflagFromSearch(front) {
    await searchCards(front);
    await pressControl(front);
    await pressControl('Remove flag');
  }

  beforeEach(() =>
    renderAppAfter(async learner => {
      await recordRatings(learner, ['c-1-1-1'], 'known');
      await learner.repository.setFlagged(['c-1-1-1', 'c-1-1-2', 'c-1-1-3'], true);
    }),
  );

  test('unflagging during the session moves nothing', async () => {
    await startSession('Learning', { filter: 'Flagged' });

    await pressControl('Remove flag');

    expect(getSessionPosition()).toBe('Learning, 1 of 3');
    expect(getCardFront()).toBe('Front 1-1-1');
  });

  test.each([
    ['the same card if an earlier one is unflagged', 1, 'Front 1-1-1', 'Front 1-1-2', '1 of 2'],
    ['the next card if the current one is unflagged', 1, 'Front 1-1-2', 'Front 1-1-3', '2 of 2'],
    ['the last card if no later one is flagged', 2, 'Front 1-1-3', 'Front 1-1-2', '2 of 2'],
  ])('Resume opens %s', async (_name, index, unflaggedFront, expectedFront, expectedPosition) => {
    await startSession('Learning', { filter: 'Flagged' });
    await pressRepeatedly('Next', index);
    await unflagFromSearch(unflaggedFront);

    await resumeFromHome();

    expect(getCardFront()).toBe(expectedFront);
    expect(getSessionPosition()).toBe(`Learning, ${expectedPosition}`);
  });

  test('Resume shows the chapter with "Nothing left in this filter" if all are unflagged', async () => {
    await startSession('Learning', { filter: 'Flagged' });
    for (let index = 0; index < 2; index++) {
      await pressControl('Remove flag');
      await pressControl('Next');
    }
    await pressControl('Remove flag');

    await resumeFromHome();

    expect(screen.getByText('Nothing left in this filter')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Chapter 1' })).toBeOnTheScreen();
    expect(getControl('Flagged', 'radio')).toBeChecked();
  });

  test('a set opened from the dashboard keeps an unflagged card', async () => {
    await openTab('Dashboard');
    await pressControl('Flagged: 3');
    await pressControl('Start');
    await pressControl('Remove flag');

    await resumeFromHome();

    expect(getSessionPosition()).toBe('Learning, 1 of 3');
    expect(getCardFront()).toBe('Front 1-1-1');
  });
});

describe('on the second of two own cards', () => {
  beforeEach(async () => {
    await renderAppAfter(async learner => {
      await saveDraft(learner, 'first', { front: 'First own card' });
      await saveDraft(learner, 'second', { front: 'Second own card' });
    });
    await startSession('Learning', { filter: 'Own cards' });
    await pressControl('Next');
  });

  test('deleting it from My Cards resumes on the remaining card', async () => {
    await returnToTab('Home');
    await pressControl('My Cards');
    await pressControl('Second own card');
    await deleteOpenCard();

    await resumeFromHome();

    expect(getSessionPosition()).toBe('Learning, 1 of 1');
    expect(getCardFront()).toBe('First own card');
  });

  test('deleting it from the toolbar shows the front of the remaining card', async () => {
    await pressControl('Show answer');
    await pressControl('Edit');

    await deleteOpenCard();

    expect(getCardFront()).toBe('First own card');
    expect(screen.queryByTestId('card-back')).toBeNull();
  });

  test('deleting both says "Nothing left in this filter", and so does Resume', async () => {
    await pressControl('Edit');
    await deleteOpenCard();
    await pressControl('Edit');
    await deleteOpenCard();
    expect(screen.getByText('Nothing left in this filter')).toBeOnTheScreen();

    await resumeFromHome();

    expect(screen.getByText('Nothing left in this filter')).toBeOnTheScreen();
    expect(getControl('Own cards', 'radio')).toBeChecked();
  });
});

test('"Nothing left in this filter" disappears once the filter has a card again', async () => {
  await renderApp();
  await addOwnCard();
  await startSession('Learning', { filter: 'Own cards' });
  await pressControl('Edit');
  await pressControl('Delete');
  await pressControl('Delete card');
  await resumeFromHome();
  expect(screen.getByText('Nothing left in this filter')).toBeOnTheScreen();

  await pressControl('Add card');
  await enterText('Front', 'Another front');
  await enterText('Back', 'Another back');
  await pressControl('Save');

  expect(screen.queryByText('Nothing left in this filter')).not.toBeOnTheScreen();
});

test('resuming a dashboard set whose only card was deleted says that nothing is left', async () => {
  await renderApp();
  await addOwnCard();
  await openChapter('Chapter 1');
  await pressControl('Your progress');
  await pressControl(/^My cards,/);
  await pressControl('Study the cards');
  await pressControl('Edit');
  await pressControl('Delete');
  await pressControl('Delete card');

  await resumeFromHome();

  expect(screen.getByText('Nothing left in this filter')).toBeOnTheScreen();
});
