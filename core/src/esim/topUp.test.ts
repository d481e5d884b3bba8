import { describe, expect, it } from 'vitest';

import { createTestEsim, createTestStop, TEST_NOW } from '../../test/createTestEsim';
import { DAY_MS } from '../units';
import { getEsimStatus } from './status';
import {
  applyTopUp,
  calculateEsimTopUpPrice,
  calculateTopUpLimits,
  findTopUpErrorCode,
} from './topUp';

const NO_ADDITIONS = { addGb: 0, addDays: 0, addStops: [] };
const ACTIVE_ESIM = createTestEsim({ firstConnectedAt: TEST_NOW, usedMb: 4000 });
const EMPTY_CATALOG = { version: 1, currency: 'EUR', importedAt: TEST_NOW, countries: [] };

const createStops = (codes: string) => codes.split(' ').map((code) => createTestStop(code));

describe('calculateTopUpLimits', () => {
  it('subtracts the purchased totals from 100 GB, 90 days and 8 stops', () => {
    expect(calculateTopUpLimits(ACTIVE_ESIM)).toEqual({
      maxAddGb: 90,
      maxAddDays: 80,
      maxAddStopCount: 6,
    });
  });
});

describe('findTopUpErrorCode', () => {
  it.each([
    [null, { addGb: 90, addDays: 80, addStops: createStops('FR ES DE AT CH BE') }],
    ['emptyTopUp', {}],
    ['dataLimitExceeded', { addGb: 91 }],
    ['daysLimitExceeded', { addDays: 81 }],
    ['stopLimitExceeded', { addStops: createStops('FR ES DE AT CH BE NL') }],
    ['duplicateCountry', { addStops: createStops('IT') }],
  ])('returns %s for an active eSIM', (expectedCode, additions) => {
    expect(findTopUpErrorCode(ACTIVE_ESIM, { ...NO_ADDITIONS, ...additions }, TEST_NOW)).toBe(
      expectedCode,
    );
  });

  it('requires days for an expired eSIM', () => {
    const now = TEST_NOW + 10 * DAY_MS;
    expect(findTopUpErrorCode(ACTIVE_ESIM, { ...NO_ADDITIONS, addGb: 1 }, now)).toBe(
      'daysRequired',
    );
    expect(findTopUpErrorCode(ACTIVE_ESIM, { ...NO_ADDITIONS, addDays: 1 }, now)).toBeNull();
  });

  it('refuses a cancelled eSIM', () => {
    const esim = createTestEsim({ cancelledAt: TEST_NOW });
    expect(findTopUpErrorCode(esim, { ...NO_ADDITIONS, addGb: 1 }, TEST_NOW)).toBe('esimCancelled');
  });
});

describe('calculateEsimTopUpPrice', () => {
  it('charges an added country only for the remaining days', () => {
    const additions = { ...NO_ADDITIONS, addStops: createStops('FR') };
    expect(
      calculateEsimTopUpPrice(ACTIVE_ESIM, EMPTY_CATALOG, additions, TEST_NOW + 7 * DAY_MS),
    ).toEqual({ dataCents: 0, daysCents: 30, roundingCents: 70, totalCents: 100 });
  });

  it('uses the current catalog price of a sold network', () => {
    const networks = createTestStop('PT', 'NOS').networks.map((network) => ({
      ...network,
      pricePerGbCents: 250,
    }));
    const catalog = { ...EMPTY_CATALOG, countries: [{ code: 'PT', networks }] };
    const additions = { ...NO_ADDITIONS, addGb: 2 };
    expect(calculateEsimTopUpPrice(ACTIVE_ESIM, catalog, additions, TEST_NOW).totalCents).toBe(500);
  });
});

describe('applyTopUp', () => {
  it('returns a depleted eSIM to active with the same profile', () => {
    const depletedEsim = { ...ACTIVE_ESIM, usedMb: 10_000 };
    const esim = applyTopUp(depletedEsim, { ...NO_ADDITIONS, addGb: 2 }, TEST_NOW);
    expect(getEsimStatus(esim, TEST_NOW)).toBe('active');
    expect(esim).toMatchObject({ totalMb: 12_000, iccid: '8944000000000000001', planRevision: 1 });
  });

  it('extends days but sets no expiry before the first connection', () => {
    const esim = applyTopUp(createTestEsim(), { ...NO_ADDITIONS, addDays: 3 }, TEST_NOW);
    expect(esim).toMatchObject({ days: 13, expiresAt: null });
  });

  it('extends the expiry of an active eSIM', () => {
    const esim = applyTopUp(ACTIVE_ESIM, { ...NO_ADDITIONS, addDays: 3 }, TEST_NOW + DAY_MS);
    expect(esim.expiresAt).toBe(Date.UTC(2027, 0, 18, 12));
  });

  it('starts the days added to an expired eSIM now', () => {
    const esim = applyTopUp(ACTIVE_ESIM, { ...NO_ADDITIONS, addDays: 3 }, Date.UTC(2027, 1, 1));
    expect(esim).toMatchObject({ expiresAt: Date.UTC(2027, 1, 4), usedMb: 4000 });
  });

  it('appends countries to the route', () => {
    const esim = applyTopUp(
      ACTIVE_ESIM,
      { ...NO_ADDITIONS, addStops: createStops('GR') },
      TEST_NOW,
    );
    expect(esim.stops.map((stop) => stop.countryCode)).toEqual(['PT', 'IT', 'GR']);
  });
});
