import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import { DAY_MS } from '../units';
import { listUsageDays } from './listUsageDays';

describe('listUsageDays', () => {
  it('lists every day of the trip, with 0 for a day without usage', () => {
    const usageHistory = [{ dayIndex: 1, usedMb: 400 }];
    const esim = createTestEsim({ firstConnectedAt: TEST_NOW, days: 3, usageHistory });
    expect(listUsageDays(esim, TEST_NOW + 1.5 * DAY_MS)).toEqual([
      { startsAt: TEST_NOW, usedMb: 0, period: 'past' },
      { startsAt: TEST_NOW + DAY_MS, usedMb: 400, period: 'current' },
      { startsAt: TEST_NOW + 2 * DAY_MS, usedMb: 0, period: 'future' },
    ]);
  });

  it('is empty before the first connection', () => {
    expect(listUsageDays(createTestEsim(), TEST_NOW)).toEqual([]);
  });
});
