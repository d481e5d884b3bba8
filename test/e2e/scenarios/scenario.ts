import type { Locale } from '@farhop/core';
import type { Page } from '@playwright/test';
import type { Firestore } from 'firebase-admin/firestore';

import type { StackInfo } from '../../../dev/backend/control/startControlServer';
import { recordMediaQueries, waitForLayout } from '../layout/displaySettings';
import { test as baseTest } from '../support/fixtures';

/** Receives each state of a scenario while `page` shows it. */
type Inspector = (stateName: string) => Promise<void>;

export type ScenarioContext = {
  page: Page;
  firestore: Firestore;
  stack: StackInfo;
  email: string;
  /** For pages and e-mails. The app is driven in English, and an inspector changes its language. */
  orderLocale: Locale;
  /** Waits until `visibleText` is displayed, then passes the state to the inspector. */
  visit: (stateName: string, visibleText: string | RegExp) => Promise<void>;
};

/** Leads one page through several states, because loading the app costs more than inspecting it. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

type Fixtures = {
  orderLocale: Locale;
  runScenario: (scenario: Scenario, inspect: Inspector) => Promise<void>;
};

export const test = baseTest.extend<Fixtures>({
  reducedMotion: 'reduce',
  actionTimeout: 30_000,
  orderLocale: [{ language: 'en', countryCode: 'GB' }, { option: true }],

  runScenario: ({ page, firestore, stack, email, orderLocale }, use) =>
    use(async (scenario, inspect) => {
      await recordMediaQueries(page);
      await scenario({
        page,
        firestore,
        stack,
        email,
        orderLocale,
        async visit(stateName, visibleText) {
          await page.getByText(visibleText).filter({ visible: true }).first().waitFor();
          await waitForLayout(page);
          await baseTest.step(stateName, () => inspect(stateName));
        },
      });
    }),
});
