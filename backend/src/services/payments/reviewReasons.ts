import { DAY_MS, HOUR_MS, type PaymentState } from '@farhop/core';

import type { Incident, PaymentProgress } from '../../db/paymentSchema';

export type ReviewReason =
  Incident | 'captureOverdue' | 'refundFailed' | 'refundOverdue' | 'carrierCancellationOverdue';

/** Why the operator should look at `payment`. Only incidents persist after their cause. */
export function getReviewReasons(payment: PaymentProgress, now: number): ReviewReason[] {
  const { state, stateChangedAt, cancellationRequestedAt } = payment;
  const hasStayedIn = (overdueState: PaymentState, durationMs: number): boolean =>
    state === overdueState && now >= stateChangedAt + durationMs;
  const carrierWaitStartedAt = payment.needsCarrierCancellation
    ? stateChangedAt
    : cancellationRequestedAt;

  // A full refund settles every incident of the purchase's own capture.
  const reasons: ReviewReason[] = payment.incidents.filter(
    (incident) => state !== 'refunded' || incident === 'unexpectedCapture',
  );
  if (hasStayedIn('capturing', HOUR_MS) || hasStayedIn('pending', DAY_MS)) {
    reasons.push('captureOverdue');
  }
  if (state === 'refunding' && payment.failedRefundCount > 0) reasons.push('refundFailed');
  if (hasStayedIn('refunding', DAY_MS)) reasons.push('refundOverdue');
  if (carrierWaitStartedAt !== null && now >= carrierWaitStartedAt + HOUR_MS) {
    reasons.push('carrierCancellationOverdue');
  }
  return reasons;
}

export function addIncident({ incidents }: PaymentProgress, incident: Incident): Incident[] {
  return [...new Set([...incidents, incident])];
}
