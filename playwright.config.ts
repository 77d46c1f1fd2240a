import { defineConfig } from '@playwright/test';
import { findChromium } from './test/support/findChromium';

// A development build keeps React's warnings, which fail a test. `outDir` is relative to `dev/`.
const VITE_OPTIONS =
  '--config dev/vite.config.mts --mode development --outDir ../build/browser-tests';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    // React Navigation warns about minified component names.
    command: `npx vite build ${VITE_OPTIONS} --minify false && npx vite preview ${VITE_OPTIONS} --port 0`,
    env: { NODE_ENV: 'development', NO_COLOR: '1', FORCE_COLOR: '0' },
    // Playwright exports the named group as PLAYWRIGHT_TEST_BASE_URL, the default `baseURL`.
    wait: { stdout: /(?<playwright_test_base_url>http:\/\/127\.0\.0\.1:\d+)/ },
  },
});
