import type { Locator } from '@playwright/test';
import {
  chooseOption,
  getBounds,
  getButton,
  getSection,
  getVisibleText,
  goBack,
  launchApp,
  openTab,
  pressButton,
  reloadApp,
} from './support/app';
import { expect, test } from './support/fixtures';
import { rateCard, startSession } from './support/study';

const WEDNESDAY_NOON = '2027-03-10T12:00:00';
const FRIDAY_NOON = '2027-03-12T12:00:00';

test.use({ hasTouch: true });

test.beforeEach(({ page }) => page.clock.setSystemTime(WEDNESDAY_NOON));

/** Taps by coordinates, since a chart receives the touches and its shapes do not. */
async function tapShape(shape: Locator, offsetY = 0) {
  await shape.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await getBounds(shape);
  await shape.page().touchscreen.tap(x + width / 2, y + height / 2 + offsetY);
}

test('the dashboard keeps its scroll position after studying', async ({ page }) => {
  await launchApp(page, '/?sample=six-weeks');
  await openTab(page, 'Dashboard');
  const studyNext = getButton(page, /^Study next/);
  const todayTotals = getSection(page, 'Study days').getByText(/ratings/);
  const initialTotalsText = await todayTotals.innerText();
  await studyNext.evaluate(element => element.scrollIntoView());
  await expect(getButton(page, /^Cards seen/)).not.toBeInViewport();
  const expectedTop = (await getBounds(studyNext)).y;

  await studyNext.tap();
  await rateCard(page, 'Knew it');
  await goBack(page);

  await expect(studyNext).toBeVisible();
  await expect(todayTotals).not.toHaveText(initialTotalsText, { useInnerText: true });
  expect((await getBounds(studyNext)).y).toBe(expectedTop);
});

test('a tap on the score chart picks the nearest point, and "Review" opens it', async ({
  page,
}) => {
  const testIndex = 9;
  await launchApp(page, '/?sample=six-weeks');
  await openTab(page, 'Dashboard');
  const scores = getSection(page, 'Test scores');
  // The history lists the newest test first, and the chart draws it last.
  await pressButton(scores, 'All tests');
  const historyRowText = await getButton(page, /^\d+% · /)
    .nth(testIndex)
    .innerText();
  const [title, caption] = historyRowText.split('\n');
  const [percentText, quizTitle] = title.split(' · ');
  const [, chapterTitle, dateText, durationText] = caption.split(/\s·\s/);
  await goBack(page);
  await chooseOption(scores, 'All');
  const markers = scores.getByRole('img', { name: /^Line chart/ }).locator('circle[stroke]');

  // The offset exceeds the marker's radius, so the tap misses the marker itself.
  await tapShape(markers.nth((await markers.count()) - 1 - testIndex), 6);

  await expect(getVisibleText(scores, title)).toBeVisible();
  await expect(getVisibleText(scores, caption)).toBeVisible();

  await pressButton(scores, 'Review');

  await expect(getVisibleText(page, quizTitle)).toBeVisible();
  await expect(getVisibleText(page, `${chapterTitle} · ${dateText}`)).toBeVisible();
  await expect(getSection(page, `Percentage: ${percentText}`)).toBeVisible();
  await expect(getSection(page, `Time taken: ${durationText}`)).toBeVisible();
});

test('a tap on a calendar day shows what was studied that day', async ({ page }) => {
  await launchApp(page);
  await startSession(page, 'Blood', 'Learning');
  await rateCard(page, 'Knew it');
  await rateCard(page, "Didn't know");
  await page.clock.setSystemTime(FRIDAY_NOON);
  await reloadApp(page);
  await openTab(page, 'Dashboard');
  const studyDays = getSection(page, 'Study days');
  await expect(getVisibleText(studyDays, 'No study')).toBeVisible();
  const cells = studyDays.getByRole('img', { name: /^Calendar/ }).locator('rect');
  const mondayIndex = 11 * 7;

  await tapShape(cells.nth(mondayIndex + 2));

  await expect(getVisibleText(studyDays, 'Wednesday 10 March')).toBeVisible();
  await expect(
    getVisibleText(studyDays, '2 ratings · 50% known (1 of 2) · No tests'),
  ).toBeVisible();
});
