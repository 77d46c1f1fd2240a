import type { Page } from '@playwright/test';
import { chooseOption, closeDialog, fillField, goBack, pressButton } from '../support/app';
import { auditScreen } from '../support/auditScreen';
import { createPng, pickImageFile } from '../support/images';
import { LONGEST_CHAPTER_TITLE } from '../support/library';

const UNBROKEN_WORD = 'Sternocleidomastoid'.repeat(6);

function createLongText(length: number): string {
  return `${UNBROKEN_WORD.padEnd(length - 1, ' turns the head and flexes the neck')}.`;
}

async function tourNewCardForm(page: Page): Promise<void> {
  await pressButton(page, /^My Cards/);
  await auditScreen(page, 'My Cards, empty', "You haven't added cards yet");
  await pressButton(page, 'Add card');
  await pressButton(page, 'Save');
  await auditScreen(page, 'Editor, errors', "The back can't be empty");
  await pressButton(page, 'Chapter: Not chosen');
  await auditScreen(page, 'Chapter sheet', LONGEST_CHAPTER_TITLE);
  await chooseOption(page, LONGEST_CHAPTER_TITLE);
  await fillField(page, 'Front', createLongText(500));
  await fillField(page, 'Back', createLongText(2000));
  await fillField(page, 'Comment', createLongText(1000));
  await pickImageFile(page, await createPng(1600, 900));
  await auditScreen(page, 'Editor, filled', 'Remove image');
  await goBack(page);
  await auditScreen(page, 'Discard dialog', 'Discard your changes?');
  await closeDialog(page, 'Cancel');
  await pressButton(page, 'Save');
  await auditScreen(page, 'My Cards', '1 card');
}

async function tourOwnCardSessions(page: Page): Promise<void> {
  await pressButton(page, 'Study');
  await pressButton(page, 'Start');
  await pressButton(page, 'Show answer');
  await auditScreen(page, 'Learning, own card', createLongText(2000));
  await pressButton(page, 'Comment');
  await fillField(page, 'Comment', createLongText(1001));
  await pressButton(page, 'Close');
  await auditScreen(page, 'Comment sheet, unsaved', 'Save your changes, or discard them?');
  await closeDialog(page, 'Discard');
  await pressButton(page, 'Knew it');
  await auditScreen(page, 'Session summary', 'Session complete');
  await pressButton(page, 'Done');

  await chooseOption(page, 'Handout');
  await pressButton(page, 'Start');
  await auditScreen(page, 'Handout, own card', createLongText(2000));
  await goBack(page);
  await goBack(page);
}

export async function tourOwnCard(page: Page): Promise<void> {
  await tourNewCardForm(page);
  await tourOwnCardSessions(page);
  await page.getByTestId('card-list-item').click();
  await pressButton(page, 'Delete');
  await auditScreen(page, 'Delete dialog', 'Delete this card?');
  await closeDialog(page, 'Cancel');
  await goBack(page);
  await goBack(page);
}
