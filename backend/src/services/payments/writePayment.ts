import type { PaymentState } from '@farhop/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { EmailRequest } from '../../db/emailCollections';
import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { enqueueEmail } from '../emails/enqueueEmail';
import type { PurchaseVersion } from '../purchases/findPurchase';

/**
 * Replaces the purchase's payment, and enqueues the e-mail that announces its new state. The commit
 * fails with FAILED_PRECONDITION if the purchase has changed since `updateTime`.
 */
export function writePayment(
  dependencies: Dependencies,
  transaction: Transaction,
  { purchase, updateTime }: PurchaseVersion,
  payment: StoredPurchase['payment'],
): void {
  const reference = dependencies.db.purchases[purchase.kind].doc(purchase.id);
  transaction.update(reference, 'payment', payment, { lastUpdateTime: updateTime });

  if (payment.state === purchase.payment.state) return;
  const email = buildEmailRequest(purchase, payment.state);
  if (email) enqueueEmail(dependencies, transaction, email);
}

function buildEmailRequest(purchase: StoredPurchase, state: PaymentState): EmailRequest | null {
  const { id } = purchase;
  const topUpId = purchase.kind === 'topUp' ? id : null;
  const orderId = purchase.kind === 'topUp' ? purchase.orderId : id;

  if (state === 'refunded') return { id: `refund_${id}`, kind: 'refund', orderId, topUpId };
  if (state !== 'fulfilled') return null;
  return topUpId === null
    ? { id: `order_${id}`, kind: 'order', orderId }
    : { id: `topUpReceipt_${id}`, kind: 'topUpReceipt', orderId, topUpId };
}
