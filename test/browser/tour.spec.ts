import type { Page } from '@playwright/test';
import { SAMPLE_PROFILES } from '../../dev/samples/profiles';
import { launchApp } from './support/app';
import { test } from './support/fixtures';
import { tourDashboard, tourEmptyDashboard } from './tours/dashboard';
import { tourOwnCard } from './tours/ownCard';
import { tourSearchAndSettings } from './tours/searchAndSettings';
import { tourStudyModes, tourTestResults } from './tours/study';

// Otherwise axe could measure contrast while a dialog is fading in.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

// Each tour starts and ends on Home, so that all of a learner's tours share one launch.
test.describe.configure({ timeout: 480_000 });

async function runSharedTours(page: Page) {
  await tourStudyModes(page);
  await tourOwnCard(page);
  await tourSearchAndSettings(page);
}

test('every screen fits and is accessible for a new user', async ({ page }) => {
  await launchApp(page);
  await tourEmptyDashboard(page);
  await tourTestResults(page);
  await runSharedTours(page);
});

for (const { id } of SAMPLE_PROFILES) {
  test(`every screen fits and is accessible for the sample ${id}`, async ({ page }) => {
    await launchApp(page, `/?sample=${id}`);
    await tourDashboard(page);
    await runSharedTours(page);
  });
}
