import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './test/e2e/support/chromiumLaunchOptions';

const LAYOUT_TESTS = ['accessibility.test.ts', 'clipping.test.ts'];

export default defineConfig({
  testDir: 'test/e2e',
  projects: [
    { name: 'flows', testIgnore: LAYOUT_TESTS },
    { name: 'layout', testMatch: LAYOUT_TESTS },
  ],
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that passes only on its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  // With FARHOP_CONTROL_URL set, the tests use that running stack. Otherwise the named group sets it.
  webServer: process.env.FARHOP_CONTROL_URL
    ? undefined
    : {
        command: 'node --import tsx test/e2e/support/serveStack.ts',
        wait: { stdout: /Control page: (?<farhop_control_url>\S+)/ },
        timeout: 300_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 100_000 },
      },
});
