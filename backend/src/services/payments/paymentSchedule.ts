import { FULFILLMENT_TIMEOUT_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';

/** How long after its start a capture that PayPal has no record of is sent again. */
export const CAPTURE_RETRY_PERIOD_MS = 2 * MINUTE_MS;

/** The margin over the retry period lets every request that is still in flight end first. */
export const CAPTURE_TIMEOUT_MS = 4 * MINUTE_MS;

/** A capture without a matching event is refunded after this long. */
export const CONFIRMATION_TIMEOUT_MS = 10 * MINUTE_MS;

/** How late a webhook event must be before the job reads it from PayPal's event list. */
const WEBHOOK_GRACE_PERIOD_MS = MINUTE_MS;

/** A timed-out capture is watched until its PayPal order has expired, which takes 3 hours. */
const LATE_CAPTURE_PERIOD_MS = 4 * HOUR_MS;

/** Under the job's one-minute interval, so that each run makes an attempt. */
const MIN_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;

/** Each delay is a quarter of the time already waited, which is an exponential backoff. */
function calculateBackoffAt(startedAt: number, now: number): number {
  const delayMs = Math.round((now - startedAt) / 4);
  return now + Math.min(MAX_RETRY_DELAY_MS, Math.max(MIN_RETRY_DELAY_MS, delayMs));
}

/** Always later than `now`, or null if the payment job has no work on `payment`. */
export function calculateNextAttemptAt(
  payment: StoredPurchase['payment'],
  now: number,
): number | null {
  const { state, stateChangedAt, cancellationRequestedAt } = payment;
  const retryAt = now + MIN_RETRY_DELAY_MS;
  const backoffAt = calculateBackoffAt(stateChangedAt, now);
  const limitToDeadline = (time: number, timeoutMs: number): number => {
    const deadlineAt = stateChangedAt + timeoutMs;
    return now < deadlineAt ? Math.min(time, deadlineAt) : backoffAt;
  };

  switch (state) {
    case 'created':
      return now < payment.quote.expiresAt ? payment.quote.expiresAt : retryAt;
    case 'capturing':
      return limitToDeadline(retryAt, CAPTURE_TIMEOUT_MS);
    case 'captured':
      return limitToDeadline(
        Math.max(retryAt, stateChangedAt + WEBHOOK_GRACE_PERIOD_MS),
        CONFIRMATION_TIMEOUT_MS,
      );
    case 'paid':
      return limitToDeadline(
        Math.max(retryAt, payment.lastError?.retryAt ?? retryAt),
        FULFILLMENT_TIMEOUT_MS,
      );
    case 'pending':
    case 'refunding':
      return backoffAt;
    case 'fulfilled':
      return cancellationRequestedAt === null
        ? null
        : calculateBackoffAt(cancellationRequestedAt, now);
    case 'refunded':
      return payment.needsCarrierCancellation ? backoffAt : null;
    case 'voided':
      return payment.reason === 'captureTimeout' && now < stateChangedAt + LATE_CAPTURE_PERIOD_MS
        ? backoffAt
        : null;
    case 'declined':
      return null;
  }
}
