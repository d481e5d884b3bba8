import { describe, expect, it } from 'vitest';

import { TEST_CATALOG } from '../../test/testCatalog';
import type { StopSelection } from '../schemas/route';
import { EMPTY_CART } from './cart';
import { addCountries, insertStop, moveStop, removeStop, toggleNetwork } from './editRoute';

const createStops = (countryCodes: string) =>
  addCountries(EMPTY_CART, TEST_CATALOG, countryCodes.split(' '));
const joinCodes = (stops: StopSelection[]) => stops.map((stop) => stop.countryCode).join(' ');

const SPAIN = { countryCode: 'ES', networkIds: ['es-orange'] };

describe('addCountries', () => {
  it.each([
    [5, 10, 'es-orange'],
    [50, 10, 'es-vodafone'],
  ])('selects only the cheapest network for %i GB and %i days', (dataGb, days, expectedId) => {
    expect(addCountries({ stops: [], dataGb, days }, TEST_CATALOG, ['ES'])).toEqual([
      { countryCode: 'ES', networkIds: [expectedId] },
    ]);
  });

  it.each([
    ['a duplicate', 'PT ES PT', 'PT ES'],
    ['a country outside the catalog', 'PT HK ES', 'PT ES'],
    ['a 9th country', 'PT ES FR IT GR DE IE JP US', 'PT ES FR IT GR DE IE JP'],
  ])('skips %s', (_title, countryCodes, expectedCodes) => {
    expect(joinCodes(createStops(countryCodes))).toBe(expectedCodes);
  });
});

describe('moveStop', () => {
  it.each([
    [0, 2, 'ES FR PT'],
    [2, 1, 'PT FR ES'],
    [0, -1, 'PT ES FR'],
    [2, 3, 'PT ES FR'],
  ])('moves index %i to index %i: %s', (fromIndex, toIndex, expectedCodes) => {
    expect(joinCodes(moveStop(createStops('PT ES FR'), fromIndex, toIndex))).toBe(expectedCodes);
  });
});

describe('insertStop', () => {
  it('restores a removed stop at its former index', () => {
    const stops = removeStop(createStops('PT ES FR'), 'ES');
    expect(joinCodes(insertStop(stops, SPAIN, 1))).toBe('PT ES FR');
  });
});

describe('toggleNetwork', () => {
  it('selects an unselected network', () => {
    expect(toggleNetwork(SPAIN, 'es-movistar')?.networkIds).toEqual(['es-orange', 'es-movistar']);
  });

  it('deselects one of several networks', () => {
    const stop = { countryCode: 'ES', networkIds: ['es-orange', 'es-movistar'] };
    expect(toggleNetwork(stop, 'es-orange')?.networkIds).toEqual(['es-movistar']);
  });

  it('refuses to deselect the only network', () => {
    expect(toggleNetwork(SPAIN, 'es-orange')).toBeNull();
  });
});
