import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../support/renderApp';
import { getControl, listTexts } from '../support/screenQueries';
import { pressControl } from '../support/userEvents';
import {
  openTab,
  pressRepeatedly,
  rateCards,
  returnToTab,
  startSession,
} from '../support/userFlows';

let app;

beforeEach(async () => {
  app = await renderApp();
  await openTab('Settings');
});

test.each([
  ['Decrease speech rate', '0.5× speed', 2],
  ['Increase speech rate', '2× speed', 4],
  ['Decrease slideshow interval', '3 seconds', 5],
  ['Increase slideshow interval', '30 seconds', 22],
])('"%s" stops at %s', async (buttonName, expectedValue, pressCount) => {
  await pressRepeatedly(buttonName, pressCount);

  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
  expect(getControl(buttonName)).toBeDisabled();
});

describe('changed settings', () => {
  beforeEach(async () => {
    await pressControl('Increase speech rate');
    await pressControl('Voice language');
    await pressControl('German', 'radio');
    await pressControl('Decrease slideshow interval');
  });

  test('survive a restart', async () => {
    await restartApp(app);
    await openTab('Settings');

    expect(listTexts(/speed$|German|seconds$/)).toEqual(['1.25× speed', 'German', '7 seconds']);
  });

  test('set the voice that reads a card', async () => {
    await openTab('Home');
    await startSession('Learning');

    await pressControl('Speak');

    expect(app.speaker.voiceOptions).toEqual({ language: 'de-DE', rate: 1.25 });
  });
});

test('the reset confirmation says what is kept', async () => {
  await pressControl('Reset progress');

  expect(
    screen.getByText(/own cards, comments, edits, images, flags, favourites and settings are kept/),
  ).toBeOnTheScreen();
});

test('cancelling the reset keeps the progress', async () => {
  await openTab('Home');
  await startSession('Learning');
  await rateCards('Knew it');
  await returnToTab('Settings');

  await pressControl('Reset progress');
  await pressControl('Cancel');

  await openTab('Dashboard');
  expect(getControl('Cards seen: 1')).toBeOnTheScreen();
});

test('the disclaimer and the privacy statement are displayed', () => {
  const aboutSection = screen.getByLabelText('About Osteon');

  expect(aboutSection).toHaveTextContent(/AI model.*may contain inaccuracies.*not medical advice/);
  expect(aboutSection).toHaveTextContent(/not tied to any certification or testing body/);
  expect(aboutSection).toHaveTextContent(/collects nothing and sends nothing/);
});
