import type { Page } from '@playwright/test';
import {
  fillField,
  getBounds,
  getVisibleText,
  launchApp,
  pressButton,
  reloadApp,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getChapterContent } from './support/library';
import { expectPosition, startSession } from './support/study';

const TOP_CARD_INDEX = 30;
/** A card's top margin and, if it starts a topic, the topic's heading. */
const MAX_TOP_OFFSET = 48;

const { topics, cards } = getChapterContent('Blood');
const orderedCards = topics.flatMap(topic => cards.filter(card => card.topicId === topic.id));

function getTopCard(page: Page) {
  return page.getByRole('button', { name: orderedCards[TOP_CARD_INDEX].front });
}

async function getTopCardOffset(page: Page) {
  const listBounds = await getBounds(page.getByTestId('handout-list'));
  return (await getBounds(getTopCard(page))).y - listBounds.y;
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await startSession(page, 'Blood', 'Handout');
  await page.getByTestId('handout-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    expect(await getTopCard(page).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await expect(async () => {
    await getTopCard(page).evaluate(card => card.scrollIntoView());
    expect(Math.abs(await getTopCardOffset(page))).toBeLessThan(1);
  }).toPass();
  await expectPosition(page, 'Handout', TOP_CARD_INDEX + 1);
});

test('Handout resumes at its top visible card after a reload', async ({ page }) => {
  await reloadApp(page);
  await pressButton(page, /^Resume Blood Handout/);

  await expect
    .poll(async () => Math.abs(await getTopCardOffset(page)))
    .toBeLessThan(MAX_TOP_OFFSET);
  await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
  await expectPosition(page, 'Handout', TOP_CARD_INDEX + 1);
});

test('Handout keeps its position after the editor', async ({ page }) => {
  await getTopCard(page).click();
  const expectedOffset = await getTopCardOffset(page);

  await pressButton(page, 'Edit');
  await fillField(page, 'Back', 'An edited answer.');
  await pressButton(page, 'Save');

  await expect(getVisibleText(getTopCard(page), 'An edited answer.')).toBeVisible();
  expect(await getTopCardOffset(page)).toBe(expectedOffset);
  await expectPosition(page, 'Handout', TOP_CARD_INDEX + 1);
});
