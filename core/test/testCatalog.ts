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

const OTHER_COUNTRY_CODES = ['FR', 'IT', 'DE', 'AT', 'JP', 'ID', 'CN', 'US'];

/** Spain has three networks, of which Orange is the cheapest for 5 GB and 10 days. */
export const TEST_CATALOG: Catalog = {
  version: 1,
  currency: 'EUR',
  importedAt: 0,
  countries: [
    { code: 'PT', networks: [NOS] },
    { code: 'ES', networks: [MOVISTAR, ORANGE, VODAFONE] },
    ...OTHER_COUNTRY_CODES.map((code) => ({
      code,
      networks: [createTestNetwork(code, 'Telecom', 100, 10)],
    })),
  ],
};
