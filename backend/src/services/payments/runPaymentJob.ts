import type { PurchaseKey } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { processDueDocuments } from '../processDueDocuments';
import { completeCancellation } from './cancelOrder';
import { fulfillPayment } from './fulfillPayment';
import { recordFailure } from './recordFailure';
import { confirmCapture, pollPendingCapture, resolveCapture } from './resolveCapture';
import { settleRefund } from './settleRefund';
import { updatePayment } from './updatePayment';
import { voidExpiredPayment } from './voidPayment';

/** Takes the next step of every order and top-up whose `nextAttemptAt` has come. */
export async function runPaymentJob(dependencies: Dependencies): Promise<void> {
  await Promise.all(
    Object.values(dependencies.db.purchases).map((collection) =>
      processDueDocuments(dependencies, {
        query: collection,
        dueTimeField: 'payment.nextAttemptAt',
        processDocument: (snapshot) => advancePayment(dependencies, snapshot.data()),
      }),
    ),
  );
}

async function advancePayment(dependencies: Dependencies, key: PurchaseKey): Promise<void> {
  const purchase = await claimDuePayment(dependencies, key);
  if (!purchase) return;
  await runNextStep(dependencies, purchase).catch((error: unknown) =>
    recordFailure(dependencies, key, error),
  );
}

/** Schedules the following attempt first, so that an overlapping run skips this payment. */
async function claimDuePayment(
  dependencies: Dependencies,
  key: PurchaseKey,
): Promise<StoredPurchase | null> {
  let isDue = false;
  const purchase = await updatePayment(dependencies, key, ({ payment: { nextAttemptAt } }) => {
    isDue = nextAttemptAt !== null && nextAttemptAt <= dependencies.getNow();
    return isDue ? {} : null;
  });
  return isDue ? purchase : null;
}

async function runNextStep(dependencies: Dependencies, purchase: StoredPurchase): Promise<unknown> {
  switch (purchase.payment.state) {
    case 'created':
      return voidExpiredPayment(dependencies, purchase);
    case 'capturing':
    case 'voided':
      return resolveCapture(dependencies, purchase);
    case 'pending':
      return pollPendingCapture(dependencies, purchase);
    case 'captured':
      return confirmCapture(dependencies, purchase);
    case 'paid':
      return fulfillPayment(dependencies, purchase);
    case 'fulfilled':
      return completeCancellation(dependencies, purchase);
    case 'refunding':
    case 'refunded':
      return settleRefund(dependencies, purchase);
    case 'declined':
      return;
  }
}
