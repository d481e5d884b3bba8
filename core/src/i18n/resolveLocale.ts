import { COUNTRY_CODES } from '../countries';
import type { Locale } from '../schemas/locale';
import { type Language, LANGUAGES } from './languages';

export type PhoneLocale = { languageTag: string; regionCode: string | null };

const DEFAULT_LOCALE: Locale = { language: 'en', countryCode: 'US' };

// Android still reports the withdrawn codes "iw" and "in".
const LANGUAGE_ALIASES: Record<string, string> = {
  iw: 'he',
  in: 'id',
  no: 'nb',
  nn: 'nb',
  yue: 'zh-Hant',
};
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** The script decides if there is one, since it precedes the region: zh-Hans-HK is simplified. */
function resolveChinese(scriptOrRegion: string): Language {
  return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
}

function findLanguage(languageTag: string): Language | undefined {
  const [languageCode = '', nextSubtag = ''] = languageTag.toLowerCase().split(/[-_]/);
  if (languageCode === 'zh') return resolveChinese(nextSubtag);
  const canonicalCode = LANGUAGE_ALIASES[languageCode] ?? languageCode;
  return LANGUAGES.find((language) => language === canonicalCode);
}

/** Picks the first supported language among BCP 47 tags in order of preference. */
export function resolveLanguage(languageTags: string[]): Language {
  const language = languageTags.map(findLanguage).find((candidate) => candidate !== undefined);
  return language ?? DEFAULT_LOCALE.language;
}

/** Picks the first supported language and the first country among the phone's preferred locales. */
export function resolveLocale(phoneLocales: PhoneLocale[]): Locale {
  const countryCode = phoneLocales
    .map(({ regionCode }) => regionCode ?? '')
    .find((regionCode) => COUNTRY_CODES.includes(regionCode));
  return {
    language: resolveLanguage(phoneLocales.map(({ languageTag }) => languageTag)),
    countryCode: countryCode ?? DEFAULT_LOCALE.countryCode,
  };
}
