import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import blood from '../../content/chapters/12-blood.json';
import { TAP_GUARD_MS } from '../../src/components/atoms/TapGuard';
import { advanceTimers, renderApp, restartApp, setAppState } from '../support/renderApp';
import {
  getControl,
  getSection,
  getSessionPosition,
  listOptionLabels,
  listTexts,
} from '../support/screenQueries';
import { pressControl, tapElement } from '../support/userEvents';
import {
  addComment,
  answerQuestions,
  chooseAnswer,
  openTab,
  returnToTab,
  startSession,
} from '../support/userFlows';

test('answer 5 of 10, kill the app, resume next morning: question 6, and the night is not counted', async () => {
  const app = await renderApp({ chapters: [blood] });
  await startSession('Test', { chapter: blood.chapter.title });
  app.clock.advanceTime(60_000);
  await answerQuestions(app, { correctCount: 3, wrongCount: 2 });
  const expectedOptions = listOptionLabels();

  await restartApp(app);
  app.clock.advanceTime(22 * millisecondsInHour);
  await pressControl('Resume');

  expect(getSessionPosition()).toBe('Test, 6 of 10');
  expect(listOptionLabels()).toEqual(expectedOptions);
  app.clock.advanceTime(30_000);
  await answerQuestions(app, { correctCount: 5 });
  expect(screen.getByLabelText('Score: 8 of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time taken: 1 min 30 s')).toBeOnTheScreen();
});

describe('a test of four questions', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp();
    await startSession('Test');
  });

  test('an answer gets immediate feedback and is final', async () => {
    await pressControl('Fourth');
    await tapElement(screen.getByText('First'));

    expect(listTexts(/^(Correct|Wrong|Explanation)/)).toEqual(['Wrong', 'Explanation 1-1-1']);
    expect(screen.getByLabelText('Your answer, wrong: Fourth')).toBeOnTheScreen();
    expect(screen.getByLabelText('Right answer: First')).toBeOnTheScreen();
  });

  test('Comment, Edit, Share and Next are disabled until the answer is given', async () => {
    const buttonNames = ['Comment', 'Edit', 'Share', 'Next'];
    await advanceTimers(TAP_GUARD_MS);
    buttonNames.forEach(name => expect(getControl(name)).toBeDisabled());

    await chooseAnswer(app, 'correct');

    buttonNames.forEach(name => expect(getControl(name)).toBeEnabled());
  });

  test('Speak reads only the stem and options until the answer is given', async () => {
    await pressControl('Speak');
    await advanceTimers(5000);

    expect(app.speaker.utterances).toEqual([`Stem 1-1-1 ${listOptionLabels().join('. ')}.`]);
  });

  test('time in the background or on another screen is not time taken', async () => {
    app.clock.advanceTime(10_000);
    await setAppState('background');
    app.clock.advanceTime(millisecondsInHour);
    await setAppState('active');
    app.clock.advanceTime(5000);
    await pressControl('Go back');
    app.clock.advanceTime(millisecondsInHour);
    await pressControl('Continue');

    await answerQuestions(app, { correctCount: 4 });

    expect(screen.getByLabelText('Time taken: 15 s')).toBeOnTheScreen();
  });

  test('Continue returns to the same question after studying something else', async () => {
    await answerQuestions(app, { correctCount: 2 });
    const expectedOptions = listOptionLabels();
    await returnToTab('Home');
    await startSession('Learning');
    await pressControl('Go back');

    await pressControl('Test', 'radio');
    await pressControl('Continue');

    expect(getSessionPosition()).toBe('Test, 3 of 4');
    expect(listOptionLabels()).toEqual(expectedOptions);
  });

  test('Start over discards the open attempt', async () => {
    await answerQuestions(app, { wrongCount: 2 });
    await pressControl('Go back');

    await pressControl('Start over');
    await answerQuestions(app, { correctCount: 4 });

    expect(screen.getByLabelText('Score: 4 of 4')).toBeOnTheScreen();
    await pressControl('Done');
    expect(getControl('Quiz 1-1', 'radio')).toHaveTextContent(/Latest test 100%/);
  });

  test('an open attempt counts towards no statistic', async () => {
    await answerQuestions(app, { wrongCount: 3 });

    await returnToTab('Dashboard');

    expect(screen.getByText('Study some cards to see statistics')).toBeOnTheScreen();
  });

  describe('killed after the last answer', () => {
    beforeEach(async () => {
      await answerQuestions(app, { correctCount: 3 });
      await chooseAnswer(app, 'wrong');
      await restartApp(app);
    });

    test('counts as taken', async () => {
      await openTab('Dashboard');

      expect(getControl('Tests taken: 1')).toBeOnTheScreen();
    });

    test('resumes once on its unseen results', async () => {
      await pressControl('Resume');
      expect(screen.getByLabelText('Score: 3 of 4')).toBeOnTheScreen();

      await pressControl('Done');
      expect(getControl('Start studying')).toBeOnTheScreen();
    });
  });

  test('the results list each wrong answer with the right one and the explanation', async () => {
    await answerQuestions(app, { correctCount: 3, wrongCount: 1 });

    expect(screen.getByLabelText('Percentage: 75%')).toBeOnTheScreen();
    expect(listTexts(/./, getSection('Wrong answers'))).toEqual([
      'Wrong answers',
      'Stem 1-1-4',
      'Your answer: Fourth',
      'Right answer: First',
      'Explanation 1-1-4',
    ]);
  });

  test('"Flag all wrong" keeps the flag of a card that already has one', async () => {
    await pressControl('Flag');
    await answerQuestions(app, { wrongCount: 4 });

    await pressControl('Flag all wrong');

    await pressControl('Done');
    expect(screen.getByLabelText('Flagged: 4')).toBeOnTheScreen();
  });

  test('Retake starts again with reshuffled options', async () => {
    const previousOptions = listOptionLabels();
    await answerQuestions(app, { correctCount: 4 });

    await pressControl('Retake');

    expect(getSessionPosition()).toBe('Test, 1 of 4');
    expect(listOptionLabels()).not.toEqual(previousOptions);
  });

  test('Done returns to the chapter with the first untaken quiz selected', async () => {
    await answerQuestions(app, { correctCount: 4 });

    await pressControl('Done');

    expect(getControl('Quiz 1-2', 'radio')).toBeChecked();
  });
});

test("a question's feedback shows its card's comment", async () => {
  const app = await renderApp();
  await startSession('Test');
  await chooseAnswer(app, 'wrong');

  await addComment('My mnemonic');

  expect(screen.getByText('My mnemonic')).toBeOnTheScreen();
});

test('reviewing an earlier attempt writes nothing', async () => {
  const app = await renderApp();
  await startSession('Test');
  await answerQuestions(app, { correctCount: 4 });
  await returnToTab('Dashboard');
  const runBatch = jest.spyOn(app.driver, 'runBatch');

  await pressControl('Review');

  expect(screen.getByLabelText('Score: 4 of 4')).toBeOnTheScreen();
  expect(runBatch).not.toHaveBeenCalled();
});
