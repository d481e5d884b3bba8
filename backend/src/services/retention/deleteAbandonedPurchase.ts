import type { PurchaseKey } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { revokeAccessTokensInTransaction } from '../access/revokeAccessTokens';

/** Deletes a purchase that never reached PayPal's capture, with an order's address and links. */
export function deleteAbandonedPurchase(
  dependencies: Dependencies,
  { kind, id }: PurchaseKey,
): Promise<void> {
  const { db } = dependencies;
  const reference = db.purchases[kind].doc(id);
  return db.firestore.runTransaction(async (transaction) => {
    const purchase = (await transaction.get(reference)).data();
    if (!purchase) return;
    const { captureStartedAt, captureId, needsReview } = purchase.payment;
    if (captureStartedAt !== null || captureId !== null || needsReview) return;

    if (purchase.kind === 'order') {
      await revokeAccessTokensInTransaction(dependencies, transaction, purchase);
      transaction.delete(db.orderContacts.doc(id));
    }
    transaction.delete(reference);
  });
}
