import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { IntegrationError } from '../../integrations/integrationError';
import type { PayPalRefund } from '../../integrations/paypal/payPalClient';
import { getCaptureId } from './recordCapture';
import { recordFailure } from './recordFailure';
import { updatePayment } from './updatePayment';

/** Does the outstanding work of a refund, if any. A failure of one part never blocks the other. */
export async function settleRefund(
  dependencies: Dependencies,
  purchase: StoredPurchase,
): Promise<StoredPurchase> {
  let latestPurchase = purchase;
  const handleFailure = (error: unknown): Promise<StoredPurchase> =>
    recordFailure(dependencies, purchase, error);

  if (latestPurchase.payment.needsCarrierCancellation) {
    latestPurchase = await cancelAtCarrier(dependencies, latestPurchase).catch(handleFailure);
  }
  if (latestPurchase.payment.state === 'refunding') {
    latestPurchase = await refundAtPayPal(dependencies, latestPurchase).catch(handleFailure);
  }
  return latestPurchase;
}

async function cancelAtCarrier(
  dependencies: Dependencies,
  purchase: StoredPurchase,
): Promise<StoredPurchase> {
  const { esimProvider } = dependencies;
  if (purchase.kind === 'topUp') await esimProvider.cancelTopUp(purchase.esimId, purchase.id);
  else await esimProvider.cancelEsim(purchase.esimId, { ifNotInstalled: false });
  return updatePayment(dependencies, purchase, () => ({ needsCarrierCancellation: false }));
}

async function refundAtPayPal(
  dependencies: Dependencies,
  purchase: StoredPurchase,
): Promise<StoredPurchase> {
  const { refundId, failedRefundCount } = purchase.payment;
  const refund =
    refundId === null
      ? await requestRefund(dependencies, purchase)
      : await dependencies.payPal.getRefund(refundId);

  return updatePayment(dependencies, purchase, ({ payment }) => {
    if (payment.state !== 'refunding') return null;
    if (refund.status === 'COMPLETED') return { state: 'refunded', refundId: refund.id };
    // Another worker has already recorded this refund's failure.
    if (payment.failedRefundCount !== failedRefundCount) return null;
    return refund.status === 'PENDING'
      ? { refundId: refund.id }
      : { refundId: null, failedRefundCount: failedRefundCount + 1 };
  });
}

/** PayPal replays the result of a request id, so the id changes only after a definite failure. */
async function requestRefund(
  dependencies: Dependencies,
  purchase: StoredPurchase,
): Promise<{ id: string | null; status: PayPalRefund['status'] }> {
  const captureId = getCaptureId(purchase);
  const requestId = `${purchase.id}-refund-${purchase.payment.failedRefundCount}`;
  try {
    const outcome = await dependencies.payPal.refundCapture(captureId, requestId);
    if (outcome.type === 'refund') return outcome.refund;

    // A refund made at PayPal also gives `alreadyRefunded` while it is pending and can still fail.
    const capture = await dependencies.payPal.getCapture(captureId);
    return { id: null, status: capture.status === 'REFUNDED' ? 'COMPLETED' : 'PENDING' };
  } catch (error) {
    if (!(error instanceof IntegrationError) || error.isRetryable) throw error;
    await recordFailure(dependencies, purchase, error);
    return { id: null, status: 'FAILED' };
  }
}
