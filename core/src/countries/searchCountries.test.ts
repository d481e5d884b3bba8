import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '../i18n/languages';
import { COUNTRY_CODES, getCountryName } from './countryNames';
import { matchCountries, searchCountries } from './searchCountries';

const search = (query: string, countryCodes = COUNTRY_CODES) =>
  searchCountries({ query, language: 'en', countryCodes });

const excludeCountry = (countryCode: string) =>
  COUNTRY_CODES.filter((code) => code !== countryCode);

describe('searchCountries', () => {
  it.each(LANGUAGES)('ranks each exact country name first in %s', (language) => {
    const firstNames = COUNTRY_CODES.map((code) => {
      const query = getCountryName(code, language);
      const [firstCode = ''] = searchCountries({ query, language, countryCodes: COUNTRY_CODES });
      return getCountryName(firstCode, language);
    });
    expect(firstNames).toEqual(COUNTRY_CODES.map((code) => getCountryName(code, language)));
  });

  describe.each(
    Object.entries({
      'a name that starts other names': { Niger: 'NE', Guinea: 'GN', Dominica: 'DM', Sudan: 'SD' },
      'the start of a name': { port: 'PT', s: 'ES', 'new z': 'NZ', zealand: 'NZ', 'st luc': 'LC' },
      'a native name': {
        Deutschland: 'DE',
        espana: 'ES',
        Suisse: 'CH',
        ελλαδα: 'GR',
        日本: 'JP',
        ไทย: 'TH',
        대한민: 'KR',
        مغرب: 'MA',
        भारत: 'IN',
      },
      'a code': { de: 'DE', NA: 'NA', JPN: 'JP', che: 'CH' },
      'an alias': { UK: 'GB', 'U.S.A.': 'US', Holland: 'NL', Turkey: 'TR', 'Ivory Coast': 'CI' },
      'a place': { Bali: 'ID', Dubai: 'AE', Tenerife: 'ES', Scotland: 'GB', Ouagadougou: 'BF' },
      'a place in another language': { Lissabon: 'PT', Париж: 'FR', ぱり: 'FR', 曼谷: 'TH' },
      'any case, accent or spacing': {
        '  FRANCE ': 'FR',
        "cote d'ivoire": 'CI',
        hongkong: 'HK',
        İSTANBUL: 'TR',
        tromso: 'NO',
        ＪＡＰＡＮ: 'JP',
        'the gambia': 'GM',
        'Saint Kitts and Nevis': 'KN',
      },
      'one typo': {
        Protugal: 'PT',
        Germny: 'DE',
        Thailland: 'TH',
        Columbia: 'CO',
        Barcelna: 'ES',
        Swizerl: 'CH',
      },
    }),
  )('by %s', (_title, expectedCodes) => {
    it.each(Object.entries(expectedCodes))('ranks first for "%s": %s', (query, expectedCode) => {
      expect(search(query)[0]).toBe(expectedCode);
    });
  });

  it.each([
    ['Hong Kong', 'HK'],
    ['Hong Kng', 'HK'],
    ['Puerto Rico', 'PR'],
    ['San Juan', 'PR'],
    ['Niger', 'NE'],
    ['Iran', 'IR'],
    ['Dominica', 'DM'],
    ['Ireland', 'IE'],
    ['North Korea', 'KP'],
  ])('returns no other country for "%s" when %s is not covered', (query, uncoveredCode) => {
    expect(search(query, excludeCountry(uncoveredCode))).toEqual([]);
  });

  it.each(['', '   ', '?!', 'qqqqq', '(.*)'])('returns nothing for "%s"', (query) => {
    expect(search(query)).toEqual([]);
  });

  it('returns each country that shares a place', () => {
    expect(search('Patagonia')).toEqual(['AR', 'CL']);
  });
});

describe('matchCountries', () => {
  it('reports the place that matched', () => {
    expect(matchCountries({ query: 'tener', language: 'en', countryCodes: ['ES'] })).toEqual([
      {
        countryCode: 'ES',
        isCovered: true,
        matchType: 'prefix',
        termKind: 'place',
        matchedText: 'Tenerife',
      },
    ]);
  });

  it('lists an uncovered exact match before a covered partial match', () => {
    expect(matchCountries({ query: 'Niger', language: 'en', countryCodes: ['NG'] })).toMatchObject([
      { countryCode: 'NE', isCovered: false },
      { countryCode: 'NG', isCovered: true },
    ]);
  });
});
