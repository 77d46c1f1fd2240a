import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp, setAppState } from '../support/renderApp';
import { getControl, getSessionPosition } from '../support/screenQueries';
import { pressControl, scrollHandout } from '../support/userEvents';
import { answerQuestions, chooseAnswer, returnToTab, startSession } from '../support/userFlows';
import { dumpTables, failNextWrite, SAVE_FAILED_MESSAGE } from '../support/writeFaults';

const SLIDE_SIDE_MS = 4000;

let app;

beforeEach(async () => {
  app = await renderApp();
});

test.each([
  ['turning the card', 0],
  ['moving on', SLIDE_SIDE_MS],
])('a slideshow pauses on its card if %s is not saved', async (_name, elapsedMs) => {
  await startSession('Slideshow');
  await advanceTimers(elapsedMs);
  const expectedTables = await dumpTables(app);
  failNextWrite(app);

  await advanceTimers(SLIDE_SIDE_MS);
  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
  await advanceTimers(SLIDE_SIDE_MS);
  expect(await dumpTables(app)).toEqual(expectedTables);

  await pressControl('Play');
  await advanceTimers(2 * SLIDE_SIDE_MS);
  expect(getSessionPosition()).toBe('Slideshow, 2 of 8');
});

test('a handout that could not save its top card saves the next one', async () => {
  await startSession('Handout');
  await advanceTimers(1000);
  failNextWrite(app);

  await scrollHandout(2);
  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
  expect(getSessionPosition()).toBe('Handout, 1 of 8');

  await scrollHandout(3);
  expect(getSessionPosition()).toBe('Handout, 4 of 8');
});

test('time taken that was not saved on leaving the app is saved with the next answer', async () => {
  await startSession('Test');
  app.clock.advanceTime(20_000);
  failNextWrite(app);

  await setAppState('background');
  await setAppState('active');
  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);

  await answerQuestions(app, { correctCount: 4 });
  expect(screen.getByLabelText('Time taken: 20 s')).toBeOnTheScreen();
});

test('results that could not be marked as shown are displayed and stay resumable', async () => {
  await startSession('Test');
  await answerQuestions(app, { correctCount: 3 });
  await chooseAnswer(app, 'correct');
  failNextWrite(app);

  await pressControl('See results');

  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);
  expect(screen.getByLabelText('Score: 4 of 4')).toBeOnTheScreen();
  await returnToTab('Home');
  expect(getControl('Resume')).toHaveTextContent(/see your results/);
});
