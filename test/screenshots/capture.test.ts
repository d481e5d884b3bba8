import { join } from 'node:path';

import type { Page } from '@playwright/test';
import * as v from 'valibot';

import {
  setAppLanguage,
  setColorScheme,
  setFontScale,
  waitForLayout,
} from '../e2e/layout/displaySettings';
import { APP_SCENARIOS, test, WEB_SCENARIOS } from '../e2e/scenarios';
import { OUTPUT_DIRECTORY, ScreenshotOptionsSchema } from './options';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

const options = v.parse(
  ScreenshotOptionsSchema,
  JSON.parse(process.env.FARHOP_SCREENSHOT_OPTIONS ?? '{}'),
);
const { language } = options;
const fontScale = Number(options['font-scale']);
const variantName = fontScale === 1 ? language : `${language}-x${fontScale}`;

async function writeScreenshots(page: Page, stateName: string, { isApp }: { isApp: boolean }) {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    if (isApp) await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      if (isApp) await setFontScale(page, fontScale);
      // The first pass ends the transition through which the app notices the insets.
      await waitForLayout(page);
      await page.evaluate(() =>
        document.querySelectorAll('div').forEach((element) => element.scrollTo(0, 0)),
      );
      await waitForLayout(page);
      const directory = join(OUTPUT_DIRECTORY, variantName, `${width}-${colorScheme}`);
      await page.screenshot({ path: join(directory, `${stateName}.png`), fullPage: !isApp });
    }
  }
}

test.use({ orderLocale: { language, countryCode: 'GB' } });

for (const [name, scenario] of Object.entries(APP_SCENARIOS)) {
  test(name, ({ page, runScenario }) =>
    runScenario(scenario, async (stateName) => {
      if (language !== 'en') await setAppLanguage(page, language);
      await writeScreenshots(page, stateName, { isApp: true });
      if (language !== 'en') await setAppLanguage(page, 'en');
    }),
  );
}

for (const [name, scenario] of Object.entries(WEB_SCENARIOS)) {
  test(name, ({ page, runScenario }) =>
    runScenario(scenario, (stateName) => writeScreenshots(page, stateName, { isApp: false })),
  );
}
