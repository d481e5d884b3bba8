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
const COLOR_SCHEMES = ['dark', 'light'] as const;

type CaptureOptions = { isApp: boolean; colorSchemes: readonly (typeof COLOR_SCHEMES)[number][] };

const options = v.parse(
  ScreenshotOptionsSchema,
  JSON.parse(process.env.FARHOP_SCREENSHOT_OPTIONS ?? '{}'),
);
const { language } = options;
const fontScale = Number(options['font-scale']);
const variantName = fontScale === 1 ? language : `${language}-x${fontScale}`;

/** Imitates the browser's text size setting, which scales the `rem` sizes of a web page. */
async function setRootFontScale(page: Page, scale: number) {
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
  }, scale * 100);
}

async function scrollToStart(page: Page) {
  await page.evaluate(() => {
    // react-native-web replaces `scrollTo` with an animated version.
    for (const element of document.querySelectorAll('div')) element.scrollTop = 0;
  });
}

/** Scrolls the open sheet, or else the screen, to its end. Returns false if nothing scrolled. */
function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    const root = document.querySelector('[role=dialog]') ?? document.body;
    const scrollViews = [...root.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    for (const scrollView of scrollViews) scrollView.scrollTop = scrollView.scrollHeight;
    return scrollViews.some((scrollView) => scrollView.scrollTop > 0);
  });
}

async function writeScreenshots(
  page: Page,
  stateName: string,
  { isApp, colorSchemes }: CaptureOptions,
) {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await page.setViewportSize({ width, height });
    if (isApp) await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

    for (const colorScheme of colorSchemes) {
      await setColorScheme(page, colorScheme);
      await (isApp ? setFontScale : setRootFontScale)(page, fontScale);
      // The first pass ends the transition through which the app notices the insets.
      await waitForLayout(page);
      await scrollToStart(page);
      await waitForLayout(page);
      const directory = join(OUTPUT_DIRECTORY, variantName, `${width}-${colorScheme}`);
      await page.screenshot({ path: join(directory, `${stateName}.png`), fullPage: !isApp });
      if (isApp && (await scrollToEnd(page))) {
        await waitForLayout(page);
        await page.screenshot({ path: join(directory, `${stateName}-end.png`) });
      }
    }
  }
}

test.use({ orderLocale: { language, countryCode: 'GB' } });

for (const [name, scenario] of Object.entries(APP_SCENARIOS)) {
  test(name, ({ page, runScenario }) =>
    runScenario(scenario, async (stateName) => {
      if (language !== 'en') await setAppLanguage(page, language);
      await writeScreenshots(page, stateName, { isApp: true, colorSchemes: COLOR_SCHEMES });
      if (language !== 'en') await setAppLanguage(page, 'en');
    }),
  );
}

// One run for each scheme, because the checkout page styles its card fields and wallet buttons on load.
for (const colorScheme of COLOR_SCHEMES) {
  test.describe(colorScheme, () => {
    // The link page uses the browser's language for everything except the eSIM.
    test.use({ colorScheme, locale: `${language}-GB` });

    for (const [name, scenario] of Object.entries(WEB_SCENARIOS)) {
      test(name, ({ page, runScenario }) =>
        runScenario(scenario, (stateName) =>
          writeScreenshots(page, stateName, { isApp: false, colorSchemes: [colorScheme] }),
        ),
      );
    }
  });
}
