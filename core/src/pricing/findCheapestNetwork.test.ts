import { describe, expect, it } from 'vitest';

import { createTestNetwork } from '../../test/testCatalog';
import { findCheapestNetwork } from './findCheapestNetwork';

describe('findCheapestNetwork', () => {
  it.each([
    ['the lower cost before rounding', [101, 10], [100, 11], 'B'],
    ['the lower rate at equal cost', [80, 20], [100, 10], 'B'],
    ['the lower id at equal prices', [100, 10], [100, 10], 'A'],
  ] as const)('prefers %s', (_title, [rateB, feeB], [rateA, feeA], expectedName) => {
    const networks = [
      createTestNetwork('PT', 'B', rateB, feeB),
      createTestNetwork('PT', 'A', rateA, feeA),
    ];
    const network = findCheapestNetwork({ code: 'PT', networks }, { dataGb: 5, days: 10 });
    expect(network.name).toBe(expectedName);
  });
});
