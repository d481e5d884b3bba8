import type { PaymentState, PurchaseKey } from '@farhop/core';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { type PurchaseVersion, requirePurchaseVersion } from '../purchases/findPurchase';
import { releaseAbortedTopUpLock } from './esimLock';
import { applyPaymentChanges, type PaymentChanges } from './paymentStates';
import { writePayment } from './writePayment';

/** Each conflict means that another writer succeeded, so a few attempts are enough. */
const MAX_ATTEMPT_COUNT = 10;

/** Runs inside the transaction, possibly more than once. Null leaves the payment unchanged. */
export type DecideChanges = (
  purchase: StoredPurchase,
  transaction: Transaction,
) => PaymentChanges | null | Promise<PaymentChanges | null>;

/**
 * Changes a payment in a transaction, and returns the purchase as committed. `knownVersion` saves
 * the first read; a change that is decided from a stale one fails to commit and is decided again.
 */
export async function updatePayment(
  dependencies: Dependencies,
  key: PurchaseKey,
  decideChanges: DecideChanges,
  knownVersion?: PurchaseVersion,
): Promise<StoredPurchase> {
  let version = knownVersion ?? (await requirePurchaseVersion(dependencies, key));
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptUpdate(dependencies, version, decideChanges);
    } catch (error) {
      if (!isWriteConflict(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
    version = await requirePurchaseVersion(dependencies, key);
  }
}

/** Applies `changes` only if the payment is still in one of `expectedStates`. */
export function updatePaymentInStates(
  dependencies: Dependencies,
  key: PurchaseKey,
  expectedStates: PaymentState[],
  changes: PaymentChanges,
): Promise<StoredPurchase> {
  return updatePayment(dependencies, key, ({ payment }) =>
    expectedStates.includes(payment.state) ? changes : null,
  );
}

/**
 * The page, the webhook and the job routinely update one payment at the same moment, and their read
 * locks would deadlock for seconds. So the purchase is read without a lock, and the whole
 * transaction fails if the purchase has changed since.
 */
async function attemptUpdate(
  dependencies: Dependencies,
  version: PurchaseVersion,
  decideChanges: DecideChanges,
): Promise<StoredPurchase> {
  const { db, logger, getNow } = dependencies;
  const { purchase } = version;

  const updatedPurchase = await db.firestore.runTransaction(async (transaction) => {
    const changes = await decideChanges(purchase, transaction);
    if (!changes) return purchase;

    const changedPurchase = applyPaymentChanges(purchase, changes, getNow());
    await releaseAbortedTopUpLock(dependencies, transaction, purchase, changedPurchase.payment);
    writePayment(dependencies, transaction, version, changedPurchase.payment);
    return changedPurchase;
  });

  const { state, reason } = updatedPurchase.payment;
  if (state !== purchase.payment.state) {
    logger.info('Payment state changed', { kind: purchase.kind, id: purchase.id, state, reason });
  }
  return updatedPurchase;
}

function isWriteConflict(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.FAILED_PRECONDITION;
}
