import { describe, expect, it } from 'vitest';

import { loadLocalizer } from './localizer';

const { formatter, t } = await loadLocalizer({ language: 'en', countryCode: 'IE' });

describe('formatGb', () => {
  it.each([
    [10_000, '10'],
    [6499, '6.4'],
    [999, '0.99'],
    [45, '0.04'],
    [0, '0'],
  ])('rounds %i MB down to "%s"', (dataMb, expectedText) => {
    expect(formatter.formatGb(dataMb)).toBe(expectedText);
  });
});

describe('formatCompactMoney', () => {
  it.each([
    [1900, '€19'],
    [1950, '€19.50'],
  ])('formats %i cents as "%s"', (cents, expectedText) => {
    expect(formatter.formatCompactMoney(cents, 'EUR')).toBe(expectedText);
  });
});

describe('formatRouteTitle', () => {
  it.each([
    [['JP'], 'Japan'],
    [['PT', 'ES', 'IT'], 'Portugal – Italy'],
  ])('names the route %j "%s"', (countryCodes, expectedTitle) => {
    expect(formatter.formatRouteTitle(countryCodes.map((countryCode) => ({ countryCode })))).toBe(
      expectedTitle,
    );
  });
});

it('follows the number format of the shop country', async () => {
  const localizer = await loadLocalizer({ language: 'en', countryCode: 'DE' });

  expect(localizer.formatter.formatGb(6400)).toBe('6,4');
});

it('selects the plural form by count', () => {
  expect([1, 2].map((count) => t('common.days', { count }))).toEqual(['1 day', '2 days']);
});

it.each([
  ['GB', '19 Jan, 04:37'],
  ['US', 'Jan 19, 4:37 AM'],
])('writes the time beside a date as it does alone in %s', async (countryCode, expectedText) => {
  const localizer = await loadLocalizer({ language: 'en', countryCode });

  const text = localizer.formatter.formatDateTime(new Date(2027, 0, 19, 4, 37).getTime());

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});
