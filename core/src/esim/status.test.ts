import { afterEach, describe, expect, it, vi } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import { DAY_MS, HOUR_MS } from '../units';
import {
  calculateRemainingDays,
  calculateRemainingMb,
  getDataLevel,
  getEsimStatus,
  hasEsimEnded,
} from './status';

const CONNECTED = { firstConnectedAt: TEST_NOW };

afterEach(() => vi.unstubAllEnvs());

describe('getEsimStatus and hasEsimEnded', () => {
  it.each([
    ['ready', false, {}, 0],
    ['ready', false, {}, 400 * DAY_MS],
    ['installed', false, { installedAt: TEST_NOW }, 0],
    ['active', false, CONNECTED, 10 * DAY_MS - 1],
    ['active', false, { ...CONNECTED, usedMb: 9999 }, 0],
    ['depleted', false, { ...CONNECTED, usedMb: 10_000 }, 0],
    ['expired', true, CONNECTED, 10 * DAY_MS],
    ['expired', true, { ...CONNECTED, usedMb: 10_000 }, 10 * DAY_MS],
    ['cancelled', true, { ...CONNECTED, cancelledAt: TEST_NOW }, 10 * DAY_MS],
  ])('gives %s and %s for %j after %d ms', (status, hasEnded, overrides, elapsedMs) => {
    const esim = createTestEsim(overrides);
    expect(getEsimStatus(esim, TEST_NOW + elapsedMs)).toBe(status);
    expect(hasEsimEnded(esim, TEST_NOW + elapsedMs)).toBe(hasEnded);
  });
});

describe('calculateRemainingDays', () => {
  it('returns all purchased days before the first connection', () => {
    expect(calculateRemainingDays(createTestEsim(), TEST_NOW + 50 * DAY_MS)).toBe(10);
  });

  it.each([
    [-HOUR_MS, 10],
    [0, 10],
    [DAY_MS - 1, 10],
    [DAY_MS, 9],
    [10 * DAY_MS - 1, 1],
    [10 * DAY_MS, 0],
    [12 * DAY_MS, 0],
  ])('%d ms after the first connection returns %d', (elapsedMs, expectedDays) => {
    expect(calculateRemainingDays(createTestEsim(CONNECTED), TEST_NOW + elapsedMs)).toBe(
      expectedDays,
    );
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('is the same in time zone %s', (zone) => {
    vi.stubEnv('TZ', zone);
    expect(calculateRemainingDays(createTestEsim(CONNECTED), TEST_NOW + 23 * HOUR_MS)).toBe(10);
  });
});

describe('calculateRemainingMb', () => {
  it('subtracts usedMb from totalMb', () => {
    expect(calculateRemainingMb({ totalMb: 5000, usedMb: 1200 })).toBe(3800);
  });

  it('returns 0 when the carrier meters more than totalMb', () => {
    expect(calculateRemainingMb({ totalMb: 5000, usedMb: 5040 })).toBe(0);
  });
});

describe('getDataLevel', () => {
  it.each([
    [2399, 'normal'],
    [2400, 'low'],
    [2699, 'low'],
    [2700, 'critical'],
    [3100, 'critical'],
  ])('with %d of 3,000 MB used is %s', (usedMb, expectedLevel) => {
    expect(getDataLevel({ totalMb: 3000, usedMb })).toBe(expectedLevel);
  });
});
