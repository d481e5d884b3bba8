import type { Page } from '@playwright/test';

import { LANGUAGES } from '../../core/src/i18n/languages';
import { setAppLanguage, setFontScale, waitForLayout } from './layout/displaySettings';
import { findClippedText } from './layout/findClippedText';
import { MAIN_SCENARIOS, test } from './scenarios';
import { expect } from './support/fixtures';

const MAX_FRAME_COUNT = 10;

/** The route's list takes its height from `onLayout`, some frames after its text has changed. */
async function findPersistentClipping(page: Page, allowsWordBreaks: boolean) {
  for (let frameCount = 0; ; frameCount++) {
    const problems = await findClippedText(page, { allowsWordBreaks });
    if (problems.length === 0 || frameCount === MAX_FRAME_COUNT) return problems;
    await waitForLayout(page);
  }
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, scenario] of Object.entries(MAIN_SCENARIOS)) {
  test(`no text is clipped in the scenario ${name}, in any language at 100 % and 200 %`, async ({
    page,
    runScenario,
  }) => {
    const problems: string[] = [];

    await runScenario(scenario, async (stateName) => {
      for (const language of LANGUAGES) {
        await setAppLanguage(page, language);
        for (const fontScale of [2, 1]) {
          await setFontScale(page, fontScale);
          // At 200 %, a compound word can be wider than the screen.
          const allowsWordBreaks = fontScale > 1 && language !== 'en';
          for (const problem of await findPersistentClipping(page, allowsWordBreaks))
            problems.push(`${stateName}, ${language}, ×${fontScale}: ${problem}`);
        }
      }
      await setAppLanguage(page, 'en');
    });

    expect(problems).toEqual([]);
  });
}

const DEFECTS = [
  {
    style: 'width: 40px; white-space: nowrap; overflow: hidden; text-overflow: ellipsis',
    problem: 'overflows horizontally',
  },
  { style: 'margin-left: 300px; width: 200px', problem: 'overflows horizontally' },
  { style: 'width: 80px; height: 20px; overflow: hidden', problem: 'overflows vertically' },
  { style: 'width: 40px; overflow-wrap: anywhere', problem: 'breaks inside "Continue"' },
];

for (const { style, problem } of DEFECTS) {
  test(`the clipping check reports text with ${style}`, async ({ page }) => {
    await page.setContent(`<html lang="en"><p style="${style}">Continue to payment</p>`);

    expect(await findClippedText(page)).toEqual([`"Continue to payment" ${problem}`]);
  });
}
