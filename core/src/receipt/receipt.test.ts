import { describe, expect, it } from 'vitest';

import { createTestNetwork } from '../../test/testCatalog';
import { loadLocalizer } from '../i18n';
import { describePurchase } from './describePurchase';
import { buildPriceRows } from './priceRows';

const localizer = await loadLocalizer({ language: 'en', countryCode: 'IE' });

const stops = [
  { countryCode: 'PT', networks: [createTestNetwork('PT', 'NOS', 100, 20)] },
  { countryCode: 'ES', networks: [createTestNetwork('ES', 'Orange', 120, 24)] },
];
const plan = {
  kind: 'order' as const,
  currency: 'EUR',
  stops,
  dataGb: 10,
  days: 14,
  price: { dataCents: 1200, daysCents: 616, roundingCents: 84, totalCents: 1900 },
};
const topUp = {
  kind: 'topUp' as const,
  currency: 'EUR',
  addGb: 5,
  addDays: 0,
  addStops: [],
  price: { dataCents: 600, daysCents: 0, roundingCents: 0, totalCents: 600 },
};

describe('buildPriceRows', () => {
  it('shows the unit prices and the rounding of a plan', () => {
    expect(buildPriceRows(localizer, plan)).toEqual([
      { id: 'data', label: '10 GB × €1.20', amount: '€12.00' },
      { id: 'days', label: '14 days × €0.44', amount: '€6.16' },
      { id: 'rounding', label: 'Rounded up', amount: '€0.84' },
    ]);
  });

  it('omits the rows of a top-up that cost nothing', () => {
    expect(buildPriceRows(localizer, topUp)).toEqual([
      { id: 'data', label: 'Data', amount: '€6.00' },
    ]);
  });
});

describe('describePurchase', () => {
  it('names the data, days and countries of a plan', () => {
    expect(describePurchase(localizer, plan)).toEqual({
      title: '10 GB · 14 days',
      subtitle: 'Portugal, Spain',
      countryCodes: ['PT', 'ES'],
    });
  });

  it.each([
    [{}, '+5 GB'],
    [{ addGb: 0, addDays: 1 }, '+1 day'],
    [{ addDays: 3, addStops: stops }, '+5 GB, +3 days, Portugal, Spain'],
  ])('lists only what a top-up adds (%#)', (additions, expectedSubtitle) => {
    expect(describePurchase(localizer, { ...topUp, ...additions }).subtitle).toBe(expectedSubtitle);
  });
});
