import type { Language } from '../i18n/languages';
import { getCountryName } from './countryNames';

/** Sorts by name, in the alphabetical order of `language`. */
export function sortCountryCodes(countryCodes: string[], language: Language): string[] {
  const collator = new Intl.Collator(language);
  return [...countryCodes].sort((first, second) =>
    collator.compare(getCountryName(first, language), getCountryName(second, language)),
  );
}
