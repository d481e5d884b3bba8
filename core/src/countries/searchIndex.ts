import type { Language } from '../i18n/languages';
import { COUNTRY_CODES, getAlpha3Code, getCountryName, listNativeNames } from './countryNames';
import localAliases from './data/localAliases.json';
import localPlaceNames from './data/localPlaceNames.json';
import placeNames from './data/placeNames.json';
import { listEnglishAliases } from './findCountryCode';
import { splitSearchWords } from './normalizeSearchText';

/** In order of precedence. `name` is the name in the app's language. */
const TERM_KINDS = ['name', 'otherName', 'code', 'place'] as const;
export type TermKind = (typeof TERM_KINDS)[number];

export type SearchTerm = {
  countryCode: string;
  kind: TermKind;
  text: string;
  /** `text` in normalized form. */
  key: string;
  /** The suffixes of `key` that start at its second and later words. */
  wordKeys: string[];
};

export type SearchIndex = {
  /** Sorted by `TERM_KINDS`, then with the most visited countries first. */
  terms: SearchTerm[];
  /** The first of `terms` for each key. */
  termsByKey: Map<string, SearchTerm>;
};

const indexesByLanguage = new Map<Language, SearchIndex>();

function listNames(namesByCountry: Record<string, string>, countryCode: string): string[] {
  return namesByCountry[countryCode]?.split('|') ?? [];
}

function listTexts(kind: TermKind, countryCode: string, language: Language): string[] {
  switch (kind) {
    case 'name':
      return [getCountryName(countryCode, language)];
    case 'otherName':
      return [
        getCountryName(countryCode, 'en'),
        ...listEnglishAliases(countryCode),
        ...listNativeNames(countryCode),
        ...listNames(localAliases, countryCode),
      ];
    case 'code':
      return [countryCode, getAlpha3Code(countryCode)];
    case 'place':
      return [...listNames(placeNames, countryCode), ...listNames(localPlaceNames, countryCode)];
  }
}

function createTerm(kind: TermKind, countryCode: string, text: string): SearchTerm {
  const words = splitSearchWords(text);
  const wordKeys = words.slice(1).map((_word, index) => words.slice(index + 1).join(''));
  return { countryCode, kind, text, key: words.join(''), wordKeys };
}

function buildSearchIndex(language: Language): SearchIndex {
  const countryCodes = [...new Set([...Object.keys(placeNames), ...COUNTRY_CODES])];
  const terms = TERM_KINDS.flatMap((kind) =>
    countryCodes.flatMap((countryCode) =>
      listTexts(kind, countryCode, language).map((text) => createTerm(kind, countryCode, text)),
    ),
  );
  const termsByKey = new Map([...terms].reverse().map((term) => [term.key, term]));
  return { terms, termsByKey };
}

/** Builds the index on the first search in `language`, so that it costs nothing at startup. */
export function getSearchIndex(language: Language): SearchIndex {
  const index = indexesByLanguage.get(language) ?? buildSearchIndex(language);
  indexesByLanguage.set(language, index);
  return index;
}
