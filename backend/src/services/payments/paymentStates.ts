import type { PaymentState, Quote } from '@farhop/core';

import type { PaymentProgress } from '../../db/paymentSchema';
import type { StoredPurchase } from '../../db/purchaseCollections';
import { calculateNextAttemptAt } from './paymentSchedule';
import { getReviewReasons } from './reviewReasons';

/** Drawn and explained in docs/payments.md. */
const TRANSITIONS: Record<PaymentState, PaymentState[]> = {
  created: ['capturing', 'declined', 'voided', 'refunding'],
  capturing: ['created', 'pending', 'captured', 'paid', 'declined', 'voided', 'refunding'],
  pending: ['captured', 'paid', 'declined', 'refunding'],
  captured: ['paid', 'refunding'],
  paid: ['fulfilled', 'refunding'],
  fulfilled: ['refunding'],
  refunding: ['refunded'],
  refunded: [],
  declined: ['refunding'],
  voided: ['refunding'],
};

/** No capture is running or completed. One that completes nevertheless is refunded. */
export const UNCHARGED_STATES: PaymentState[] = ['created', 'declined', 'voided'];

/** A capture has started, and no verified event has confirmed it. */
export const UNCONFIRMED_STATES: PaymentState[] = ['capturing', 'pending', 'captured'];

/** A capture has completed, and no refund has started. */
export const CHARGED_STATES: PaymentState[] = ['captured', 'paid', 'fulfilled'];

export const REFUND_STATES: PaymentState[] = ['refunding', 'refunded'];

const MAX_HISTORY_LENGTH = 20;

/** `applyPaymentChanges` derives the omitted fields. */
export type PaymentChanges = Partial<
  Omit<PaymentProgress, 'stateChangedAt' | 'history' | 'nextAttemptAt' | 'needsReview'>
>;

export function createPaymentProgress(quote: Quote, now: number): PaymentProgress {
  return {
    state: 'created',
    reason: null,
    paidAt: null,
    stateChangedAt: now,
    history: [{ state: 'created', reason: null, at: now }],
    payPalOrderIds: [],
    payPalOrderId: null,
    captureAttemptCount: 0,
    captureStartedAt: null,
    captureId: null,
    cancellationRequestedAt: null,
    needsCarrierCancellation: false,
    refundId: null,
    failedRefundCount: 0,
    nextAttemptAt: quote.expiresAt,
    lastError: null,
    incidents: [],
    needsReview: false,
  };
}

/**
 * Throws on a transition that is not in the table. Every write passes through here, so a payment
 * with work remaining always has a `nextAttemptAt`, wherever the process stops.
 */
export function applyPaymentChanges<Purchase extends StoredPurchase>(
  purchase: Purchase,
  changes: PaymentChanges,
  now: number,
): Purchase {
  const previousState = purchase.payment.state;
  const payment = { ...purchase.payment, ...changes };
  const { state, reason } = payment;

  if (state !== previousState) {
    if (!TRANSITIONS[previousState].includes(state)) {
      throw new Error(
        `${purchase.kind} ${purchase.id} cannot go from ${previousState} to ${state}`,
      );
    }
    payment.stateChangedAt = now;
    payment.history = [...payment.history, { state, reason, at: now }].slice(-MAX_HISTORY_LENGTH);
  }
  payment.nextAttemptAt = calculateNextAttemptAt(payment, now);
  payment.needsReview = getReviewReasons(payment, now).length > 0;
  return { ...purchase, payment };
}
