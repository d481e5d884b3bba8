import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  projects: [{ name: 'screenshots' }],
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  webServer: [baseConfig.webServer ?? []].flat().map((server) => ({ ...server, cwd: '../..' })),
});
