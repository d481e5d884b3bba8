import { describe, expect, it } from 'vitest';

import { MOVISTAR, NOS, ORANGE, VODAFONE } from '../../test/testCatalog';
import type { Network } from '../schemas/catalog';
import type { Stop } from '../schemas/route';
import { calculatePlanPrice } from './calculatePrice';
import { calculateNetworkDeltaCents, findPoolRateIncrease } from './explainPrice';

const createStops = (spanishNetworks: Network[]) => [
  { countryCode: 'PT', networks: [NOS] },
  { countryCode: 'ES', networks: spanishNetworks },
];

const calculateTotalCents = (stops: Stop[]) =>
  calculatePlanPrice({ stops, dataGb: 5, days: 10 }).totalCents;

describe('calculateNetworkDeltaCents', () => {
  it.each([
    ['an unselected network', [ORANGE], MOVISTAR, 400],
    ['the same network once selected', [ORANGE, MOVISTAR], MOVISTAR, 400],
    ['a network with only a higher daily fee', [ORANGE], VODAFONE, 200],
    ['a network that is cheaper in both prices', [MOVISTAR], ORANGE, 0],
    ['the only selected network', [ORANGE], ORANGE, null],
  ])('prices %s', (_title, selectedNetworks, network, expectedCents) => {
    const stops = createStops(selectedNetworks);
    expect(calculateNetworkDeltaCents(stops, network, calculateTotalCents)).toBe(expectedCents);
  });
});

describe('findPoolRateIncrease', () => {
  it('names the network with the highest rate and what it adds', () => {
    expect(findPoolRateIncrease(createStops([ORANGE, MOVISTAR]), 5)).toEqual({
      network: MOVISTAR,
      baseRateCents: 100,
      extraCents: 300,
    });
  });

  it('returns null when two networks share the highest rate', () => {
    expect(findPoolRateIncrease(createStops([ORANGE, VODAFONE]), 5)).toBeNull();
  });

  it('returns null for a route with one network', () => {
    expect(findPoolRateIncrease([{ countryCode: 'PT', networks: [NOS] }], 5)).toBeNull();
  });
});
