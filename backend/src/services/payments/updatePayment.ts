import type { PaymentState, PurchaseKey } from '@farhop/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { EmailRequest } from '../../db/emailCollections';
import type { PaymentProgress } from '../../db/paymentSchema';
import type { StoredPurchase, StoredTopUp } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { enqueueEmail } from '../emails/enqueueEmail';
import { readEsim } from '../esims/readEsim';
import { writeEsim } from '../esims/writeEsim';
import { requirePurchase } from '../purchases/findPurchase';
import { applyPaymentChanges, type PaymentChanges, UNCONFIRMED_STATES } from './paymentStates';

/** Runs inside the transaction, possibly more than once. Null leaves the payment unchanged. */
type DecideChanges = (
  purchase: StoredPurchase,
  transaction: Transaction,
) => PaymentChanges | null | Promise<PaymentChanges | null>;

/** Changes a payment in a transaction, and returns the purchase as committed. */
export async function updatePayment(
  dependencies: Dependencies,
  key: PurchaseKey,
  decideChanges: DecideChanges,
): Promise<StoredPurchase> {
  const { db, logger, getNow } = dependencies;
  const { before, after } = await db.firestore.runTransaction(async (transaction) => {
    const purchase = await requirePurchase(dependencies, key, transaction);
    const changes = await decideChanges(purchase, transaction);
    if (!changes) return { before: purchase, after: purchase };

    const updatedPurchase = applyPaymentChanges(purchase, changes, getNow());
    if (purchase.kind === 'topUp' && isTopUpAborted(purchase.payment, updatedPurchase.payment)) {
      await releaseEsimLock(dependencies, transaction, purchase);
    }
    writePurchase(dependencies, transaction, updatedPurchase, purchase.payment.state);
    return { before: purchase, after: updatedPurchase };
  });

  const { state, reason } = after.payment;
  if (state !== before.payment.state) {
    logger.info('Payment state changed', { kind: key.kind, id: key.id, state, reason });
  }
  return after;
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

/** Writes `purchase` together with the e-mail that announces its new state, if that has one. */
export function writePurchase(
  dependencies: Dependencies,
  transaction: Transaction,
  purchase: StoredPurchase,
  previousState: PaymentState,
): void {
  transaction.set(dependencies.db.purchases[purchase.kind].doc(purchase.id), purchase);
  const email = purchase.payment.state === previousState ? null : buildEmailRequest(purchase);
  if (email) enqueueEmail(dependencies, transaction, email);
}

function buildEmailRequest(purchase: StoredPurchase): EmailRequest | null {
  const { id, payment } = purchase;
  const topUpId = purchase.kind === 'topUp' ? id : null;
  const orderId = purchase.kind === 'topUp' ? purchase.orderId : id;

  if (payment.state === 'refunded') return { id: `refund_${id}`, kind: 'refund', orderId, topUpId };
  if (payment.state !== 'fulfilled') return null;
  return topUpId === null
    ? { id: `order_${id}`, kind: 'order', orderId }
    : { id: `topUpReceipt_${id}`, kind: 'topUpReceipt', orderId, topUpId };
}

/** The carrier takes absolute totals, so the lock lasts for as long as it could apply the top-up. */
function needsEsimLock({ state, needsCarrierCancellation }: PaymentProgress): boolean {
  return UNCONFIRMED_STATES.includes(state) || state === 'paid' || needsCarrierCancellation;
}

/** A fulfilled top-up is not aborted: `applyTopUp` releases its lock. */
function isTopUpAborted(before: PaymentProgress, after: PaymentProgress): boolean {
  return needsEsimLock(before) && !needsEsimLock(after) && after.state !== 'fulfilled';
}

async function releaseEsimLock(
  dependencies: Dependencies,
  transaction: Transaction,
  topUp: StoredTopUp,
): Promise<void> {
  const esim = await readEsim(dependencies, topUp.esimId, transaction);
  if (esim.pendingTopUpId === topUp.id) {
    writeEsim(dependencies, transaction, { ...esim, pendingTopUpId: null });
  }
}
