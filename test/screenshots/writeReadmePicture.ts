import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/chromiumLaunchOptions';
import { OUTPUT_DIRECTORY } from './options';

const OUTPUT_PATH = 'docs/screens.png';
const STATE_NAMES = ['shop-route', 'plan', 'delivery', 'my-esim-active'];

const STYLE_SHEET = `
  body { display: flex; gap: 24px; width: max-content; margin: 0 }
  img { width: 340px; border: 1px solid #d9d9de; border-radius: 40px }`;

/** Puts four of the English screenshots side by side, on a transparent background. */
export async function writeReadmePicture() {
  const images = STATE_NAMES.map((stateName) => {
    const base64 = readFileSync(
      join(OUTPUT_DIRECTORY, 'en/390-light', `${stateName}.png`),
      'base64',
    );
    return `<img src="data:image/png;base64,${base64}">`;
  });

  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage();
    await page.setContent(`<!doctype html><style>${STYLE_SHEET}</style>${images.join('')}`);
    await page.locator('body').screenshot({ path: OUTPUT_PATH, omitBackground: true });
  } finally {
    await browser.close();
  }
}
