import { fireEvent, screen } from '@testing-library/react-native';
import { TAP_GUARD_MS } from '../../src/components/atoms/TapGuard';
import { advanceTimers } from './renderApp';
import { getControl } from './screenQueries';

export const DOUBLE_TAP_INTERVAL_MS = 100;

/** The sizes that FlashList's Jest setup reports. */
const LIST_VIEWPORT = { width: 400, height: 900 };
const LIST_ITEM_HEIGHT = 100;

/** Taps at once. As on a phone, nothing happens if `element` is disabled or gone. */
export async function tapElement(element) {
  fireEvent.press(element);
  await advanceTimers(0);
}

/** Returns the control once its tap guard has expired. Fails if it is still disabled. */
export async function waitForControl(name: string | RegExp, role?: string) {
  const control = getControl(name, role);
  if (control.props.accessibilityState.disabled) {
    await advanceTimers(TAP_GUARD_MS);
  }
  expect(control).toBeEnabled();
  return control;
}

export async function pressControl(name: string | RegExp, role?: string) {
  await tapElement(await waitForControl(name, role));
}

/** Replaces the text of the field, as pasting does. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTimers(0);
}

export async function scrollHandout(topIndex: number) {
  const y = topIndex * LIST_ITEM_HEIGHT;
  fireEvent.scroll(screen.getByTestId('handout-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      layoutMeasurement: LIST_VIEWPORT,
      contentSize: { ...LIST_VIEWPORT, height: y + LIST_VIEWPORT.height },
    },
  });
  await advanceTimers(0);
}
