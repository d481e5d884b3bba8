import type { Language } from '../i18n/languages';
import generated from './countryNames.generated.json';

/** ISO 3166-1 alpha-2 codes, and XK for Kosovo. */
export const COUNTRY_CODES = generated.codes.split('|');

const namesByLanguage = new Map<Language, Map<string, string | undefined>>();

function parseCountryNames(language: Language): Map<string, string | undefined> {
  const names = generated.names[language].split('|');
  return new Map(COUNTRY_CODES.map((code, index) => [code, names[index]]));
}

/** Returns `countryCode` itself if it is not in `COUNTRY_CODES`. */
export function getCountryName(countryCode: string, language: Language): string {
  const names = namesByLanguage.get(language) ?? parseCountryNames(language);
  namesByLanguage.set(language, names);
  return names.get(countryCode) ?? countryCode;
}
