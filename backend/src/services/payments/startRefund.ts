import type { PaymentReason, PaymentState, PurchaseKey } from '@farhop/core';
import type { Query, Transaction } from 'firebase-admin/firestore';

import type { StoredPurchase, StoredTopUp } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { writeEsim } from '../esims/writeEsim';
import { applyPaymentChanges, type PaymentChanges } from './paymentStates';
import { addIncident } from './reviewReasons';
import { settleRefund } from './settleRefund';
import { updatePayment } from './updatePayment';
import { writePayment } from './writePayment';

/** Refunds the payment if it is still in one of `expectedStates`. Nothing is delivered after. */
export async function refundInStates(
  dependencies: Dependencies,
  key: PurchaseKey,
  expectedStates: PaymentState[],
  reason: PaymentReason,
): Promise<void> {
  const updatedPurchase = await updatePayment(dependencies, key, (purchase, transaction) =>
    expectedStates.includes(purchase.payment.state)
      ? prepareRefund(dependencies, transaction, purchase, reason)
      : null,
  );
  await settleRefund(dependencies, updatedPurchase);
}

/** Returns the changes that start a refund, and cancels a delivered eSIM in `transaction`. */
export async function prepareRefund(
  dependencies: Dependencies,
  transaction: Transaction,
  { kind, esimId, payment }: StoredPurchase,
  reason: PaymentReason,
): Promise<PaymentChanges> {
  if (kind === 'order') await cancelDeliveredEsim(dependencies, transaction, esimId, reason);
  return {
    state: 'refunding',
    reason,
    cancellationRequestedAt: null,
    // The carrier is never called before `paid`.
    needsCarrierCancellation: payment.paidAt !== null,
  };
}

export function queryTopUps(
  { db }: Dependencies,
  esimId: string,
  state: PaymentState,
): Query<StoredTopUp, StoredTopUp> {
  return db.topUps.where('esimId', '==', esimId).where('payment.state', '==', state);
}

/** A top-up that is not applied yet finds the eSIM cancelled and is refunded then. */
export async function cancelDeliveredEsim(
  dependencies: Dependencies,
  transaction: Transaction,
  esimId: string,
  reason: PaymentReason,
): Promise<void> {
  const esim = (await transaction.get(dependencies.db.esims.doc(esimId))).data();
  if (!esim) return;
  // The query needs no lock: applying a top-up writes the eSIM, which this transaction has read.
  const appliedTopUps = await queryTopUps(dependencies, esimId, 'fulfilled').get();

  const now = dependencies.getNow();
  writeEsim(dependencies, transaction, { ...esim, cancelledAt: esim.cancelledAt ?? now });
  for (const document of appliedTopUps.docs) {
    const topUp = document.data();
    // A chargeback can be fraudulent, so the operator decides on refunding the top-ups.
    const changes: PaymentChanges =
      reason === 'refundedAtPayPal'
        ? { incidents: addIncident(topUp.payment, 'orderRefunded') }
        : { state: 'refunding', reason };
    const { payment } = applyPaymentChanges(topUp, changes, now);
    writePayment(
      dependencies,
      transaction,
      { purchase: topUp, updateTime: document.updateTime },
      payment,
    );
  }
}
