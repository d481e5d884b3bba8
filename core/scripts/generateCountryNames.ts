// Hermes has no Intl.DisplayNames, so country names are generated from Node's CLDR data.
import { writeFileSync } from 'node:fs';

import { LANGUAGES } from '../src/i18n/languages';

const OUTPUT_URL = new URL('../src/countries/countryNames.generated.json', import.meta.url);
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

// CLDR regions that ISO 3166-1 does not assign. Kosovo (XK) stays, since carriers use its code.
const NON_ISO_CODES = new Set('AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' '));

function listCountryCodes(): string[] {
  const englishNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter((code) => englishNames.of(code) !== undefined && !NON_ISO_CODES.has(code))
    .filter((code) => new Intl.Locale(`und-${code}`).region === code);
}

function joinCountryNames(countryCodes: string[], language: string): string {
  const longNames = new Intl.DisplayNames(language, { type: 'region' });
  const shortNames = new Intl.DisplayNames(language, { type: 'region', style: 'short' });
  const usesShortName = (code: string): boolean => ['HK', 'MO', 'PS'].includes(code);
  return countryCodes
    .map((code) => (usesShortName(code) ? shortNames : longNames).of(code))
    .join('|');
}

const countryCodes = listCountryCodes();
const names = Object.fromEntries(
  LANGUAGES.map((language) => [language, joinCountryNames(countryCodes, language)]),
);
writeFileSync(OUTPUT_URL, `${JSON.stringify({ codes: countryCodes.join('|'), names }, null, 2)}\n`);
