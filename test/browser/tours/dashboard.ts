import type { Page } from '@playwright/test';
import {
  chooseOption,
  closeDialog,
  getButton,
  getSection,
  goBack,
  openTab,
  pressButton,
} from '../support/app';
import { auditScreen } from '../support/auditScreen';
import { LONGEST_CHAPTER_TITLE } from '../support/library';
import { rateCard } from '../support/study';

async function tourDialogs(page: Page): Promise<void> {
  await pressButton(page, /22 chapters$/);
  await auditScreen(page, 'Chapter picker', 'Chapters to track');
  await closeDialog(page);
  await pressButton(page, /^\d+% mastered:/);
  await auditScreen(page, 'Mastery dialog', 'How mastery works');
  await closeDialog(page);
  await pressButton(page, 'How ranking works');
  await auditScreen(page, 'Ranking dialog', /^A chapter scores out of 100/);
  await closeDialog(page);
}

async function tourLists(page: Page): Promise<void> {
  for (const total of ['Cards seen', 'Mastered', 'Flagged']) {
    await pressButton(page, new RegExp(`^${total}: `));
    await auditScreen(page, total, total);
    await goBack(page);
  }
  await pressButton(page, /^Tests taken: /);
  await auditScreen(page, 'Test History', 'All tests');
  await goBack(page);
  await pressButton(page, 'Full ranking');
  await auditScreen(page, 'Ranking', /^(Ranked|Not ranked yet)$/);
  await goBack(page);
}

async function tourChapterProgress(page: Page): Promise<void> {
  await pressButton(
    getSection(page, 'Mastery by chapter'),
    new RegExp(`^${LONGEST_CHAPTER_TITLE}`),
  );
  await auditScreen(page, 'Chapter Progress', 'Cards to work on');
  await getSection(page, 'Topics').getByRole('button').first().click();
  await auditScreen(page, 'Topic sheet', 'Study the cards');
  await closeDialog(page);
  await goBack(page);
}

async function tourLinkedScreens(page: Page): Promise<void> {
  await tourDialogs(page);
  await tourLists(page);
  await tourChapterProgress(page);
}

/** Requires a learner who has finished a test. */
export async function tourDashboard(page: Page): Promise<void> {
  await openTab(page, 'Dashboard');
  await getSection(page, 'Test scores').waitFor();
  for (const range of ['All', '3 months', '4 weeks']) {
    for (const rangeControl of await page.getByRole('radiogroup', { name: 'Time range' }).all()) {
      await chooseOption(rangeControl, range);
    }
    await auditScreen(page, `Dashboard, ${range}`, 'Review');
  }
  await tourLinkedScreens(page);

  await pressButton(page, 'All tests');
  await getButton(page, /^\d+% · /)
    .first()
    .click();
  await auditScreen(page, 'Test Results', 'Time taken');
  await goBack(page);
  await openTab(page, 'Home');
}

export async function tourEmptyDashboard(page: Page): Promise<void> {
  await openTab(page, 'Dashboard');
  await auditScreen(page, 'Dashboard, empty', 'Study some cards to see statistics');

  // After one rating, each section displays its own empty state.
  await pressButton(page, 'Start studying');
  await rateCard(page, 'Knew it');
  await goBack(page);
  await auditScreen(page, 'Dashboard, empty sections', 'Ranking needs two chapters');
  await tourLinkedScreens(page);
  await openTab(page, 'Home');
}
