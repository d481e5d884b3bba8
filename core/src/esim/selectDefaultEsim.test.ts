import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import { DAY_MS } from '../units';
import { selectDefaultEsim } from './selectDefaultEsim';

const active = createTestEsim({ id: 'active', createdAt: 1, firstConnectedAt: TEST_NOW });
const depleted = { ...active, id: 'depleted', createdAt: 2, usedMb: 10_000 };
const installed = createTestEsim({ id: 'installed', createdAt: 3, installedAt: TEST_NOW });
const ready = createTestEsim({ id: 'ready', createdAt: 4 });
const cancelled = createTestEsim({ id: 'cancelled', createdAt: 5, cancelledAt: TEST_NOW });
const expired = createTestEsim({
  id: 'expired',
  createdAt: 6,
  firstConnectedAt: TEST_NOW - 20 * DAY_MS,
});

describe('selectDefaultEsim', () => {
  it.each([
    ['the active eSIM over newer ones', [ready, depleted, active, expired], 'active'],
    ['a depleted eSIM over one that has not started', [ready, depleted], 'depleted'],
    ['the newest eSIM that has not started', [installed, ready, expired], 'ready'],
    ['the newest eSIM when all have ended', [cancelled, expired], 'expired'],
  ])('selects %s', (_description, esims, expectedId) => {
    expect(selectDefaultEsim(esims, TEST_NOW)?.id).toBe(expectedId);
  });

  it('returns null without eSIMs', () => {
    expect(selectDefaultEsim([], TEST_NOW)).toBeNull();
  });
});
