import { CodedError, type PurchaseKey } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { readEsim } from '../esims/readEsim';
import { writeEsim } from '../esims/writeEsim';
import { requirePurchaseByCheckoutKey } from '../purchases/checkoutKeys';
import { findTopUpQuoteErrorCode } from '../quotes/findTopUpQuoteErrorCode';
import { isQuoteExpired } from '../quotes/storedQuotes';
import { endCaptureAttempt, recordCaptureOutcome, sendCapture } from './captureAttempt';
import { updatePayment, updatePaymentInStates } from './updatePayment';

/**
 * The checkout page's request to capture. `payPalOrderId` defaults to the newest PayPal order.
 * A purchase that comes back as `created` needs the payer's approval again.
 */
export async function capturePayment(
  dependencies: Dependencies,
  request: { checkoutKey: string; payPalOrderId?: string },
): Promise<StoredPurchase> {
  const purchase = await requirePurchaseByCheckoutKey(dependencies, request.checkoutKey);
  const { payPalOrderIds } = purchase.payment;
  const payPalOrderId = request.payPalOrderId ?? payPalOrderIds.at(-1);
  if (payPalOrderId === undefined || !payPalOrderIds.includes(payPalOrderId)) {
    throw new CodedError('notFound', `payPalOrderId is not a PayPal order of ${purchase.id}`);
  }
  return capturePayPalOrder(dependencies, purchase, payPalOrderId);
}

/** Of any number of concurrent calls for one purchase, only one sends a capture to PayPal. */
export async function capturePayPalOrder(
  dependencies: Dependencies,
  purchase: StoredPurchase,
  payPalOrderId: string,
): Promise<StoredPurchase> {
  if (purchase.payment.state !== 'created') return purchase;

  const payPalOrder = await dependencies.payPal.getOrder(payPalOrderId);
  if (payPalOrder?.hasFailedAuthentication) {
    return updatePaymentInStates(dependencies, purchase, ['created'], {
      state: 'declined',
      reason: 'authenticationFailed',
    });
  }

  const { attempt, isStarted } = await startCapture(dependencies, purchase, payPalOrderId);
  if (!isStarted) return attempt;

  const outcome = await sendCapture(dependencies, attempt, payPalOrderId);
  // Only this first request can reopen the payment: after a retry, another may be in flight.
  return outcome.type === 'approvalRequired'
    ? endCaptureAttempt(dependencies, attempt, { state: 'created' })
    : recordCaptureOutcome(dependencies, attempt, outcome);
}

/** Commits `capturing` before PayPal is called, so that the job resolves it after any crash. */
async function startCapture(
  dependencies: Dependencies,
  key: PurchaseKey,
  payPalOrderId: string,
): Promise<{ attempt: StoredPurchase; isStarted: boolean }> {
  let wasCreated = false;
  const attempt = await updatePayment(dependencies, key, async (purchase, transaction) => {
    const { state, quote, captureAttemptCount } = purchase.payment;
    const now = dependencies.getNow();
    wasCreated = state === 'created';
    if (!wasCreated) return null;
    if (isQuoteExpired(quote, now)) return { state: 'voided', reason: 'quoteExpired' };

    if (quote.kind === 'topUp') {
      const esim = await readEsim(dependencies, quote.esimId, transaction);
      if (findTopUpQuoteErrorCode(esim, quote, now)) {
        return { state: 'voided', reason: 'quoteStale' };
      }
      writeEsim(dependencies, transaction, { ...esim, pendingTopUpId: purchase.id });
    }
    return {
      state: 'capturing',
      payPalOrderId,
      captureStartedAt: now,
      captureAttemptCount: captureAttemptCount + 1,
    };
  });
  return { attempt, isStarted: wasCreated && attempt.payment.state === 'capturing' };
}
