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

/** Returns the distance scrolled. The list recycles rows, so one script both finds and scrolls. */
function scrollTowardsTopCard(page: Page) {
  return page.getByTestId('handout-list').evaluate((list, front) => {
    const card = [...list.querySelectorAll('button')].find(row => row.innerText.startsWith(front));
    const distance = card
      ? Math.trunc(card.getBoundingClientRect().top - list.getBoundingClientRect().top)
      : list.clientHeight / 2;
    list.scrollTop += distance;
    return Math.abs(distance);
  }, orderedCards[TOP_CARD_INDEX].front);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await startSession(page, 'Blood', 'Handout');
  await expect.poll(() => scrollTowardsTopCard(page), { intervals: [100] }).toBe(0);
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
