import type { PurchaseKey } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { getReviewReasons, type ReviewReason } from './reviewReasons';
import { updatePayment } from './updatePayment';

type PaymentReview = { purchase: StoredPurchase; reasons: ReviewReason[] };

/** Oldest purchase first. */
export async function listPaymentsForReview({
  db,
  getNow,
}: Dependencies): Promise<PaymentReview[]> {
  const snapshots = await Promise.all(
    Object.values(db.purchases).map((collection) =>
      collection.where('payment.needsReview', '==', true).get(),
    ),
  );
  return snapshots
    .flatMap(({ docs }) => docs.map((document) => document.data()))
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((purchase) => ({ purchase, reasons: getReviewReasons(purchase.payment, getNow()) }));
}

/** The other review reasons end by themselves when their cause does. */
export function dismissIncidents(
  dependencies: Dependencies,
  key: PurchaseKey,
): Promise<StoredPurchase> {
  return updatePayment(dependencies, key, () => ({ incidents: [] }));
}
