import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { endCaptureAttempt, recordCaptureOutcome, sendCapture } from './captureAttempt';
import { handlePayPalEvent } from './handlePayPalWebhook';
import {
  CAPTURE_RETRY_PERIOD_MS,
  CAPTURE_TIMEOUT_MS,
  CONFIRMATION_TIMEOUT_MS,
} from './paymentSchedule';
import { recordFailure } from './recordFailure';
import { getCaptureId } from './recordCapture';
import { refundInStates } from './startRefund';

/** Asks PayPal what became of a capture whose outcome is unknown, and repeats or ends it. */
export async function resolveCapture(
  dependencies: Dependencies,
  attempt: StoredPurchase,
): Promise<StoredPurchase> {
  const { state, stateChangedAt, payPalOrderId } = attempt.payment;
  if (payPalOrderId === null) throw new Error(`${attempt.id} is ${state} without payPalOrderId`);

  // Measured before the call: only an answer from after the timeout proves that nothing was charged.
  const hasTimedOut = dependencies.getNow() >= stateChangedAt + CAPTURE_TIMEOUT_MS;
  const payPalOrder = await dependencies.payPal.getOrder(payPalOrderId);
  const capture = payPalOrder?.capture;
  if (capture) return recordCaptureOutcome(dependencies, attempt, { type: 'capture', capture });
  if (state !== 'capturing') return attempt;

  if (hasTimedOut) {
    return endCaptureAttempt(dependencies, attempt, { state: 'voided', reason: 'captureTimeout' });
  }
  const canRetry = dependencies.getNow() < stateChangedAt + CAPTURE_RETRY_PERIOD_MS;
  if (!canRetry || payPalOrder?.hasFailedAuthentication) return attempt;

  const outcome = await sendCapture(dependencies, attempt, payPalOrderId);
  return recordCaptureOutcome(dependencies, attempt, outcome);
}

export async function pollPendingCapture(
  dependencies: Dependencies,
  purchase: StoredPurchase,
): Promise<StoredPurchase> {
  const capture = await dependencies.payPal.getCapture(getCaptureId(purchase));
  return recordCaptureOutcome(dependencies, purchase, { type: 'capture', capture });
}

/** Fetches a missed webhook event, and starts a refund if there is no matching one in time. */
export async function confirmCapture(
  dependencies: Dependencies,
  purchase: StoredPurchase,
): Promise<void> {
  try {
    const event = await dependencies.payPal.findCaptureCompletedEvent(getCaptureId(purchase));
    if (event) await handlePayPalEvent(dependencies, event);
  } catch (error) {
    await recordFailure(dependencies, purchase, error);
  }

  if (dependencies.getNow() < purchase.payment.stateChangedAt + CONFIRMATION_TIMEOUT_MS) return;
  await refundInStates(dependencies, purchase, ['captured'], 'confirmationTimeout');
}
