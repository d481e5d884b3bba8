import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    env: { METADATA_SERVER_DETECTION: 'none' },
    // Files share their worker's modules: loading firebase-admin anew takes longer than most tests.
    isolate: false,
    unstubEnvs: true,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: [
            '{core,backend,dev/backend,dev/runner}/**/*.test.{ts,tsx}',
            'test/{locales,native}/*.test.ts',
          ],
        },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['test/{rules,integration}/**/*.test.ts'],
          globalSetup: 'test/support/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
