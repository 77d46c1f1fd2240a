import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App';
import { launchApp } from '../support/headlessApp';
import { createSyntheticChapter } from '../support/syntheticChapter';
import { createTestServices, type TestServicesOptions } from './testServices';

const TIMER_STEP_MS = 100;

// React's development build captures a stack for each element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

// The mocks of React Native's Jest preset would otherwise retain every rendered tree.
beforeEach(() => {
  jest.clearAllMocks();
});

/** Chapter 1 has two topics and the others have one. Each topic has 4 cards and 4 questions. */
export const SYNTHETIC_CHAPTERS = [
  createSyntheticChapter(1, [4, 4]),
  createSyntheticChapter(2, [4]),
  createSyntheticChapter(3, [4]),
];

/** Advances the fake timers, but not `app.clock`. With 0, only settles pending promises. */
export async function advanceTimers(durationMs: number) {
  // React renders when `act` returns, so small steps let an effect start the next timer on time.
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIMER_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function renderWithServices(services) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await advanceTimers(0);
}

/** Renders the app on Home. Returns its services and its `chapters`. */
export async function renderApp(options: TestServicesOptions = {}) {
  const { chapters = SYNTHETIC_CHAPTERS } = options;
  const services = await createTestServices({ ...options, chapters });
  await renderWithServices(services);
  return { ...services, chapters };
}

/** Renders the app on the data that `recordHistory` writes through the store, with no screen. */
export async function renderAppAfter(recordHistory) {
  const learner = await launchApp({ chapters: SYNTHETIC_CHAPTERS });
  await recordHistory(learner);
  return renderApp({ databaseBytes: learner.driver.exportDatabase(), clock: learner.clock });
}

/** Kills `app` and renders a new one. Only its committed data and its clock carry over. */
export function restartApp({ driver, clock, chapters }) {
  const databaseBytes = driver.exportDatabase();
  screen.unmount();
  return renderApp({ databaseBytes, clock, chapters });
}

export async function setAppState(state: 'active' | 'background') {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([eventName]) => eventName === 'change')
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(state)));
}
