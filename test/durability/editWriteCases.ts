import { enterText, pressControl, waitForControl } from '../support/userEvents';
import {
  addOwnCard,
  fillNewCard,
  openTab,
  rateCards,
  returnToTab,
  startSession,
} from '../support/userFlows';
import type { WriteCase } from './writeCase';

async function editFirstCard() {
  await startSession('Learning');
  await pressControl('Edit');
  await enterText('Front', 'Edited front');
}

const CARD_CASES: WriteCase[] = [
  {
    name: 'flagging a card',
    prepareScreen: () => startSession('Learning'),
    findControl: () => waitForControl('Flag'),
    expectedText: 'Remove flag',
  },
  {
    name: 'favouriting a card',
    prepareScreen: () => startSession('Learning'),
    findControl: () => waitForControl('Favourite'),
    expectedText: 'Remove favourite',
  },
  {
    name: 'saving a comment',
    prepareScreen: async () => {
      await startSession('Learning');
      await pressControl('Show answer');
      await pressControl('Comment');
      await enterText('Comment', 'My comment');
    },
    findControl: () => waitForControl('Save'),
    expectedText: 'My comment',
  },
  {
    name: 'adding a card with an image',
    prepareScreen: async () => {
      await fillNewCard();
      await pressControl('Add image');
    },
    findControl: () => waitForControl('Save'),
    expectedText: 'Own front',
  },
  {
    name: 'editing a built-in card',
    prepareScreen: editFirstCard,
    findControl: () => waitForControl('Save'),
    expectedText: 'Edited front',
  },
  {
    name: 'restoring the original',
    prepareScreen: async () => {
      await editFirstCard();
      await pressControl('Save');
      await pressControl('Edit');
    },
    findControl: async () => {
      await pressControl('Restore original');
      return waitForControl('Restore');
    },
    expectedText: 'Topic 1-1 · New',
  },
  {
    name: 'deleting a card',
    prepareScreen: async () => {
      await addOwnCard();
      await pressControl('My Cards');
      await pressControl('Own front');
    },
    findControl: async () => {
      await pressControl('Delete');
      return waitForControl('Delete card');
    },
    expectedText: "You haven't added cards yet",
  },
];

const SETTING_CASES: WriteCase[] = [
  {
    name: 'changing the speech rate',
    prepareScreen: () => openTab('Settings'),
    findControl: () => waitForControl('Increase speech rate'),
    expectedText: '1.25× speed',
  },
  {
    name: 'changing the slideshow interval',
    prepareScreen: () => openTab('Settings'),
    findControl: () => waitForControl('Decrease slideshow interval'),
    expectedText: '7 seconds',
  },
  {
    name: 'changing the voice language',
    prepareScreen: () => openTab('Settings'),
    findControl: async () => {
      await pressControl('Voice language');
      return waitForControl('French', 'radio');
    },
    expectedText: 'French',
  },
  {
    name: "picking the dashboard's chapters",
    prepareScreen: async () => {
      await openTab('Dashboard');
      await pressControl('All 3 chapters');
      await pressControl('Chapter 2', 'checkbox');
    },
    findControl: () => waitForControl('Show 2 chapters'),
    expectedText: '2 of 3 chapters',
  },
  {
    name: 'resetting progress',
    prepareScreen: async () => {
      await startSession('Learning');
      await rateCards('Knew it');
      await returnToTab('Settings');
      await pressControl('Reset progress');
    },
    findControl: () => waitForControl('Reset'),
    expectedText: 'Progress reset',
  },
];

export const EDIT_WRITE_CASES = [...CARD_CASES, ...SETTING_CASES];
