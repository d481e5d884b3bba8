import { listPaymentsForReview } from '@farhop/backend/src/services/payments/paymentReview';
import { afterEach } from 'vitest';

import { readLedgers } from '../../support/ledgers';
import { type Checkout, createPurchaseSteps } from '../../support/purchaseSteps';
import { useTestBackend } from '../../support/useTestBackend';

/** The three acceptable outcomes of an order for TEST_PLAN. */
export const DELIVERED = { capturedCents: [1000], refundedCents: [], isDelivered: true };
export const REFUNDED = { capturedCents: [1000], refundedCents: [1000], isDelivered: false };
export const NOT_CHARGED = { capturedCents: [], refundedCents: [], isDelivered: false };

/** A refunded top-up of 5 GB on TEST_PLAN. */
export const REFUNDED_TOP_UP = { capturedCents: [600], refundedCents: [600], isDelivered: false };

export async function usePaymentTest() {
  const backend = await useTestBackend();
  afterEach(() => {
    backend.payPal.clearFaults();
    backend.carrier.provider.clearFaults();
  });

  return {
    backend,
    dependencies: backend.dependencies,
    payPal: backend.payPal,
    provider: backend.carrier.provider,
    steps: createPurchaseSteps(backend),
    getOutcome: (checkout: Checkout) => readLedgers(backend).getOutcome(checkout),
    getCapture: (checkout: Checkout) => readLedgers(backend).getCapture(checkout),
    findCarrierEsim: (checkout: Checkout) => readLedgers(backend).findCarrierEsim(checkout),
    findReviewReasons: async ({ id }: Checkout) => {
      const reviews = await listPaymentsForReview(backend.dependencies);
      return reviews.find(({ purchase }) => purchase.id === id)?.reasons;
    },
  };
}
