import type { Catalog } from '@farhop/core';

import { TEST_CATALOG } from './testCatalog';

/** TEST_CATALOG as after an import that multiplies every price by `priceFactor`. */
export function createRepricedCatalog(version: number, priceFactor: number): Catalog {
  const countries = TEST_CATALOG.countries.map(({ code, networks }) => ({
    code,
    networks: networks.map((network) => ({
      ...network,
      pricePerGbCents: network.pricePerGbCents * priceFactor,
      basePerDayCents: network.basePerDayCents * priceFactor,
    })),
  }));
  return { ...TEST_CATALOG, version, countries };
}
