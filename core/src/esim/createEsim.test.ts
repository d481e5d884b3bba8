import { describe, expect, it } from 'vitest';

import { createTestEsim, TEST_NOW } from '../../test/createTestEsim';
import type { Order } from '../schemas/purchase';
import { createEsim } from './createEsim';

describe('createEsim', () => {
  it("creates an unused eSIM from the order's quote and the carrier's profile", () => {
    const expectedEsim = createTestEsim();
    const { id, orderId, orderNumber, locale, stops, iccid, qrPayload, activationCode, apn } =
      expectedEsim;
    const order: Order = {
      id: orderId,
      kind: 'order',
      esimId: id,
      orderNumber,
      locale,
      createdAt: 1,
      payment: {
        state: 'paid',
        reason: null,
        paidAt: 2,
        quote: {
          id: orderId,
          kind: 'order',
          price: { dataCents: 1000, daysCents: 200, roundingCents: 0, totalCents: 1200 },
          currency: 'EUR',
          expiresAt: 3,
          stops,
          dataGb: 10,
          days: 10,
        },
      },
    };
    const profile = { iccid, qrPayload, activationCode, apn };

    expect(createEsim({ order, profile, cancellationPeriodDays: 30, now: TEST_NOW })).toEqual(
      expectedEsim,
    );
  });
});
