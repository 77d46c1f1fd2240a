import {
  fillField,
  getButton,
  getVisibleText,
  launchApp,
  pressButton,
  reloadApp,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createPng, pickImageFile } from './support/images';
import { getChapterContent } from './support/library';
import { startSession } from './support/study';

const [firstCard] = getChapterContent('Blood').cards;

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await startSession(page, 'Blood', 'Learning');
});

test('without a share sheet, Share copies the card and says so', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium has a share sheet on some operating systems.
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));

  await pressButton(page, 'Share');

  await expect(page.getByRole('status')).toContainText('copied to the clipboard');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${firstCard.front} — ${firstCard.back} (Blood)`,
  );
});

test('without a voice, Speak shows a notice', async ({ page }) => {
  // The voices depend on the operating system.
  await page.evaluate(() => {
    speechSynthesis.getVoices = () => [];
  });

  await pressButton(page, 'Speak');

  await expect(page.getByRole('alert')).toHaveText(/^No speech engine or offline voice/);
  await expect(getButton(page, 'Speak')).toBeVisible();
});

test('a picked image is downsized', async ({ page }) => {
  await pressButton(page, 'Edit');

  await pickImageFile(page, await createPng(2560, 1280));

  const cardImage = page.getByRole('img', { name: 'Card image' }).last();
  await expect(cardImage).toHaveJSProperty('naturalWidth', 1280);
  await expect(cardImage).toHaveJSProperty('naturalHeight', 640);
});

test('a saved image survives a reload', async ({ page }) => {
  await pressButton(page, 'Edit');
  await pickImageFile(page, await createPng(200, 100));
  await expect(getButton(page, 'Remove image')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Card saved');

  await reloadApp(page);
  await pressButton(page, /^Resume/);

  await expect(page.getByRole('img', { name: 'Card image' }).last()).toHaveJSProperty(
    'naturalWidth',
    200,
  );
});

test('a file that is not an image is refused, and the card still saves', async ({ page }) => {
  await pressButton(page, 'Edit');
  await fillField(page, 'Front', 'An edited question?');

  await pickImageFile(page, 'This is plain text.');

  await expect(
    getVisibleText(page, "This image couldn't be read. Choose another one."),
  ).toBeVisible();
  await pressButton(page, 'Save');
  await expect(page.getByTestId('card-front')).toHaveText('An edited question?');
  await expect(page.getByLabel('Card image')).toHaveCount(0);
});
