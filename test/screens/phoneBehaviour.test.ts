import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, ScrollView } from 'react-native';
import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userEvents';
import { chooseAnswer, fillNewCard, openTab, startSession } from '../support/userFlows';

let app;

beforeEach(async () => {
  app = await renderApp();
});

function showKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  return act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

test('the keyboard hides the tab bar', async () => {
  await openTab('Search');

  await showKeyboard();

  expect(screen.queryByLabelText('Dashboard')).not.toBeOnTheScreen();
});

test("the keyboard scrolls the editor's focused field to the top", async () => {
  await fillNewCard();
  fireEvent(screen.getByText('Comment'), 'layout', { nativeEvent: { layout: { y: 408 } } });
  fireEvent(screen.getByLabelText('Comment'), 'focus');

  await showKeyboard();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400, animated: true });
});

test("Android's back button closes a dialog and stays on its screen", async () => {
  await openTab('Settings');
  await pressControl('Reset progress');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Reset your progress?')).not.toBeOnTheScreen();
  expect(screen.getByText('Reset progress')).toBeOnTheScreen();
});

test('a screen reader announces the revealed answer', async () => {
  await startSession('Learning');

  await pressControl('Show answer');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Back 1-1-1');
});

test("a screen reader announces a test answer's verdict", async () => {
  await startSession('Test');

  await chooseAnswer(app, 'wrong');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Wrong\./),
  );
});
