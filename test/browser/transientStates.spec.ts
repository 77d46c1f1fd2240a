import { CONTENT_URL_PATTERN, launchApp, pressButton } from './support/app';
import { auditCurrentState, auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { startSession } from './support/study';

/** Runs in the page. */
function rejectStorageWrites() {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The storage quota has been exceeded.', 'QuotaExceededError');
  };
}

test('the loading state of a first launch', async ({ page }) => {
  // The handler never responds, so the content import stays pending.
  await page.route(CONTENT_URL_PATTERN, () => {});

  await page.goto('/', { waitUntil: 'commit' });

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await auditCurrentState(page, 'Loading');
});

test('the error state of a failed import', async ({ page }) => {
  await page.addInitScript(rejectStorageWrites);

  await page.goto('/');

  await auditScreen(page, 'Startup error', "Osteon couldn't start");
});

test('the toast of a failed write', async ({ page }) => {
  await launchApp(page);
  await startSession(page, 'Blood', 'Learning');
  await page.evaluate(rejectStorageWrites);

  await pressButton(page, 'Flag');

  await auditScreen(page, 'Error toast', "Couldn't save, try again");
});
