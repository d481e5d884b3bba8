import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import type { Esim } from '../schemas/esim';
import { DAY_MS } from '../units';
import { forecastUsage } from './forecastUsage';

const getDayTime = (dayCount: number) => TEST_NOW + dayCount * DAY_MS;

/** 10 GB for 10 days, measured at the end of the last day in `dailyMb`. */
const createUsedEsim = (dailyMb: number[], overrides: Partial<Esim> = {}) =>
  createTestEsim({
    firstConnectedAt: TEST_NOW,
    measuredAt: getDayTime(dailyMb.length),
    usedMb: dailyMb.reduce((sum, usedMb) => sum + usedMb, 0),
    usageHistory: dailyMb.map((usedMb, dayIndex) => ({ dayIndex, usedMb })),
    ...overrides,
  });

describe('forecastUsage', () => {
  it.each([
    ['light use', [300, 500]],
    ['use that ends exactly at the expiry', [1000, 1000]],
    ['heavy use that stopped 3 days ago', [6000, 200, 200, 200]],
  ])('says that the data lasts after %s', (_title, dailyMb) => {
    expect(forecastUsage(createUsedEsim(dailyMb), getDayTime(dailyMb.length))).toEqual({
      kind: 'lasts',
    });
  });

  it.each([
    [[2000, 2000], 5, 10],
    [[1250], 8, 3],
    [[0, 0, 2000, 2000, 2000], 7, 6],
  ])('after %j MB runs out on day %i and suggests %i GB', (dailyMb, dayCount, suggestedAddGb) => {
    expect(forecastUsage(createUsedEsim(dailyMb), getDayTime(dailyMb.length))).toEqual({
      kind: 'runsOut',
      runsOutAt: getDayTime(dayCount),
      suggestedAddGb,
    });
  });

  it('keeps the suggestion within the 100 GB limit', () => {
    const esim = createUsedEsim([30_000], { totalMb: 95_000 });
    expect(forecastUsage(esim, getDayTime(1))).toMatchObject({ suggestedAddGb: 5 });
  });

  it('never forecasts a time in the past from an old measurement', () => {
    expect(forecastUsage(createUsedEsim([5000]), getDayTime(4))).toMatchObject({
      runsOutAt: getDayTime(4),
    });
  });

  it.each([
    ['before the first connection', createTestEsim(), 2],
    ['from under a day of measurements', createUsedEsim([900], { measuredAt: getDayTime(0.9) }), 2],
    ['from background traffic only', createUsedEsim([2, 3]), 2],
    ['when used up', createUsedEsim([5000, 5000]), 2],
    ['when expired', createUsedEsim([500, 500]), 10],
  ])('makes no forecast %s', (_title, esim, dayCount) => {
    expect(forecastUsage(esim, getDayTime(dayCount))).toBeNull();
  });
});
