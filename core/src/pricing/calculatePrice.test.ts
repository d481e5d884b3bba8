import { describe, expect, it } from 'vitest';

import { createTestNetwork, MOVISTAR, NOS, ORANGE, VODAFONE } from '../../test/testCatalog';
import { calculatePlanPrice, calculateTopUpPrice } from './calculatePrice';

const createStop = (countryCode: string, pricePerGbCents: number, basePerDayCents: number) => ({
  countryCode,
  networks: [createTestNetwork(countryCode, 'Telecom', pricePerGbCents, basePerDayCents)],
});

describe('calculatePlanPrice', () => {
  it('adds the daily fee of every stop, and prices the pool at the highest rate', () => {
    const stops = [
      createStop('PT', 90, 10),
      createStop('ES', 120, 12),
      createStop('FR', 100, 11),
      createStop('IT', 80, 11),
    ];
    expect(calculatePlanPrice({ stops, dataGb: 10, days: 14 })).toEqual({
      dataCents: 1200,
      daysCents: 616,
      roundingCents: 84,
      totalCents: 1900,
    });
  });

  it('takes the rate and the daily fee of a stop from different networks', () => {
    const stops = [{ countryCode: 'ES', networks: [MOVISTAR, ORANGE, VODAFONE] }];
    expect(calculatePlanPrice({ stops, dataGb: 5, days: 10 })).toMatchObject({
      dataCents: 800,
      daysCents: 300,
    });
  });

  it.each([
    [1900, 1900],
    [1901, 2000],
    [1, 100],
    [0, 100],
  ])('rounds a cost of %i cents to %i', (costCents, expectedTotalCents) => {
    const stops = [createStop('PT', costCents, 0)];
    expect(calculatePlanPrice({ stops, dataGb: 1, days: 1 }).totalCents).toBe(expectedTotalCents);
  });
});

describe('calculateTopUpPrice', () => {
  const currentStops = [{ countryCode: 'PT', networks: [NOS] }];
  const balance = { currentStops, remainingMb: 2500, remainingDays: 4 };

  it('charges only for the added GB and days', () => {
    expect(
      calculateTopUpPrice({ ...balance, updatedStops: currentStops, addGb: 2, addDays: 3 }),
    ).toEqual({ dataCents: 200, daysCents: 30, roundingCents: 70, totalCents: 300 });
  });

  it('reprices the remaining data and days when a more expensive country is added', () => {
    const updatedStops = [...currentStops, createStop('CH', 300, 25)];
    expect(calculateTopUpPrice({ ...balance, updatedStops, addGb: 0, addDays: 0 })).toEqual({
      dataCents: 500,
      daysCents: 100,
      roundingCents: 0,
      totalCents: 600,
    });
  });
});
