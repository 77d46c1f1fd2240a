import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import path from 'node:path';
import { getVisibleText } from './app';
import { findLayoutViolations } from './findLayoutViolations';

/** The last is the smallest, so axe and the test's next actions run where space is tightest. */
const VIEWPORTS = [
  { width: 768, height: 1024 },
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** `onLayout` fires after one frame, and the render that it triggers is painted in a later one. */
async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (outputDirectory) {
    const [, ...testTitles] = test.info().titlePath;
    await page.screenshot({ path: path.join(outputDirectory, ...testTitles, `${name}.png`) });
  }
}

export async function findAxeViolations(page: Page): Promise<string[]> {
  // Evaluating axe's source is slow, so a page that already has it gets an empty statement instead.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .options({ resultTypes: ['violations'] })
    // The app has no frames, so axe needs no second page in which to merge their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Checks the displayed layout at each viewport, then runs axe. Saves a screenshot of each viewport
 * if `SCREENSHOT_DIRECTORY` is set.
 */
export async function auditCurrentState(page: Page, name: string): Promise<void> {
  await test.step(name, async () => {
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await waitForLayout(page);
      await saveScreenshot(page, `${name} ${viewport.width}`);
      await expect
        .poll(() => page.evaluate(findLayoutViolations), `layout at width ${viewport.width}`)
        .toEqual([]);
    }
    // An overlay's tap guard briefly disables its controls, which axe would report as unfocusable.
    await expect(
      page.getByRole('button', { name: /^(Close|Cancel)$/, disabled: true }),
    ).toBeHidden();
    expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);
  });
}

/** Audits a screen, sheet or dialog once it has loaded and displays `expectedText`. */
export async function auditScreen(
  page: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await auditCurrentState(page, name);
}
