import { getBounds, launchApp, openTab, pressButton } from './support/app';
import { findAxeViolations } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(({ page }) => launchApp(page));

test('a wide window shows a phone column with the sample links beside it', async ({ page }) => {
  const column = await getBounds(page.getByRole('main'));
  const sampleLinks = page.getByRole('navigation', { name: 'Sample learners' });

  expect(column.width).toBe(390);
  expect((await getBounds(sampleLinks)).x).toBeGreaterThan(column.x + column.width);
  await expect(sampleLinks).toBeInViewport({ ratio: 1 });
  expect(await findAxeViolations(page)).toEqual([]);
});

for (const [overlayKind, buttonName] of Object.entries({
  sheet: /^Voice language/,
  dialog: /^Reset progress/,
})) {
  test(`a ${overlayKind} is confined to the phone column`, async ({ page }) => {
    const expectedBounds = await getBounds(page.getByRole('main'));

    await openTab(page, 'Settings');
    await pressButton(page, buttonName);

    expect(await getBounds(page.getByRole('dialog'))).toEqual(expectedBounds);
  });
}
