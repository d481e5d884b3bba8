import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import { DAY_MS } from '../units';
import { findTopUpUnavailableCode, getDefaultTopUp } from './topUpGuidance';

const LAST_DAY = { firstConnectedAt: TEST_NOW - 9 * DAY_MS };

describe('getDefaultTopUp', () => {
  it.each([
    ['data while nothing is running out', { firstConnectedAt: TEST_NOW }, { addGb: 3, addDays: 0 }],
    ['data for a 1-day plan that has not started', { days: 1 }, { addGb: 3, addDays: 0 }],
    ['days on the last day', LAST_DAY, { addGb: 0, addDays: 3 }],
    ['both on the last day with low data', { ...LAST_DAY, usedMb: 8000 }, { addGb: 3, addDays: 3 }],
  ])('preselects %s', (_title, overrides, expectedAmounts) => {
    expect(getDefaultTopUp(createTestEsim(overrides), TEST_NOW)).toEqual(expectedAmounts);
  });
});

describe('findTopUpUnavailableCode', () => {
  it.each([
    [{ totalMb: 100_000, days: 90 }, null],
    [{ days: 89, firstConnectedAt: TEST_NOW - 89 * DAY_MS }, null],
    [{ days: 90, firstConnectedAt: TEST_NOW - 90 * DAY_MS }, 'daysLimitExceeded'],
    [{ totalMb: 100_000, usedMb: 100_000 }, 'dataLimitExceeded'],
    [{ cancelledAt: TEST_NOW }, 'esimCancelled'],
  ])('maps %o to %s', (overrides, expectedCode) => {
    expect(findTopUpUnavailableCode(createTestEsim(overrides), TEST_NOW)).toBe(expectedCode);
  });
});
