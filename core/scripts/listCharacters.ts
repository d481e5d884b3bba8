import { availableLocales } from 'cldr-core/availableLocales.json';

import { COUNTRY_CODES } from '../src/countries';
import { type Formatter, type Language, LANGUAGE_NAMES, loadLocalizer } from '../src/i18n';
import { loadTranslations } from '../src/i18n/loadTranslations';
import { DAY_MS, HOUR_MS } from '../src/units';

const CURRENCIES = ['EUR', 'USD', 'GBP'];
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;

// A step of 15 days and 1 hour reaches every month, weekday and hour of the day.
const SAMPLE_TIMESTAMPS = Array.from(
  { length: 25 },
  (_value, index) => Date.UTC(2027, 0, 1) + index * (15 * DAY_MS + HOUR_MS),
);

/** The countries in which `language` has its own formats, and one in which it has the default ones. */
function listFormatCountries(language: Language): string[] {
  return [
    'AQ',
    ...COUNTRY_CODES.filter((code) => availableLocales.full.includes(`${language}-${code}`)),
  ];
}

function formatSamples(formatter: Formatter): string[] {
  return [
    formatter.formatRouteTitle([{ countryCode: 'PT' }, { countryCode: 'IT' }]),
    ...COUNTRY_CODES.map(formatter.formatCountry),
    ...CURRENCIES.map((currency) => formatter.formatMoney(-1_234_567_890, currency)),
    ...SAMPLE_TIMESTAMPS.flatMap((timestamp) =>
      [
        formatter.formatTime,
        formatter.formatFullDate,
        formatter.formatDateTime,
        formatter.formatWeekday,
      ].map((format) => format(timestamp)),
    ),
  ];
}

/** The visible characters of the strings, country names, amounts and dates of `language`. */
export async function listCharacters(language: Language): Promise<string[]> {
  const localizers = await Promise.all(
    listFormatCountries(language).map((countryCode) => loadLocalizer({ language, countryCode })),
  );
  const texts = [
    LANGUAGE_NAMES[language],
    JSON.stringify(await loadTranslations(language)),
    ...localizers.flatMap(({ formatter }) => formatSamples(formatter)),
  ];
  return [...new Set(texts.join(''))].filter((character) => !INVISIBLE_CHARACTER.test(character));
}
