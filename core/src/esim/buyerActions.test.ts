import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import { DAY_MS } from '../units';
import { findCancellationErrorCode, findReplacementErrorCode } from './buyerActions';

describe('findReplacementErrorCode', () => {
  it.each([
    [{ profileReplacementCount: 2 }, null],
    [{ firstConnectedAt: TEST_NOW, usedMb: 10_000 }, null],
    [{ profileReplacementCount: 3 }, 'replacementLimitExceeded'],
    [{ firstConnectedAt: TEST_NOW - 10 * DAY_MS }, 'esimExpired'],
    [{ cancelledAt: TEST_NOW }, 'esimCancelled'],
  ])('maps %o to %s', (overrides, expectedCode) => {
    expect(findReplacementErrorCode(createTestEsim(overrides), TEST_NOW)).toBe(expectedCode);
  });
});

describe('findCancellationErrorCode', () => {
  it.each([
    [{ cancellationDeadlineAt: TEST_NOW + 1 }, null],
    [{ cancellationDeadlineAt: TEST_NOW }, 'cancellationDeadlinePassed'],
    [{ installedAt: TEST_NOW, isProfileInstalled: false }, 'alreadyInstalled'],
  ])('maps %o to %s', (overrides, expectedCode) => {
    expect(findCancellationErrorCode(createTestEsim(overrides), TEST_NOW)).toBe(expectedCode);
  });
});
