import {
  fillField,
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
import { getChapterContent, library } from './support/library';
import { answerQuestions, expectPosition, getCardFront, startSession } from './support/study';

test.beforeEach(({ page }) => launchApp(page));

test('check 1: a fresh install lists 22 chapters, 2,700 cards and no resume card', async ({
  page,
}) => {
  const chapterTiles = getSection(page, 'Chapters').getByRole('button');
  await expect(chapterTiles).toHaveCount(22);

  const captions = await chapterTiles.getByText(/^0 of \d+ mastered$/).allTextContents();
  const cardCounts = captions.map(caption => Number(caption.split(' ')[2]));
  expect(cardCounts).toEqual(library.map(({ cards }) => cards.length));
  expect(cardCounts.reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(2700);
  await expect(getButton(page, /^Start studying/)).toBeVisible();
  await expect(getButton(page, /^Resume/)).toBeHidden();
});

test('check 2: Random resumes at card 17, in the same order, after a reload', async ({ page }) => {
  async function moveToCard(buttonName: string, position: number) {
    await pressButton(page, buttonName);
    await expectPosition(page, 'Random', position);
    return getCardFront(page).innerText();
  }
  await startSession(page, 'Nervous System', 'Random');
  const fronts = [await getCardFront(page).innerText()];
  for (let position = 2; position <= 19; position++) {
    fronts.push(await moveToCard('Next', position));
  }
  await moveToCard('Previous', 18);
  await moveToCard('Previous', 17);
  const unshuffledFronts = getChapterContent('Nervous System').cards.map(card => card.front);
  expect(fronts).not.toEqual(unshuffledFronts.slice(0, fronts.length));

  await reloadApp(page);
  await pressButton(page, /^Resume Nervous System Random · card 17 of/);

  await expectPosition(page, 'Random', 17);
  await expect(getCardFront(page)).toHaveText(fronts[16]);
  expect(await moveToCard('Previous', 16)).toBe(fronts[15]);
  for (const position of [17, 18, 19]) {
    expect(await moveToCard('Next', position)).toBe(fronts[position - 1]);
  }
});

test('check 3: a search for "myelin" lists only matching cards, highlighted', async ({ page }) => {
  const expectedFronts = library
    .flatMap(({ cards }) => cards)
    .filter(({ front, back }) => /myelin/i.test(`${front} ${back}`))
    .map(card => card.front);
  // Tall enough for the virtualized list to render every result at once.
  await page.setViewportSize({ width: 390, height: 3000 });

  await openTab(page, 'Search');
  await fillField(page, 'Keyword', 'myelin');

  await expect(getVisibleText(page, `${expectedFronts.length} results`)).toBeVisible();
  const results = page.getByTestId('card-list-item');
  await expect(results).toHaveCount(expectedFronts.length);
  for (const front of expectedFronts) {
    const result = results.filter({ has: page.getByText(front, { exact: true }) });
    const highlight = result.getByTestId('search-match').first();
    await expect(highlight).toHaveText(/^myelin$/i);
    await expect(highlight).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  }
});

test('check 9: tests of 90% and 40% rank The Cell strongest and Blood weakest', async ({
  page,
}) => {
  async function finishTest(chapterTitle: string, correctCount: number) {
    await startSession(page, chapterTitle, 'Test');
    await answerQuestions(page, chapterTitle, { correctCount, wrongCount: 10 - correctCount });
    await pressButton(page, 'Done');
    await goBack(page);
  }
  await openTab(page, 'Dashboard');
  await expect(getVisibleText(page, 'Study some cards to see statistics')).toBeVisible();

  await openTab(page, 'Home');
  await finishTest('The Cell', 9);
  await finishTest('Blood', 4);
  await openTab(page, 'Dashboard');

  await expect(getButton(getSection(page, 'Strongest chapters'), /, score /)).toHaveAccessibleName(
    /^The Cell, score 45, Mastery 0% \(0 of \d+\) · Tests 90% \(1 taken\)$/,
  );
  await expect(getButton(getSection(page, 'Weakest chapters'), /, score /)).toHaveAccessibleName(
    /^Blood, score 20, Mastery 0% \(0 of \d+\) · Tests 40% \(1 taken\)$/,
  );
});
