import { describe, expect, it } from 'vitest';

import { createTestNetwork, ORANGE, TEST_CATALOG } from '../../test/testCatalog';
import { repriceStops, resolveStops } from './resolveStops';

describe('resolveStops', () => {
  it('attaches the networks of the catalog', () => {
    expect(resolveStops(TEST_CATALOG, [{ countryCode: 'ES', networkIds: ['es-orange'] }])).toEqual([
      { countryCode: 'ES', networks: [ORANGE] },
    ]);
  });

  it.each([
    ['HK', 'hk-csl', 'unknownCountry'],
    ['PT', 'es-orange', 'unknownNetwork'],
  ])('rejects %s with %s as %s', (countryCode, networkId, code) => {
    expect(() => resolveStops(TEST_CATALOG, [{ countryCode, networkIds: [networkId] }])).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('repriceStops', () => {
  it('updates current networks and keeps the stored price of a removed one', () => {
    const networks = [{ ...ORANGE, pricePerGbCents: 1 }, createTestNetwork('ES', 'Yoigo', 70, 5)];
    const [stop] = repriceStops(TEST_CATALOG, [{ countryCode: 'ES', networks }]);
    expect(stop?.networks.map((network) => network.pricePerGbCents)).toEqual([100, 70]);
  });
});
