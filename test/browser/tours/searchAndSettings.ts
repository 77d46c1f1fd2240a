import type { Page } from '@playwright/test';
import { closeDialog, fillField, goBack, openTab, pressButton } from '../support/app';
import { auditScreen } from '../support/auditScreen';

async function tourSearch(page: Page): Promise<void> {
  await openTab(page, 'Search');
  await auditScreen(page, 'Search, empty', 'Find any card');
  await fillField(page, 'Keyword', 'zzzz');
  await auditScreen(page, 'Search, no results', 'No cards found');
  await fillField(page, 'Keyword', 'simple squamous');
  await auditScreen(page, 'Search, results', /^\d+ results$/);

  const firstResult = page.getByTestId('card-list-item').first();
  await firstResult.click();
  await fillField(page, 'Back', 'An edited answer about simple squamous epithelium.');
  await pressButton(page, 'Save');
  await firstResult.click();
  await auditScreen(page, 'Editor, built-in card', 'Restore original');
  await pressButton(page, 'Restore original');
  await auditScreen(page, 'Restore dialog', 'Restore the original text?');
  await closeDialog(page, 'Cancel');
  await goBack(page);
}

async function tourSettings(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await auditScreen(page, 'Settings', 'About Osteon');
  await pressButton(page, /^Voice language/);
  await page.getByRole('dialog').waitFor();
  await auditScreen(page, 'Language sheet', 'Voice language');
  await closeDialog(page);
  await pressButton(page, /^Reset progress/);
  await auditScreen(page, 'Reset dialog', 'Reset your progress?');
  await closeDialog(page, 'Cancel');
  await openTab(page, 'Home');
}

export async function tourSearchAndSettings(page: Page): Promise<void> {
  await tourSearch(page);
  await tourSettings(page);
}
