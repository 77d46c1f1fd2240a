import { expect, type Page } from '@playwright/test';
import { chooseOption, closeDialog, getVisibleText, goBack, pressButton } from '../support/app';
import { auditScreen } from '../support/auditScreen';
import { LONGEST_CHAPTER_TITLE } from '../support/library';
import { answerQuestions, openChapter, startSession } from '../support/study';

async function switchMode(page: Page, mode: string): Promise<void> {
  await goBack(page);
  await chooseOption(page, mode);
  await pressButton(page, 'Start');
}

export async function tourStudyModes(page: Page): Promise<void> {
  await auditScreen(page, 'Home', 'Start studying');
  await pressButton(page, /^Favourites/);
  await auditScreen(page, 'Favourites, empty', 'No favourite cards yet');
  await expect(getVisibleText(page, 'No favourite cards yet')).toBeInViewport();
  await goBack(page);
  await openChapter(page, LONGEST_CHAPTER_TITLE);
  await auditScreen(page, 'Chapter Detail', 'Which cards');

  await pressButton(page, 'Start');
  await auditScreen(page, 'Learning, front', 'Show answer');
  await pressButton(page, 'Comment');
  await auditScreen(page, 'Comment sheet', 'Add a comment');
  await closeDialog(page);

  await switchMode(page, 'Random');
  await pressButton(page, 'Show answer');
  await auditScreen(page, 'Random, back', 'Knew it');

  await switchMode(page, 'Slideshow');
  await pressButton(page, 'Pause');
  await auditScreen(page, 'Slideshow', 'Play');

  await switchMode(page, 'Handout');
  await page.getByTestId('handout-list').getByRole('button').first().click();
  await page.getByRole('toolbar').waitFor();
  await auditScreen(page, 'Handout', 'Handout');

  await switchMode(page, 'Test');
  await auditScreen(page, 'Test, question', '1 / 10');
  await pressButton(page, /^A: /);
  await auditScreen(page, 'Test, feedback', /^(Correct|Wrong)$/);
  await goBack(page);
  await auditScreen(page, 'Chapter Detail, open test', 'Start over');
  await goBack(page);
  await auditScreen(page, 'Home, resume', 'Resume');
}

export async function tourTestResults(page: Page): Promise<void> {
  await startSession(page, LONGEST_CHAPTER_TITLE, 'Test');
  await answerQuestions(page, LONGEST_CHAPTER_TITLE, { correctCount: 7, wrongCount: 3 });
  await auditScreen(page, 'Test Results', 'Wrong answers');
  await pressButton(page, 'Flag all wrong');
  await auditScreen(page, 'Test Results, flagged', 'The cards you got wrong are flagged');
  await pressButton(page, 'Done');
  await goBack(page);
}
