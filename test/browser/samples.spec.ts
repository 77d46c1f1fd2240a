import type { BrowserContext } from '@playwright/test';
import { createHash } from 'node:crypto';
import { SAMPLE_PROFILES } from '../../dev/samples/profiles';
import {
  closeDialog,
  getButton,
  getVisibleText,
  goBack,
  launchApp,
  openTab,
  pressButton,
  waitForHome,
} from './support/app';
import { expect, test } from './support/fixtures';
import { rateCard, startSession } from './support/study';

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(({ page }) => launchApp(page));

async function hashSavedData(context: BrowserContext) {
  const { origins } = await context.storageState({ indexedDB: true });
  return createHash('sha256').update(JSON.stringify(origins)).digest('hex');
}

test('each sample link opens a learner that is labelled as a sample', async ({ page }) => {
  await expect(getVisibleText(page, /^Sample learner:/)).toBeHidden();

  for (const { title } of SAMPLE_PROFILES) {
    await page.getByRole('link', { name: title }).click();

    await expect(page.getByRole('link', { name: title })).toHaveAttribute('aria-current', 'page');
    await waitForHome(page);
    await expect(getVisibleText(page, `Sample learner: ${title}. Nothing is saved.`)).toBeVisible();
  }
});

test('studying and resetting in a sample leave the saved data unchanged', async ({
  page,
  context,
}) => {
  const initialHash = await hashSavedData(context);
  await startSession(page, 'Blood', 'Learning');
  await rateCard(page, 'Knew it');
  const expectedHash = await hashSavedData(context);
  expect(expectedHash).not.toBe(initialHash);

  await launchApp(page, '/?sample=six-weeks');
  await startSession(page, 'The Cell', 'Learning');
  await rateCard(page, "Didn't know");
  await goBack(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Reset progress/);
  await closeDialog(page, 'Reset');

  expect(await hashSavedData(context)).toBe(expectedHash);
  await page.getByRole('link', { name: 'Your own data' }).click();
  await expect(getButton(page, /^Resume Blood Learning · card 2 of/)).toBeVisible();
});
