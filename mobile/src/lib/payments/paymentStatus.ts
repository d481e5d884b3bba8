import type { PaymentReason, PaymentState, Purchase } from '@farhop/core';

/** Why the traveller is back before the Pay button. No money has moved in any of these cases. */
export type PaymentNotice =
  | 'declined'
  | 'authenticationFailed'
  | 'cancelled'
  | 'timedOut'
  | 'quoteExpired'
  | 'priceChanged'
  | 'browserFailed';

const NOTICES_BY_REASON: Partial<Record<PaymentReason, PaymentNotice>> = {
  declined: 'declined',
  authenticationFailed: 'authenticationFailed',
  captureTimeout: 'timedOut',
  quoteExpired: 'quoteExpired',
  quoteStale: 'quoteExpired',
};

const UNCHARGED_FINAL_STATES: PaymentState[] = ['declined', 'voided'];

/** Null unless the server has ruled out a charge for this purchase. */
export function findPaymentNotice({ payment }: Purchase): PaymentNotice | null {
  if (!UNCHARGED_FINAL_STATES.includes(payment.state)) return null;
  return (payment.reason && NOTICES_BY_REASON[payment.reason]) ?? 'cancelled';
}

export function isPaid(state: PaymentState | undefined): boolean {
  return state === 'paid' || state === 'fulfilled';
}

export function isRefund(state: PaymentState | undefined): boolean {
  return state === 'refunding' || state === 'refunded';
}
