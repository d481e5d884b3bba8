import {
  type ApiRequest,
  type ApiResponse,
  CodedError,
  findCancellationErrorCode,
  type PurchaseKey,
} from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';
import { requireHolder } from '../access/requireHolder';
import { readEsim } from '../esims/readEsim';
import { recordFailure } from './recordFailure';
import { refundOrder } from './refundOrder';
import { updatePaymentInStates } from './updatePayment';

/** The buyer's cancellation of an eSIM that was never installed. Idempotent. */
export async function cancelOrder(
  dependencies: Dependencies,
  caller: Caller,
  { esimId }: ApiRequest<'cancelOrder'>,
): Promise<ApiResponse<'cancelOrder'>> {
  await requireHolder(dependencies, caller, esimId, 'buyer');
  const esim = await readEsim(dependencies, esimId);
  if (esim.cancelledAt !== null) return {};

  const now = dependencies.getNow();
  const errorCode = findCancellationErrorCode(esim, now);
  if (errorCode) {
    throw new CodedError(errorCode, `esimId ${esimId} cannot be cancelled: ${errorCode}`);
  }

  // Committed first, so that the job still refunds if the carrier cancels and its answer is lost.
  const key: PurchaseKey = { kind: 'order', id: esim.orderId };
  const requestedOrder = await updatePaymentInStates(dependencies, key, ['fulfilled'], {
    cancellationRequestedAt: now,
  });
  const { payment } = await completeCancellation(dependencies, requestedOrder).catch(
    (error: unknown) => recordFailure(dependencies, key, error),
  );

  if (payment.state !== 'fulfilled') return {};
  if (payment.cancellationRequestedAt === null) {
    throw new CodedError('alreadyInstalled', `The carrier reports esimId ${esimId} as installed`);
  }
  throw new CodedError('carrierUnavailable', `The carrier did not confirm esimId ${esimId}`);
}

/** Only the carrier can decide a race between the cancellation and an installation. */
export async function completeCancellation(
  dependencies: Dependencies,
  order: StoredPurchase,
): Promise<StoredPurchase> {
  if (order.payment.cancellationRequestedAt === null) return order;

  const { status } = await dependencies.esimProvider.cancelEsim(order.esimId, {
    ifNotInstalled: true,
  });
  return status === 'cancelled'
    ? refundOrder(dependencies, { orderId: order.id, reason: 'cancelledByBuyer' })
    : updatePaymentInStates(dependencies, order, ['fulfilled'], { cancellationRequestedAt: null });
}
