import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { IntegrationError } from '../../integrations/integrationError';
import type { CaptureOutcome } from '../../integrations/paypal/payPalClient';
import type { PaymentChanges } from './paymentStates';
import { recordCapture } from './recordCapture';
import { updatePayment } from './updatePayment';

/** A failure is `unknown`, because PayPal may have charged the payer nevertheless. */
export async function sendCapture(
  { payPal, logger }: Dependencies,
  attempt: StoredPurchase,
  payPalOrderId: string,
): Promise<CaptureOutcome> {
  try {
    const requestId = `${attempt.id}-capture-${attempt.payment.captureAttemptCount}`;
    const outcome = await payPal.captureOrder(payPalOrderId, requestId);
    if (outcome.type !== 'unknown') return outcome;

    const capture = (await payPal.getOrder(payPalOrderId))?.capture;
    return capture ? { type: 'capture', capture } : outcome;
  } catch (error) {
    if (!(error instanceof IntegrationError)) throw error;
    logger.warn('Capture outcome is unknown', { id: attempt.id, ...describeError(error) });
    return { type: 'unknown' };
  }
}

/** An outcome that decides nothing leaves the payment in `capturing` for the job. */
export async function recordCaptureOutcome(
  dependencies: Dependencies,
  attempt: StoredPurchase,
  outcome: CaptureOutcome,
): Promise<StoredPurchase> {
  if (outcome.type === 'declined') {
    dependencies.logger.info('PayPal declined a capture', { id: attempt.id, issue: outcome.issue });
    return endCaptureAttempt(dependencies, attempt, { state: 'declined', reason: 'declined' });
  }
  if (outcome.type !== 'capture') return attempt;
  return recordCapture(dependencies, attempt, {
    capture: outcome.capture,
    payPalOrderId: attempt.payment.payPalOrderId,
    isVerifiedEvent: false,
  });
}

/** Applies `changes` only if `attempt` is still the payment's running capture attempt. */
export function endCaptureAttempt(
  dependencies: Dependencies,
  attempt: StoredPurchase,
  changes: PaymentChanges,
): Promise<StoredPurchase> {
  return updatePayment(dependencies, attempt, ({ payment }) =>
    payment.state === 'capturing' &&
    payment.captureAttemptCount === attempt.payment.captureAttemptCount
      ? changes
      : null,
  );
}
