import { expect, it } from 'vitest';

import { resolveLanguage, resolveLocale } from './resolveLocale';

it.each([
  ['de-AT', 'de'],
  ['no', 'nb'],
  ['nn-NO', 'nb'],
  ['iw-IL', 'he'],
  ['in_ID', 'id'],
  ['pt-BR', 'pt'],
  ['zh', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-HK', 'zh-Hant'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['sw-KE', 'en'],
])('resolves %s to %s', (languageTag, expectedLanguage) => {
  expect(resolveLanguage([languageTag])).toBe(expectedLanguage);
});

it('takes the next preferred language if the first is unsupported', () => {
  const phoneLocales = [
    { languageTag: 'ca-AD', regionCode: 'AD' },
    { languageTag: 'es-ES', regionCode: 'ES' },
  ];

  expect(resolveLocale(phoneLocales)).toEqual({ language: 'es', countryCode: 'AD' });
});

it('uses the default country for a region that is not a country', () => {
  expect(resolveLocale([{ languageTag: 'es-419', regionCode: '419' }])).toEqual({
    language: 'es',
    countryCode: 'US',
  });
});
