import { describe, expect, it } from 'vitest';

import { TEST_CATALOG } from '../../test/testCatalog';
import { EMPTY_CART } from './cart';
import { repairRoute } from './repairRoute';

const repairStop = (countryCode: string, networkIds: string[]) =>
  repairRoute({ ...EMPTY_CART, stops: [{ countryCode, networkIds }] }, TEST_CATALOG);

describe('repairRoute', () => {
  it('reports no change for a valid route', () => {
    expect(repairStop('ES', ['es-movistar'])).toEqual({
      stops: [{ countryCode: 'ES', networkIds: ['es-movistar'] }],
      changes: [],
    });
  });

  it('drops a country that left the catalog', () => {
    expect(repairStop('HK', ['hk-csl'])).toEqual({
      stops: [],
      changes: [{ kind: 'countryRemoved', countryCode: 'HK' }],
    });
  });

  it.each([
    [
      'keeps the other networks of a stop that lost one',
      ['es-yoigo', 'es-movistar'],
      'es-movistar',
    ],
    ['selects the cheapest network for a stop that lost all', ['es-yoigo'], 'es-orange'],
  ])('%s', (_title, networkIds, expectedId) => {
    expect(repairStop('ES', networkIds)).toEqual({
      stops: [{ countryCode: 'ES', networkIds: [expectedId] }],
      changes: [{ kind: 'networksChanged', countryCode: 'ES' }],
    });
  });
});
