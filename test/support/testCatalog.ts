import type { Catalog, Country, Locale, Network } from '@farhop/core';

type NetworkRow = [name: string, pricePerGbCents: number, basePerDayCents: number];

function createCountry(code: string, rows: NetworkRow[]): Country {
  const networks = rows.map(([name, pricePerGbCents, basePerDayCents], index): Network => ({
    id: `${code}-${name}`.toLowerCase(),
    countryCode: code,
    name,
    technology: index === 0 ? '4G' : '5G',
    pricePerGbCents,
    basePerDayCents,
  }));
  return { code, networks };
}

/** Nine countries, one more than a route can have. The first network of each is its cheapest. */
export const TEST_CATALOG: Catalog = {
  version: 1,
  currency: 'EUR',
  importedAt: 0,
  countries: [
    createCountry('FR', [
      ['SFR', 100, 20],
      ['Orange', 150, 30],
    ]),
    createCountry('IT', [
      ['Iliad', 120, 20],
      ['TIM', 160, 30],
    ]),
    createCountry('JP', [['KDDI', 300, 50]]),
    createCountry('ES', [['Movistar', 100, 20]]),
    createCountry('DE', [['O2', 100, 20]]),
    createCountry('PT', [['MEO', 100, 20]]),
    createCountry('AT', [['A1', 100, 20]]),
    createCountry('NL', [['KPN', 100, 20]]),
    createCountry('BE', [['Proximus', 100, 20]]),
  ],
};

/** Costs 10 days × (20 + 20) + 5 GB × 120 = 1,000 cents. */
export const TEST_PLAN = {
  stops: [
    { countryCode: 'FR', networkIds: ['fr-sfr'] },
    { countryCode: 'IT', networkIds: ['it-iliad'] },
  ],
  dataGb: 5,
  days: 10,
};

export const TEST_LOCALE: Locale = { language: 'en', countryCode: 'GB' };
