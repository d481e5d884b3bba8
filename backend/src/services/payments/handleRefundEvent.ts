import type { PurchaseKey } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { PayPalEvent } from '../../integrations/paypal/payPalClient';
import { parseCustomId } from './customId';
import { REFUND_STATES } from './paymentStates';
import { isExpectedCapture } from './recordCapture';
import { addIncident } from './reviewReasons';
import { settleRefund } from './settleRefund';
import { prepareRefund } from './startRefund';
import { updatePayment } from './updatePayment';

type RefundEvent = Extract<PayPalEvent, { refund: unknown }>;

/** Confirms a refund of ours, or follows a refund or reversal that was made at PayPal. */
export async function handleRefundEvent(
  dependencies: Dependencies,
  { captureId, refund }: RefundEvent,
): Promise<void> {
  // The capture names the purchase, and its status tells whether partial refunds add up to all.
  const capture = await dependencies.payPal.getCapture(captureId);
  const key = parseCustomId(capture.customId);
  if (!key || refund.status === 'FAILED' || refund.status === 'CANCELLED') return;
  const isFullRefund = capture.status === 'REFUNDED' || refund.amountCents >= capture.amountCents;

  const { payment } = await updatePayment(dependencies, key, async (purchase, transaction) => {
    const { state } = purchase.payment;
    if (!isExpectedCapture(purchase.payment, { capture, payPalOrderId: null })) return null;
    if (REFUND_STATES.includes(state)) return null;

    if (!isFullRefund) return { incidents: addIncident(purchase.payment, 'partialRefund') };
    if (purchase.kind === 'topUp' && state === 'fulfilled') {
      return { incidents: addIncident(purchase.payment, 'topUpRefunded') };
    }
    const changes = await prepareRefund(dependencies, transaction, purchase, 'refundedAtPayPal');
    return { ...changes, captureId };
  });

  if (isFullRefund && refund.status === 'COMPLETED' && payment.captureId === captureId) {
    await settleRefund(dependencies, await recordCompletedRefund(dependencies, key, refund.id));
  }
}

/** The event is the only source of `refundId` if our request got no answer or made no refund. */
function recordCompletedRefund(
  dependencies: Dependencies,
  key: PurchaseKey,
  refundId: string,
): Promise<StoredPurchase> {
  return updatePayment(dependencies, key, ({ payment }) => {
    const isOutstanding =
      payment.state === 'refunding' || (payment.state === 'refunded' && payment.refundId === null);
    return isOutstanding ? { state: 'refunded', refundId: payment.refundId ?? refundId } : null;
  });
}
