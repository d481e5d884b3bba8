import { TEST_NOW } from '@farhop/core/test/createTestEsim';
import { createTestOrder } from '@farhop/core/test/renderFixtures';
import { expect, it } from 'vitest';

import { getCheckoutStatus } from './getCheckoutStatus';

it.each([
  ['created', null, 'payable'],
  ['capturing', null, 'confirming'],
  ['pending', null, 'confirming'],
  ['captured', null, 'paid'],
  ['paid', null, 'paid'],
  ['fulfilled', null, 'paid'],
  ['declined', 'authenticationFailed', 'declined'],
  ['voided', 'abandoned', 'cancelled'],
  ['voided', 'quoteExpired', 'expired'],
  ['voided', 'quoteStale', 'expired'],
  ['refunding', 'fulfillmentTimeout', 'refunded'],
  ['refunded', 'cancelledByBuyer', 'refunded'],
] as const)('maps state %s with reason %s to %s', (state, reason, expectedStatus) => {
  expect(getCheckoutStatus(createTestOrder({ state, reason }), TEST_NOW)).toBe(expectedStatus);
});

it.each([
  ['created', 'expired'],
  ['capturing', 'confirming'],
] as const)('maps state %s to %s when the quote expires', (state, expectedStatus) => {
  const order = createTestOrder({ state });
  expect(getCheckoutStatus(order, order.payment.quote.expiresAt)).toBe(expectedStatus);
});
