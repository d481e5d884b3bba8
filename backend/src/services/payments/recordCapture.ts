import type { PurchaseKey } from '@farhop/core';

import type { PaymentProgress } from '../../db/paymentSchema';
import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { PayPalCapture } from '../../integrations/paypal/payPalClient';
import { type PaymentChanges, UNCHARGED_STATES, UNCONFIRMED_STATES } from './paymentStates';
import { addIncident } from './reviewReasons';
import { updatePayment } from './updatePayment';

/** What PayPal said about a capture, in an API response or an event. Reports come in any order. */
type CaptureReport = {
  capture: PayPalCapture;
  payPalOrderId: string | null;
  /** True only for a verified PAYMENT.CAPTURE.COMPLETED event. */
  isVerifiedEvent: boolean;
};

/** Whether the report is about the capture that the server started for `payment`. */
export function isExpectedCapture(
  payment: PaymentProgress,
  { capture, payPalOrderId }: Omit<CaptureReport, 'isVerifiedEvent'>,
): boolean {
  if (payment.captureId !== null) return payment.captureId === capture.id;
  if (payment.payPalOrderId === null) return false;
  return payPalOrderId === null || payPalOrderId === payment.payPalOrderId;
}

export function recordCapture(
  dependencies: Dependencies,
  key: PurchaseKey,
  report: CaptureReport,
): Promise<StoredPurchase> {
  return updatePayment(dependencies, key, ({ payment }) => {
    if (isExpectedCapture(payment, report)) {
      const changes = decideCaptureChanges(payment, report, dependencies.getNow());
      return changes && { ...changes, captureId: report.capture.id };
    }
    return report.isVerifiedEvent ? { incidents: addIncident(payment, 'unexpectedCapture') } : null;
  });
}

function decideCaptureChanges(
  { state, quote }: StoredPurchase['payment'],
  { capture, isVerifiedEvent }: CaptureReport,
  now: number,
): PaymentChanges | null {
  const isUnresolved = state === 'capturing' || state === 'pending';

  switch (capture.status) {
    case 'PENDING':
      return state === 'capturing' ? { state: 'pending' } : null;
    case 'DECLINED':
    case 'FAILED':
      return isUnresolved ? { state: 'declined', reason: 'declined' } : null;
    case 'REFUNDED':
      return isUnresolved ? { state: 'refunding', reason: 'refundedAtPayPal' } : null;
    case 'COMPLETED':
    case 'PARTIALLY_REFUNDED': {
      // The traveller was told that nothing was charged, and may have paid again.
      if (UNCHARGED_STATES.includes(state)) return { state: 'refunding', reason: 'captureTimeout' };

      const isConfirmed =
        isVerifiedEvent &&
        capture.amountCents === quote.price.totalCents &&
        capture.currency === quote.currency;
      if (isConfirmed && UNCONFIRMED_STATES.includes(state)) return { state: 'paid', paidAt: now };
      return isUnresolved ? { state: 'captured' } : null;
    }
  }
}

/** For the states that only a payment with a known capture can reach. */
export function getCaptureId({ id, payment }: StoredPurchase): string {
  if (payment.captureId === null) throw new Error(`${id} is ${payment.state} without captureId`);
  return payment.captureId;
}
