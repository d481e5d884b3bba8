import type { Catalog, Country } from '@farhop/core';

/** Each network is `[name, pricePerGbCents, basePerDayCents]`, and has an id like `es-orange`. */
function createCountry(code: string, ...networks: [string, number, number][]): Country {
  return {
    code,
    networks: networks.map(([name, pricePerGbCents, basePerDayCents]) => ({
      id: `${code}-${name}`.toLowerCase(),
      countryCode: code,
      name,
      technology: '5G',
      pricePerGbCents,
      basePerDayCents,
    })),
  };
}

export const testCatalog: Catalog = {
  version: 1,
  currency: 'EUR',
  importedAt: 0,
  countries: [
    createCountry('PT', ['NOS', 100, 10], ['MEO', 120, 10]),
    createCountry('ES', ['Movistar', 160, 20], ['Orange', 100, 10], ['Vodafone', 200, 10]),
    createCountry('FR', ['Bouygues', 100, 10]),
    createCountry('IT', ['WindTre', 100, 10]),
    createCountry('GR', ['Cosmote', 100, 10]),
    createCountry('DE', ['O2', 100, 10]),
    createCountry('IE', ['Three', 100, 10]),
    createCountry('JP', ['SoftBank', 200, 30]),
    createCountry('US', ['Verizon', 200, 30]),
    createCountry('TH', ['AIS', 150, 20]),
  ],
};
