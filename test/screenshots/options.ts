import * as v from 'valibot';

import { LANGUAGES } from '../../core/src/i18n/languages';

export const OUTPUT_DIRECTORY = 'screenshots';

export const ScreenshotOptionsSchema = v.object({
  language: v.optional(v.picklist(LANGUAGES), 'en'),
  'font-scale': v.optional(v.pipe(v.string(), v.decimal('--font-scale must be a number')), '1'),
  filter: v.optional(v.string()),
});
