import { describe, expect, it } from 'vitest';

import { listTranslatedLanguages } from '../../test/locales/readTranslations';
import { addDirectionMarks } from './bidi';
import { LANGUAGES } from './languages';
import { loadLocalizer } from './localizer';

const MID_JANUARY = Date.UTC(2027, 0, 15, 12);

it('offers the 32 languages that have a locale file', () => {
  expect(LANGUAGES).toHaveLength(32);
  expect([...LANGUAGES].sort()).toEqual(listTranslatedLanguages().sort());
});

it.each(['BR', 'PT'])('uses the same Portuguese plural forms in %s', async (countryCode) => {
  const { t } = await loadLocalizer({ language: 'pt', countryCode });

  expect([0, 1, 2].map((count) => t('common.days', { count }))).toEqual([
    '0 dia',
    '1 dia',
    '2 dias',
  ]);
});

it('formats the numbers of a string for the shop country', async () => {
  const { t } = await loadLocalizer({ language: 'en', countryCode: 'DE' });

  expect(t('common.days', { count: 1200 })).toBe('1.200 days');
});

it('uses the Gregorian calendar in Thailand', async () => {
  const { formatter } = await loadLocalizer({ language: 'th', countryCode: 'TH' });

  expect(formatter.formatFullDate(MID_JANUARY)).toContain('2027');
});

describe('Arabic in Saudi Arabia', async () => {
  const { t, formatter } = await loadLocalizer({ language: 'ar', countryCode: 'SA' });

  it('writes strings, amounts and dates with the digits 0-9', () => {
    expect(t('common.days', { count: 14 })).toContain('14');
    expect(formatter.formatGb(6400)).toBe('6.4');
    expect(formatter.formatMoney(123_450, 'EUR')).toContain('1,234.50');
    expect(formatter.formatFullDate(MID_JANUARY)).toMatch(/^1[56] يناير 2027$/);
  });

  it('isolates an interpolated e-mail address', () => {
    expect(t('email.support', { email: '1@example.com' })).toContain('\u20681@example.com\u2069');
  });

  it('leaves a shared link without an invisible character after it', () => {
    const url = 'https://shop.example/esim#token';

    expect(t('manage.share.message', { route: 'اليابان', url })).toMatch(/esim#token(\s|$)/);
  });
});

it.each([
  ['eSIM جاهزة', '\u200feSIM جاهزة'],
  ['شريحة eSIM', 'شريحة eSIM'],
  ['عنوان SM-DP+', 'عنوان SM-DP+\u200e'],
  ['+\u20685\u2069', '\u2068+5\u2069'],
  ['Farhop', 'Farhop'],
])('adds only the direction marks that "%s" needs', (text, expectedText) => {
  expect(addDirectionMarks(text)).toBe(expectedText);
});
