import { COUNTRY_CODES, getAlpha3Code, getCountryName } from './countryNames';
import englishAliases from './data/englishAliases.json';
import { normalizeSearchText } from './normalizeSearchText';

const aliasesByCountry: Partial<Record<string, string>> = englishAliases;

let countryCodesByKey: Map<string, string> | undefined;

export function listEnglishAliases(countryCode: string): string[] {
  return aliasesByCountry[countryCode]?.split('|') ?? [];
}

function indexCountryCodes(): Map<string, string> {
  return new Map(
    COUNTRY_CODES.flatMap((code) =>
      [code, getAlpha3Code(code), getCountryName(code, 'en'), ...listEnglishAliases(code)].map(
        (name): [string, string] => [normalizeSearchText(name), code],
      ),
    ),
  );
}

/**
 * Resolves an ISO code, an English name or an English alias, ignoring case, accents and
 * punctuation. Returns null for a typo, a city or an ambiguous name such as "Congo".
 */
export function findCountryCode(nameOrCode: string): string | null {
  countryCodesByKey ??= indexCountryCodes();
  return countryCodesByKey.get(normalizeSearchText(nameOrCode)) ?? null;
}
