import { CodedError, type PaymentReason, type PurchaseKey } from '@farhop/core';
import pMap from 'p-map';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { CHARGED_STATES, REFUND_STATES } from './paymentStates';
import { settleRefund } from './settleRefund';
import { cancelDeliveredEsim, prepareRefund, queryTopUps } from './startRefund';
import { updatePayment } from './updatePayment';

const MAX_CONCURRENT_REFUND_COUNT = 5;

type CancellationReason = Extract<PaymentReason, 'cancelledByBuyer' | 'cancelledByOperator'>;

/**
 * Cancels the eSIM, and refunds the order and its top-ups. Idempotent. If the order comes back as
 * `refunding`, the payment job completes the refund.
 */
export async function refundOrder(
  dependencies: Dependencies,
  { orderId, reason }: { orderId: string; reason: CancellationReason },
): Promise<StoredPurchase> {
  const key: PurchaseKey = { kind: 'order', id: orderId };
  const order = await updatePayment(dependencies, key, async (purchase, transaction) => {
    const { state } = purchase.payment;
    if (CHARGED_STATES.includes(state)) {
      return prepareRefund(dependencies, transaction, purchase, reason);
    }
    if (!REFUND_STATES.includes(state)) {
      throw new CodedError('conflict', `orderId ${orderId} is ${state}: no capture has completed`);
    }
    // An order that was refunded at PayPal can still have applied top-ups.
    await cancelDeliveredEsim(dependencies, transaction, purchase.esimId, reason);
    return null;
  });

  const settledOrder = await settleRefund(dependencies, order);
  const topUps = await queryTopUps(dependencies, order.esimId, 'refunding').get();
  await pMap(topUps.docs, (document) => settleRefund(dependencies, document.data()), {
    concurrency: MAX_CONCURRENT_REFUND_COUNT,
  });
  return settledOrder;
}
