import { expect, type Locator, type Page } from '@playwright/test';
import { chooseOption, getSection, goBack, pressButton } from './app';
import { getChapterContent } from './library';

/** Home must be displayed. */
export async function openChapter(page: Page, chapterTitle: string): Promise<void> {
  await pressButton(getSection(page, 'Chapters'), new RegExp(`^${chapterTitle},`));
}

/** Home must be displayed. */
export async function startSession(page: Page, chapterTitle: string, mode: string): Promise<void> {
  await openChapter(page, chapterTitle);
  await chooseOption(page, mode);
  await pressButton(page, 'Start');
  await expectPosition(page, mode, 1);
}

/** `position` is one-based, as displayed. */
export async function expectPosition(page: Page, mode: string, position: number): Promise<void> {
  await expect(page.getByRole('progressbar', { name: mode })).toHaveAccessibleName(
    new RegExp(`^${mode}, ${position} of`),
  );
}

export function getCardFront(page: Page): Locator {
  return page.getByTestId('card-front');
}

export async function rateCard(page: Page, rating: 'Knew it' | "Didn't know"): Promise<void> {
  await pressButton(page, 'Show answer');
  await pressButton(page, rating);
  await page.getByTestId('card-back').waitFor({ state: 'detached' });
}

/** Leaves a session that `startSession` opened. */
export async function returnToHome(page: Page): Promise<void> {
  await goBack(page);
  await goBack(page);
}

async function answerQuestion(page: Page, chapterTitle: string, isCorrect: boolean): Promise<void> {
  const optionButtons = page.getByRole('button', { name: /^[A-D]: / });
  await expect(optionButtons).toHaveCount(4);
  const stem = await page.getByTestId('question-stem').textContent();
  const question = getChapterContent(chapterTitle).questions.find(item => item.stem === stem);
  if (!question) {
    throw new Error(`chapter "${chapterTitle}" has no question with the stem "${stem}"`);
  }
  const { options, correctIndex } = question;
  const optionText = options[isCorrect ? correctIndex : (correctIndex + 1) % options.length];
  await optionButtons.filter({ has: page.getByText(optionText, { exact: true }) }).click();
  await pressButton(page, /^(Next|See results)$/);
}

export async function answerQuestions(
  page: Page,
  chapterTitle: string,
  { correctCount = 0, wrongCount = 0 },
): Promise<void> {
  for (let index = 0; index < correctCount + wrongCount; index++) {
    await answerQuestion(page, chapterTitle, index < correctCount);
  }
}
