import { screen } from '@testing-library/react-native';
import { pressControl, waitForControl } from '../support/userEvents';
import {
  answerQuestions,
  openChapter,
  pressRepeatedly,
  rateCards,
  returnToTab,
  startSession,
} from '../support/userFlows';
import type { WriteCase } from './writeCase';

async function finishTestWrongly(app) {
  await startSession('Test');
  await answerQuestions(app, { wrongCount: 4 });
}

async function leaveTestOpen(app) {
  await startSession('Test');
  await answerQuestions(app, { correctCount: 1 });
  await pressControl('Go back');
}

async function openDashboardWithMissedCard() {
  await startSession('Learning');
  await rateCards("Didn't know");
  await returnToTab('Dashboard');
}

async function openChapterProgress() {
  await openChapter('Chapter 1');
  await pressControl('Your progress');
}

const LAUNCH_CASES: WriteCase[] = [
  {
    name: 'starting a session',
    prepareScreen: () => openChapter('Chapter 1'),
    findControl: () => waitForControl('Start'),
    expectedText: 'Learning, 1 of 8',
  },
  {
    name: 'resuming a session',
    prepareScreen: async () => {
      await startSession('Random');
      await returnToTab('Home');
    },
    findControl: () => waitForControl('Resume'),
    expectedText: 'Random, 1 of 8',
  },
  {
    name: 'repeating a session',
    prepareScreen: async () => {
      await startSession('Learning', { chapter: 'Chapter 2' });
      await pressRepeatedly('Next', 4);
    },
    findControl: () => waitForControl('Go again'),
    expectedText: 'Learning, 1 of 4',
  },
  {
    name: 'starting Study next',
    prepareScreen: openDashboardWithMissedCard,
    findControl: () => waitForControl('Study next'),
    expectedText: 'Learning, 1 of 1',
  },
  {
    name: 'starting a work group',
    prepareScreen: openChapterProgress,
    findControl: () => waitForControl('New'),
    expectedText: 'Learning, 1 of 8',
  },
  {
    name: "starting a chapter's first test",
    prepareScreen: openChapterProgress,
    findControl: () => waitForControl('Take a test'),
    expectedText: 'Test, 1 of 4',
  },
  {
    name: "starting a topic's quiz",
    prepareScreen: openChapterProgress,
    findControl: async () => {
      await pressControl(/^Topic 1-1,/);
      return waitForControl('Take the quiz');
    },
    expectedText: 'Test, 1 of 4',
  },
  {
    name: 'starting from the empty dashboard',
    prepareScreen: () => returnToTab('Dashboard'),
    findControl: () => waitForControl('Start studying'),
    expectedText: 'Learning, 1 of 8',
  },
  {
    name: 'starting the cards of a dashboard tile',
    prepareScreen: async () => {
      await openDashboardWithMissedCard();
      await pressControl('Cards seen: 1');
    },
    findControl: () => waitForControl('Start'),
    expectedText: 'Learning, 1 of 1',
  },
  {
    name: 'starting a test',
    prepareScreen: async () => {
      await openChapter('Chapter 1');
      await pressControl('Test', 'radio');
    },
    findControl: () => waitForControl('Start'),
    expectedText: 'Test, 1 of 4',
  },
  {
    name: 'continuing a test',
    prepareScreen: leaveTestOpen,
    findControl: () => waitForControl('Continue'),
    expectedText: 'Test, 2 of 4',
  },
  {
    name: 'starting a test over',
    prepareScreen: leaveTestOpen,
    findControl: () => waitForControl('Start over'),
    expectedText: 'Test, 1 of 4',
  },
  {
    name: 'retaking a test',
    prepareScreen: finishTestWrongly,
    findControl: () => waitForControl('Retake'),
    expectedText: 'Test, 1 of 4',
  },
];

const STUDY_CASES: WriteCase[] = [
  {
    name: 'rating a card',
    prepareScreen: async () => {
      await startSession('Learning');
      await pressControl('Show answer');
    },
    findControl: () => waitForControl("Didn't know"),
    expectedText: 'Learning, 2 of 8',
  },
  {
    name: 'moving to the next card',
    prepareScreen: () => startSession('Learning'),
    findControl: () => waitForControl('Next'),
    expectedText: 'Learning, 2 of 8',
  },
  {
    name: 'expanding a handout card',
    prepareScreen: () => startSession('Handout', { chapter: 'Chapter 2' }),
    findControl: () => waitForControl('Front 2-1-1'),
    expectedText: 'Card actions',
  },
  {
    name: 'finishing a handout',
    prepareScreen: () => startSession('Handout', { chapter: 'Chapter 2' }),
    findControl: () => waitForControl('Finish'),
    expectedText: 'Session complete',
  },
  {
    name: 'turning a slide',
    prepareScreen: async () => {
      await startSession('Slideshow');
      await pressControl('Pause');
    },
    findControl: () => screen.getByText('Front 1-1-1'),
    expectedText: 'Back 1-1-1',
  },
  {
    name: 'answering a question',
    prepareScreen: () => startSession('Test'),
    findControl: () => waitForControl('First'),
    expectedText: 'Correct',
  },
  {
    name: 'answering the last question',
    prepareScreen: async app => {
      await startSession('Test');
      await answerQuestions(app, { wrongCount: 3 });
    },
    findControl: () => waitForControl('Second'),
    expectedText: 'Wrong',
  },
  {
    name: 'flagging all wrong answers',
    prepareScreen: finishTestWrongly,
    findControl: () => waitForControl('Flag all wrong'),
    expectedText: 'The cards you got wrong are flagged',
  },
];

export const SESSION_WRITE_CASES = [...LAUNCH_CASES, ...STUDY_CASES];
