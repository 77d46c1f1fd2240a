import {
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
import { getChapterContent } from './support/library';
import {
  answerQuestions,
  expectPosition,
  rateCard,
  returnToHome,
  startSession,
} from './support/study';

test.beforeEach(async ({ page }) => {
  // Starts the clock at noon, so that no test crosses midnight.
  await page.clock.setSystemTime('2027-03-10T12:00:00');
  await launchApp(page);
  await startSession(page, 'Blood', 'Learning');
});

test('ratings and a test resumed after a reload give true dashboard figures', async ({ page }) => {
  const cardCount = getChapterContent('Blood').cards.length;
  await rateCard(page, 'Knew it');
  await rateCard(page, 'Knew it');
  await rateCard(page, "Didn't know");
  await returnToHome(page);
  await startSession(page, 'Blood', 'Test');
  await answerQuestions(page, 'Blood', { correctCount: 5 });

  await reloadApp(page);
  await pressButton(page, 'Resume Blood Test · question 6 of 10');
  await answerQuestions(page, 'Blood', { correctCount: 2, wrongCount: 3 });
  await expect(getSection(page, 'Score: 7 of 10')).toBeVisible();
  await pressButton(page, 'Flag all wrong');
  await pressButton(page, 'Done');
  await openTab(page, 'Dashboard');

  for (const figure of ['Cards seen: 3', 'Mastered: 0', 'Flagged: 3', 'Tests taken: 1']) {
    await expect(getButton(page, figure)).toBeVisible();
  }
  await expect(getButton(page, '1-day streak Longest 1')).toBeVisible();
  await expect(getButton(page, `Blood, 0 of ${cardCount} mastered, 0%, 3 learning`)).toBeVisible();
  await expect(getSection(page, 'Average: 70%')).toBeVisible();
  await expect(getVisibleText(page, '3 ratings · 67% known (2 of 3) · 1 test')).toBeVisible();
});

test('a double click on "Show answer" reveals the back and rates nothing', async ({ page }) => {
  // The button's centre is in the gap between the two ratings, so the click is near its right edge.
  const buttonBounds = await getBounds(getButton(page, 'Show answer'));
  const position = { x: buttonBounds.width - 16, y: buttonBounds.height / 2 };

  await getButton(page, 'Show answer').dblclick({ position });

  await expect(getButton(page, 'Knew it')).toBeEnabled();
  expect((await getBounds(getButton(page, 'Knew it'))).x).toBeLessThan(buttonBounds.x + position.x);
  await expect(page.getByTestId('card-back')).toBeVisible();
  await expectPosition(page, 'Learning', 1);
  await goBack(page);
  await openTab(page, 'Dashboard');
  await expect(getVisibleText(page, 'Study some cards to see statistics')).toBeVisible();
});
