import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp, restartApp, setAppState } from '../support/renderApp';
import { getControl, listTexts } from '../support/screenQueries';
import { pressControl } from '../support/userEvents';
import { openTab, pressRepeatedly, returnToTab, startSession } from '../support/userFlows';

const SPEECH_PAUSE_MS = 1000;
const SLIDE_MS = 8000;

let app;

beforeEach(async () => {
  app = await renderApp();
});

function listDisplayedSides() {
  return listTexts(/^(Front|Back) /);
}

describe('Speak', () => {
  beforeEach(() => startSession('Learning'));

  test('reveals the back as it reads it', async () => {
    await pressControl('Speak');

    await advanceTimers(app.speaker.utteranceDurationMs);
    expect(listDisplayedSides()).toEqual(['Front 1-1-1']);
    await advanceTimers(SPEECH_PAUSE_MS);
    expect(listDisplayedSides()).toEqual(['Front 1-1-1', 'Back 1-1-1']);
  });

  test('never reads the old back if Next is pressed during the pause', async () => {
    await pressControl('Speak');
    await advanceTimers(app.speaker.utteranceDurationMs + SPEECH_PAUSE_MS / 2);

    await pressControl('Next');
    await advanceTimers(2 * SPEECH_PAUSE_MS);

    expect(app.speaker.utterances).toEqual(['Front 1-1-1']);
    expect(listDisplayedSides()).toEqual(['Front 1-1-2']);
  });

  test.each([
    ['"Stop speaking"', () => pressControl('Stop speaking')],
    ['Next', () => pressControl('Next')],
    ['opening the editor', () => pressControl('Edit')],
    ['leaving the session', () => pressControl('Go back')],
    ['leaving the app', () => setAppState('background')],
  ])('stops on %s', async (_name, interruptSpeech) => {
    await pressControl('Speak');

    await interruptSpeech();

    expect(app.speaker.isSpeaking).toBe(false);
    await advanceTimers(app.speaker.utteranceDurationMs + SPEECH_PAUSE_MS);
    expect(app.speaker.utterances).toEqual(['Front 1-1-1']);
  });

  test('gives a notice if there is no speech engine', async () => {
    app.speaker.voiceStatus = 'noEngine';

    await pressControl('Speak');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No speech engine/);
    expect(getControl('Speak')).toBeEnabled();
  });

  describe('with a missing voice', () => {
    beforeEach(async () => {
      app.speaker.voiceStatus = 'voiceMissing';
      await pressControl('Speak');
    });

    test('gives a notice and still reads the card', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/^No English \(UK\) voice is installed/);
      expect(app.speaker.utterances).toEqual(['Front 1-1-1']);
    });

    test('does not repeat the notice, even after a restart', async () => {
      const { speaker } = await restartApp(app);
      speaker.voiceStatus = 'voiceMissing';
      await pressControl('Resume');

      await pressControl('Speak');

      expect(speaker.isSpeaking).toBe(true);
      expect(screen.queryByRole('alert')).toBeNull();
    });

    test('gives the notice again for another language', async () => {
      await returnToTab('Settings');
      await pressControl('Voice language');
      await pressControl('French', 'radio');
      await openTab('Home');
      await pressControl('Resume');

      await pressControl('Speak');

      expect(screen.getByRole('alert')).toHaveTextContent(/^No French voice is installed/);
    });
  });
});

describe('a slideshow', () => {
  beforeEach(() => startSession('Slideshow'));

  test('turns the card after 4 s and moves on after 8 s', async () => {
    await advanceTimers(SLIDE_MS / 2 - 1);
    expect(listDisplayedSides()).toEqual(['Front 1-1-1']);
    await advanceTimers(1);
    expect(listDisplayedSides()).toEqual(['Front 1-1-1', 'Back 1-1-1']);
    await advanceTimers(SLIDE_MS / 2 - 1);
    expect(listDisplayedSides()).toEqual(['Front 1-1-1', 'Back 1-1-1']);
    await advanceTimers(1);
    expect(listDisplayedSides()).toEqual(['Front 1-1-2']);
  });

  test('counts a card as seen only once its answer is shown', async () => {
    await advanceTimers(SLIDE_MS);

    await returnToTab('Dashboard');

    expect(getControl('Cards seen: 1')).toBeOnTheScreen();
  });

  test('stays on its card from Pause until Play', async () => {
    await pressControl('Pause');
    await advanceTimers(SLIDE_MS);
    expect(listDisplayedSides()).toEqual(['Front 1-1-1']);

    await pressControl('Play');
    await advanceTimers(SLIDE_MS);
    expect(listDisplayedSides()).toEqual(['Front 1-1-2']);
  });

  test('pauses in the background and stays paused on return', async () => {
    await setAppState('background');
    await advanceTimers(SLIDE_MS);
    await setAppState('active');
    await advanceTimers(SLIDE_MS);

    expect(listDisplayedSides()).toEqual(['Front 1-1-1']);
    expect(getControl('Play')).toBeOnTheScreen();
  });

  test('resumes paused after a restart', async () => {
    await restartApp(app);

    await pressControl('Resume');
    await advanceTimers(SLIDE_MS);

    expect(listDisplayedSides()).toEqual(['Front 1-1-1']);
    expect(getControl('Play')).toBeOnTheScreen();
  });

  test('pauses while a comment is written', async () => {
    await pressControl('Comment');
    await advanceTimers(SLIDE_MS);

    expect(listDisplayedSides()).toEqual(['Front 1-1-1']);
  });

  test.each([
    ['it is paused', () => pressControl('Pause')],
    ['the user leaves it', () => pressControl('Go back')],
    ['the app is in the background', () => setAppState('background')],
    ['it ends', () => pressRepeatedly('Next', 8)],
  ])('keeps the screen awake until %s', async (_name, stopSlideshow) => {
    expect(app.device.isKeptAwake).toBe(true);

    await stopSlideshow();

    expect(app.device.isKeptAwake).toBe(false);
  });

  test('is silent until "Read aloud" is checked', async () => {
    await advanceTimers(SLIDE_MS);

    await pressControl('Read aloud', 'checkbox');
    await advanceTimers(SLIDE_MS);

    expect(app.speaker.utterances).toEqual(['Front 1-1-2', 'Back 1-1-2', 'Front 1-1-3']);
  });

  test('goes on after one notice if there is no speech engine', async () => {
    app.speaker.voiceStatus = 'noEngine';

    await pressControl('Read aloud', 'checkbox');
    expect(screen.getByRole('alert')).toHaveTextContent(/^No speech engine/);
    await advanceTimers(SLIDE_MS);

    expect(listDisplayedSides()).toEqual(['Front 1-1-2']);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('a slideshow at 3 s with 12 s of speech moves on when the speech ends', async () => {
  app.speaker.utteranceDurationMs = (12_000 - SPEECH_PAUSE_MS) / 2;
  await openTab('Settings');
  await pressRepeatedly('Decrease slideshow interval', 5);
  await openTab('Home');
  await startSession('Slideshow');
  await pressControl('Read aloud', 'checkbox');

  await advanceTimers(11_999);
  expect(listDisplayedSides()).toEqual(['Front 1-1-1', 'Back 1-1-1']);
  await advanceTimers(100);
  expect(listDisplayedSides()).toEqual(['Front 1-1-2']);
});
