import type { Catalog, Network } from '../src';

export function createTestNetwork(
  countryCode: string,
  name: string,
  pricePerGbCents: number,
  basePerDayCents: number,
): Network {
  const id = `${countryCode}-${name}`.toLowerCase();
  return { id, countryCode, name, technology: '5G', pricePerGbCents, basePerDayCents };
}

export const NOS = createTestNetwork('PT', 'NOS', 100, 10);
export const MOVISTAR = createTestNetwork('ES', 'Movistar', 160, 12);
export const ORANGE = createTestNetwork('ES', 'Orange', 100, 10);
export const VODAFONE = createTestNetwork('ES', 'Vodafone', 80, 30);

function createCountry(code: string, name: string, pricePerGbCents = 100, basePerDayCents = 10) {
  return { code, networks: [createTestNetwork(code, name, pricePerGbCents, basePerDayCents)] };
}

/** Spain has three networks, of which Orange is the cheapest for 5 GB and 10 days. */
export const TEST_CATALOG: Catalog = {
  version: 1,
  currency: 'EUR',
  importedAt: 0,
  countries: [
    { code: 'PT', networks: [NOS] },
    { code: 'ES', networks: [MOVISTAR, ORANGE, VODAFONE] },
    createCountry('FR', 'Bouygues'),
    createCountry('IT', 'WindTre'),
    createCountry('GR', 'Cosmote'),
    createCountry('DE', 'O2'),
    createCountry('IE', 'Three'),
    createCountry('JP', 'SoftBank', 200, 30),
    createCountry('US', 'Verizon', 200, 30),
    createCountry('TH', 'AIS', 150, 20),
  ],
};
