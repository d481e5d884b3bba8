import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestNetwork } from '../../test/testCatalog';
import { calculatePlanPrice, calculateTopUpPrice } from './calculatePrice';
import { findCheapestNetwork } from './findCheapestNetwork';

fc.configureGlobal({ seed: 20270110, numRuns: 300 });

const networkArbitrary = fc
  .tuple(fc.uuid(), fc.nat(5000), fc.nat(500))
  .map(([name, rateCents, feeCents]) => createTestNetwork('PT', name, rateCents, feeCents));
const stopArbitrary = fc.record({
  countryCode: fc.constant('PT'),
  networks: fc.array(networkArbitrary, { minLength: 1, maxLength: 4 }),
});
const planArbitrary = fc.record({
  stops: fc.array(stopArbitrary, { minLength: 1, maxLength: 8 }),
  dataGb: fc.integer({ min: 1, max: 100 }),
  days: fc.integer({ min: 1, max: 90 }),
});

describe('for any plan', () => {
  it('the total is a positive whole number of currency units', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        expect(String(calculatePlanPrice(plan).totalCents)).toMatch(/^[1-9]\d*00$/);
      }),
    );
  });

  it('the parts add up to the total, with under one unit of rounding unless the cost is 0', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const { dataCents, daysCents, roundingCents, totalCents } = calculatePlanPrice(plan);
        expect(dataCents + daysCents + roundingCents).toBe(totalCents);
        expect(roundingCents).toBeGreaterThanOrEqual(0);
        expect(roundingCents).toBeLessThanOrEqual(dataCents + daysCents === 0 ? 100 : 99);
      }),
    );
  });

  it('the order of the stops does not change the price', () => {
    fc.assert(
      fc.property(planArbitrary, (plan) => {
        const reversedPlan = { ...plan, stops: plan.stops.toReversed() };
        expect(calculatePlanPrice(reversedPlan)).toEqual(calculatePlanPrice(plan));
      }),
    );
  });

  it('more GB, days or stops never cost less', () => {
    fc.assert(
      fc.property(planArbitrary, stopArbitrary, (plan, stop) => {
        const largerPlans = [
          { ...plan, dataGb: plan.dataGb + 1 },
          { ...plan, days: plan.days + 1 },
          { ...plan, stops: [...plan.stops, stop] },
        ];
        const totals = largerPlans.map((largerPlan) => calculatePlanPrice(largerPlan).totalCents);
        expect(Math.min(...totals)).toBeGreaterThanOrEqual(calculatePlanPrice(plan).totalCents);
      }),
    );
  });

  it('buying in two steps is never cheaper than buying everything at first', () => {
    fc.assert(
      fc.property(planArbitrary, planArbitrary, (plan, additions) => {
        const updatedStops = [...plan.stops, ...additions.stops];
        const topUpPrice = calculateTopUpPrice({
          currentStops: plan.stops,
          updatedStops,
          remainingMb: plan.dataGb * 1000,
          remainingDays: plan.days,
          addGb: additions.dataGb,
          addDays: additions.days,
        });
        const combinedPrice = calculatePlanPrice({
          stops: updatedStops,
          dataGb: plan.dataGb + additions.dataGb,
          days: plan.days + additions.days,
        });
        expect(calculatePlanPrice(plan).totalCents + topUpPrice.totalCents).toBeGreaterThanOrEqual(
          combinedPrice.totalCents,
        );
      }),
    );
  });

  it('no network of a country gives a lower total than its cheapest one', () => {
    fc.assert(
      fc.property(planArbitrary, stopArbitrary, (plan, { networks }) => {
        const totals = networks.map((network) => {
          const stops = [{ countryCode: 'PT', networks: [network] }];
          return calculatePlanPrice({ ...plan, stops }).totalCents;
        });
        const cheapestNetwork = findCheapestNetwork({ code: 'PT', networks }, plan);
        expect(totals[networks.indexOf(cheapestNetwork)]).toBe(Math.min(...totals));
      }),
    );
  });
});
