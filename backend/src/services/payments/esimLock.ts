import type { Transaction } from 'firebase-admin/firestore';

import type { PaymentProgress } from '../../db/paymentSchema';
import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { readEsim } from '../esims/readEsim';
import { writeEsim } from '../esims/writeEsim';
import { UNCONFIRMED_STATES } from './paymentStates';

/** The carrier takes absolute totals, so the lock lasts for as long as it could apply the top-up. */
function needsEsimLock({ state, needsCarrierCancellation }: PaymentProgress): boolean {
  return UNCONFIRMED_STATES.includes(state) || state === 'paid' || needsCarrierCancellation;
}

/** Clears `pendingTopUpId` when a top-up ends unapplied. For an applied one, `applyTopUp` does. */
export async function releaseAbortedTopUpLock(
  dependencies: Dependencies,
  transaction: Transaction,
  purchase: StoredPurchase,
  updatedPayment: PaymentProgress,
): Promise<void> {
  if (purchase.kind !== 'topUp' || updatedPayment.state === 'fulfilled') return;
  if (!needsEsimLock(purchase.payment) || needsEsimLock(updatedPayment)) return;

  const esim = await readEsim(dependencies, purchase.esimId, transaction);
  if (esim.pendingTopUpId === purchase.id) {
    writeEsim(dependencies, transaction, { ...esim, pendingTopUpId: null });
  }
}
