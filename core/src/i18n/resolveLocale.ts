import { COUNTRY_CODES } from '../countries';
import type { Locale } from '../schemas/locale';
import { type Language, LANGUAGES } from './languages';

export type PhoneLocale = { languageTag: string; regionCode: string | null };

const DEFAULT_LOCALE: Locale = { language: 'en', countryCode: 'US' };

function findLanguage({ languageTag }: PhoneLocale): Language | undefined {
  const [languageCode] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === languageCode);
}

/** Picks the first supported language and the first country among the phone's preferred locales. */
export function resolveLocale(phoneLocales: PhoneLocale[]): Locale {
  const language = phoneLocales.map(findLanguage).find((candidate) => candidate !== undefined);
  const countryCode = phoneLocales
    .map(({ regionCode }) => regionCode ?? '')
    .find((regionCode) => COUNTRY_CODES.includes(regionCode));
  return {
    language: language ?? DEFAULT_LOCALE.language,
    countryCode: countryCode ?? DEFAULT_LOCALE.countryCode,
  };
}
