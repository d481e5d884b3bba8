import type { Language } from '../i18n/languages';
import { matchTerms, type MatchType } from './matchTerms';
import { normalizeSearchText } from './normalizeSearchText';
import { getSearchIndex, type TermKind } from './searchIndex';

export type CountrySearch = {
  query: string;
  language: Language;
  /** The covered countries. */
  countryCodes: string[];
};

export type CountryMatch = {
  countryCode: string;
  isCovered: boolean;
  matchType: MatchType;
  termKind: TermKind;
  /** The name, code or place that matched, such as "Bali". */
  matchedText: string;
};

/** Returns the best match of each country, covered or not, best first. */
export function matchCountries({ query, language, countryCodes }: CountrySearch): CountryMatch[] {
  const key = normalizeSearchText(query);
  if (key === '') return [];

  const coveredCodes = new Set(countryCodes);
  const matchesByCountry = new Map<string, CountryMatch>();
  for (const { term, matchType } of matchTerms(getSearchIndex(language).terms, key)) {
    if (matchesByCountry.has(term.countryCode)) continue;
    matchesByCountry.set(term.countryCode, {
      countryCode: term.countryCode,
      isCovered: coveredCodes.has(term.countryCode),
      matchType,
      termKind: term.kind,
      matchedText: term.text,
    });
  }
  return [...matchesByCountry.values()];
}

/**
 * Returns the codes of the covered matches, best first. If `query` is the name of a country that
 * is not covered, no partial match replaces it: "Niger" never resolves to Nigeria.
 */
export function searchCountries(search: CountrySearch): string[] {
  const matches = matchCountries(search);
  const [bestMatch] = matches;
  const isUncoveredName =
    bestMatch?.matchType === 'exact' && bestMatch.termKind !== 'code' && !bestMatch.isCovered;
  return matches
    .filter((match) => match.isCovered && (!isUncoveredName || match.matchType === 'exact'))
    .map((match) => match.countryCode);
}
