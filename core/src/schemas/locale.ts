import * as v from 'valibot';

import { LANGUAGES } from '../i18n/languages';
import { CountryCodeSchema } from './primitives';

/** The language and country chosen in the shop. */
export const LocaleSchema = v.object({
  language: v.picklist(LANGUAGES),
  countryCode: CountryCodeSchema,
});
export type Locale = v.InferOutput<typeof LocaleSchema>;
