import { parseArgs } from 'node:util';

import { execa } from 'execa';
import * as v from 'valibot';

import { OUTPUT_DIRECTORY, ScreenshotOptionsSchema } from './options';
import { writeReadmePicture } from './writeReadmePicture';

const { values } = parseArgs({
  options: {
    filter: { type: 'string' },
    language: { type: 'string' },
    'font-scale': { type: 'string' },
    'update-readme': { type: 'boolean' },
  },
});
const { filter } = v.parse(ScreenshotOptionsSchema, values);

const run = execa({
  stdio: 'inherit',
  preferLocal: true,
  env: { FARHOP_SCREENSHOT_OPTIONS: JSON.stringify(values) },
});
await run`playwright test --config test/screenshots/playwright.config.ts --grep ${filter ?? '.'}`;
if (filter === undefined) await run`npm run --silent widgets:gallery`;
if (values['update-readme']) await writeReadmePicture();
console.log(`The screenshots are in ${OUTPUT_DIRECTORY}/`);
