import type { Locator, Page } from '@playwright/test';
import type { RootScreenName } from '../../../src/types/routes';

/** Covers the simulation of the largest sample on a busy machine. */
const LAUNCH_TIMEOUT_MS = 90_000;

/** Matches the URL of the bundle that holds the chapter files. */
export const CONTENT_URL_PATTERN = /allChapters/;

type Scope = Page | Locator;
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getSection(scope: Scope, name: Name): Locator {
  return scope.getByRole('group', { name, exact: true });
}

/** Excludes the screens that stay mounted beneath the displayed one. */
export function getVisibleText(scope: Scope, text: Name): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(scope: Scope, name: Name): Promise<void> {
  await getButton(scope, name).click();
}

export async function chooseOption(scope: Scope, name: Name): Promise<void> {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).fill(text);
}

export async function openTab(page: Page, name: RootScreenName): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page): Promise<void> {
  await pressButton(page, 'Go back');
}

export async function closeDialog(page: Page, buttonName = 'Close'): Promise<void> {
  const dialog = page.getByRole('dialog');
  await pressButton(dialog, buttonName);
  await dialog.waitFor({ state: 'detached' });
}

export async function waitForHome(page: Page): Promise<void> {
  await getSection(page, 'Chapters').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function launchApp(page: Page, url = '/'): Promise<void> {
  await page.goto(url);
  await waitForHome(page);
}

export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForHome(page);
}

export async function getBounds(locator: Locator) {
  const bounds = await locator.boundingBox();
  if (bounds === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  return bounds;
}
