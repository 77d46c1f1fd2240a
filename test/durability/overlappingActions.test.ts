import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { getControl, getSessionPosition, listTexts } from '../support/screenQueries';
import { enterText, pressControl, scrollHandout, tapElement } from '../support/userEvents';
import {
  addOwnCard,
  answerQuestions,
  fillNewCard,
  openChapter,
  pressRepeatedly,
  returnToTab,
  startSession,
} from '../support/userFlows';
import { delayWrites, WRITE_DELAY_MS } from '../support/writeFaults';

let app;

beforeEach(async () => {
  app = await renderApp();
});

function waitForWrites() {
  return advanceTimers(4 * WRITE_DELAY_MS);
}

/** Presses each button while the write of the first is still pending. */
async function pressOverlapping(...buttonNames) {
  delayWrites(app);
  for (const name of buttonNames) {
    await pressControl(name);
  }
  await waitForWrites();
}

describe('in Learning', () => {
  beforeEach(() => startSession('Learning', { chapter: 'Chapter 2' }));

  test('only the first of two different ratings counts', async () => {
    await pressControl('Show answer');

    await pressOverlapping('Knew it', "Didn't know");

    expect(getSessionPosition()).toBe('Learning, 2 of 4');
    await returnToTab('Dashboard');
    expect(screen.getByText(/^1 rating · 100% known/)).toBeOnTheScreen();
  });

  test('Flag, Favourite and Next all apply to the card that was displayed', async () => {
    await pressOverlapping('Flag', 'Next', 'Favourite');
    expect(screen.queryAllByLabelText(/^Remove /)).toHaveLength(0);

    await restartApp(app);
    await pressControl('Resume');
    await pressControl('Previous');

    expect(getControl('Remove flag')).toBeOnTheScreen();
    expect(getControl('Remove favourite')).toBeOnTheScreen();
  });

  test('a comment opened while Next is saving belongs to the earlier card', async () => {
    await pressOverlapping('Next', 'Comment');
    await enterText('Comment', 'About the first card');
    await pressControl('Save');
    await waitForWrites();

    await restartApp(app);
    await startSession('Handout', { chapter: 'Chapter 2' });

    expect(getControl('Front 2-1-1')).toHaveTextContent(/About the first card/);
  });

  test('Previous does not reopen a session that Next is completing', async () => {
    await pressRepeatedly('Next', 3);

    await pressOverlapping('Next', 'Previous');

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });

  test('a rating is kept if the user leaves while it is saving', async () => {
    await pressControl('Show answer');

    await pressOverlapping('Knew it', 'Go back');

    expect(screen.getByLabelText('Seen: 1')).toBeOnTheScreen();
  });

  test('the old back is not spoken if the pause ends while Next is saving', async () => {
    await pressControl('Speak');
    await advanceTimers(app.speaker.utteranceDurationMs + 900);

    await pressOverlapping('Next');

    expect(app.speaker.utterances).toEqual(['Front 2-1-1']);
  });

  test('the comment sheet accepts no text that its pending save would drop', async () => {
    await pressControl('Comment');
    await enterText('Comment', 'My comment');
    delayWrites(app);

    await pressControl('Save');

    expect(screen.getByDisplayValue('My comment')).toBeDisabled();
  });
});

describe('in Handout', () => {
  beforeEach(async () => {
    await startSession('Handout');
    await advanceTimers(1000);
    delayWrites(app);
  });

  test('scrolling back and forth saves the last top card', async () => {
    await scrollHandout(2);
    await scrollHandout(1);
    await scrollHandout(2);
    await waitForWrites();

    await restartApp(app);

    expect(getControl('Resume')).toHaveTextContent(/card 3 of 8/);
  });

  test('scrolling does not reopen a session that Finish is completing', async () => {
    await pressControl('Finish');
    await scrollHandout(2);
    await waitForWrites();

    expect(screen.getByText('Session complete')).toBeOnTheScreen();
  });
});

describe('a slideshow keeps playing', () => {
  beforeEach(() => startSession('Slideshow'));

  test('after a double tap on its card', async () => {
    delayWrites(app);

    await tapElement(screen.getByText('Front 1-1-1'));
    await tapElement(screen.getByText('Front 1-1-1'));
    await waitForWrites();

    expect(screen.getByText('Back 1-1-1')).toBeOnTheScreen();
    expect(getControl('Pause')).toBeOnTheScreen();
  });

  test('and advances once if the interval ends while Next is saving', async () => {
    await advanceTimers(7900);

    await pressOverlapping('Next');

    expect(getSessionPosition()).toBe('Slideshow, 2 of 8');
    expect(getControl('Pause')).toBeOnTheScreen();
  });
});

describe('in a test', () => {
  beforeEach(() => startSession('Test'));

  test('only the first of two different answers counts', async () => {
    await pressOverlapping('Second', 'First');

    expect(screen.getByLabelText('Your answer, wrong: Second')).toBeOnTheScreen();
    await restartApp(app);
    expect(getControl('Resume')).toHaveTextContent(/question 2 of 4/);
  });

  test('Start over does not discard an attempt that Continue is opening', async () => {
    await answerQuestions(app, { correctCount: 1 });
    await pressControl('Go back');

    await pressOverlapping('Continue', 'Start over');

    expect(getSessionPosition()).toBe('Test, 2 of 4');
  });
});

describe('in the editor', () => {
  test('Save does not bring back a card that is being deleted', async () => {
    await addOwnCard();
    await pressControl('My Cards');
    await pressControl('Own front');
    await pressControl('Delete');

    await pressOverlapping('Delete card', 'Save');

    expect(screen.getByText("You haven't added cards yet")).toBeOnTheScreen();
  });

  test('going back during a save leaves one screen, with the card saved', async () => {
    await fillNewCard();

    await pressOverlapping('Save', 'Go back');

    expect(listTexts(/^Own front|^Discard/)).toEqual(['Own front']);
  });

  test('the form accepts no text that its pending save would drop', async () => {
    await fillNewCard();
    delayWrites(app);

    await pressControl('Save');

    expect(screen.getByDisplayValue('Own back')).toBeDisabled();
  });
});

test('leaving the chapter while Start is saving stays on Home, with the session resumable', async () => {
  await openChapter('Chapter 1');

  await pressOverlapping('Start', 'Go back');

  expect(getControl('Resume')).toHaveTextContent(/Learning · card 1 of 8/);
});
