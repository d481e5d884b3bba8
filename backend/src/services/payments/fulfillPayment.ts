import {
  applyTopUp,
  createEsim,
  type Esim,
  findTopUpErrorCode,
  FULFILLMENT_TIMEOUT_MS,
  MB_PER_GB,
} from '@farhop/core';

import type { StoredOrder, StoredPurchase, StoredTopUp } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { readEsim } from '../esims/readEsim';
import { writeEsim } from '../esims/writeEsim';
import type { PurchaseVersion } from '../purchases/findPurchase';
import { recordFailure } from './recordFailure';
import { settleRefund } from './settleRefund';
import { prepareRefund, refundInStates } from './startRefund';
import { type DecideChanges, updatePayment } from './updatePayment';

/** `pending`: the carrier is still working. `failed`: the call failed, and the job retries it. */
type FulfillmentResult = 'finished' | 'pending' | 'failed';

/**
 * One attempt to deliver a `paid` purchase, or its refund once the timeout has passed.
 * `purchase` can be stale: the carrier's calls are idempotent, and the commit checks the state.
 * `knownVersion` is passed on to `updatePayment`.
 */
export async function fulfillPayment(
  dependencies: Dependencies,
  purchase: StoredPurchase,
  knownVersion?: PurchaseVersion,
): Promise<FulfillmentResult> {
  const { state, paidAt } = purchase.payment;
  if (state !== 'paid' || paidAt === null) return 'finished';
  if (dependencies.getNow() >= paidAt + FULFILLMENT_TIMEOUT_MS) {
    return refundUndelivered(dependencies, purchase);
  }

  try {
    return purchase.kind === 'order'
      ? await fulfillOrder(dependencies, purchase, knownVersion)
      : await fulfillTopUp(dependencies, purchase, paidAt, knownVersion);
  } catch (error) {
    await recordFailure(dependencies, purchase, error);
    return 'failed';
  }
}

async function refundUndelivered(
  dependencies: Dependencies,
  purchase: StoredPurchase,
): Promise<FulfillmentResult> {
  await refundInStates(dependencies, purchase, ['paid'], 'fulfillmentTimeout');
  return 'finished';
}

async function fulfillOrder(
  dependencies: Dependencies,
  order: StoredOrder,
  knownVersion?: PurchaseVersion,
): Promise<FulfillmentResult> {
  const { esimProvider, settings, getNow } = dependencies;
  const { stops, dataGb, days } = order.payment.quote;
  const plan = { stops, totalMb: dataGb * MB_PER_GB, days };
  const result = await esimProvider.create(order.esimId, plan);
  if (result.status === 'pending') return 'pending';

  const { cancellationPeriodDays } = settings;
  const storeEsim: DecideChanges = ({ payment }, transaction) => {
    if (payment.state !== 'paid') return null;
    const { profile } = result;
    const esim = createEsim({ order, profile, cancellationPeriodDays, now: getNow() });
    writeEsim(dependencies, transaction, esim);
    return { state: 'fulfilled' };
  };
  await updatePayment(dependencies, order, storeEsim, knownVersion);
  return 'finished';
}

/**
 * Null if the eSIM was cancelled or expired after the capture started. The time is `paidAt`, so
 * that every attempt sends the carrier the same expiry.
 */
function calculateUpdatedEsim(esim: Esim, topUp: StoredTopUp, paidAt: number): Esim | null {
  const { quote } = topUp.payment;
  const isApplicable = esim.pendingTopUpId === topUp.id && !findTopUpErrorCode(esim, quote, paidAt);
  return isApplicable ? applyTopUp(esim, quote, paidAt) : null;
}

async function fulfillTopUp(
  dependencies: Dependencies,
  topUp: StoredTopUp,
  paidAt: number,
  knownVersion?: PurchaseVersion,
): Promise<FulfillmentResult> {
  const { id, esimId } = topUp;
  const target = calculateUpdatedEsim(await readEsim(dependencies, esimId), topUp, paidAt);
  if (!target) return refundUndelivered(dependencies, topUp);

  const { stops, totalMb, days, expiresAt } = target;
  const totals = { stops, totalMb, days, expiresAt };
  const { status } = await dependencies.esimProvider.topUp(esimId, id, totals);
  if (status === 'pending') return 'pending';

  const storeTotals: DecideChanges = async (purchase, transaction) => {
    if (purchase.payment.state !== 'paid') return null;
    const esim = await readEsim(dependencies, esimId, transaction);
    const updatedEsim = calculateUpdatedEsim(esim, topUp, paidAt);
    if (!updatedEsim) {
      return prepareRefund(dependencies, transaction, purchase, 'fulfillmentTimeout');
    }
    writeEsim(dependencies, transaction, updatedEsim);
    return { state: 'fulfilled' };
  };
  const updatedTopUp = await updatePayment(dependencies, topUp, storeTotals, knownVersion);
  await settleRefund(dependencies, updatedTopUp);
  return 'finished';
}
