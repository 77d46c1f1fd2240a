import path from 'node:path';
import {
  CONTENT_URL_PATTERN,
  getButton,
  getSection,
  getVisibleText,
  launchApp,
  reloadApp,
  waitForHome,
} from './support/app';
import { expect, test } from './support/fixtures';
import { expectPosition, rateCard, startSession } from './support/study';

test('the dev server serves the app from a cold cache', async ({ page }, testInfo) => {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    // As with the default cache, `node_modules` in the path exempts it from source transforms.
    cacheDir: testInfo.outputPath('node_modules/.vite'),
    server: { port: 0, watch: null },
    logLevel: 'warn',
  });
  let loadCount = 0;
  page.on('load', () => loadCount++);

  try {
    await server.listen();
    await launchApp(page, String(server.resolvedUrls?.local[0]));
    await startSession(page, 'Blood', 'Learning');
    await rateCard(page, 'Knew it');

    await expectPosition(page, 'Learning', 2);
    // Vite reloads the page if its first scan missed a dependency.
    expect(loadCount).toBe(1);
  } finally {
    await page.close();
    await server.close();
  }
});

test('only the first launch loads the content files', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  const countContentRequests = () =>
    requestedUrls.filter(url => CONTENT_URL_PATTERN.test(url)).length;
  await launchApp(page);
  expect(countContentRequests()).toBe(1);

  await reloadApp(page);
  await startSession(page, 'Blood', 'Learning');

  expect(countContentRequests()).toBe(1);
});

test('a second tab says that the app is open elsewhere until the first closes', async ({
  page,
  context,
}) => {
  await launchApp(page);
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(getVisibleText(secondPage, 'Osteon is open elsewhere')).toBeVisible();
  await expect(getSection(secondPage, 'Chapters')).toBeHidden();

  await startSession(page, 'Blood', 'Learning');
  await page.close();

  await waitForHome(secondPage);
  await expect(getButton(secondPage, /^Resume Blood Learning/)).toBeVisible();
});
