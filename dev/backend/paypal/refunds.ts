import { DAY_MS } from '@farhop/core';

import { emitEvent } from './events';
import { FakePayPalError } from './fakePayPalError';
import type { CreationResult } from './orders';
import { buildRefundResource } from './payPalResources';
import {
  type CapturedOrder,
  generatePayPalId,
  getCaptureRecord,
  getRefundRecord,
  isReplay,
  type PayPalContext,
  type RefundRecord,
} from './payPalState';

const REQUEST_ID_LIFETIME_MS = 45 * DAY_MS;

type RefundInput = Pick<RefundRecord, 'origin'> &
  Partial<Pick<RefundRecord, 'amountCents' | 'requestId' | 'status'>>;

function sumAmountCents(refunds: RefundRecord[]): number {
  return refunds.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

function completeRefund(
  context: PayPalContext,
  captured: CapturedOrder,
  refund: RefundRecord,
): void {
  const { order, capture } = captured;
  const refundedCents = sumAmountCents(
    capture.refunds.filter(({ status }) => status === 'COMPLETED'),
  );
  capture.status = refundedCents === order.amountCents ? 'REFUNDED' : 'PARTIALLY_REFUNDED';
  emitEvent(context, order, {
    eventType:
      refund.origin === 'reversal' ? 'PAYMENT.CAPTURE.REVERSED' : 'PAYMENT.CAPTURE.REFUNDED',
    resourceType: 'refund',
    resource: buildRefundResource(captured, refund),
  });
}

/** Without `amountCents`, refunds what remains. A pending refund reserves its amount. */
export function refundCapture(
  context: PayPalContext,
  captureId: string,
  { origin, amountCents, requestId = null, status = 'COMPLETED' }: RefundInput,
): CreationResult {
  const now = context.getNow();
  const captured = getCaptureRecord(context, captureId);
  const { order, capture } = captured;
  const original = capture.refunds.find((refund) =>
    isReplay(refund, requestId, now - REQUEST_ID_LIFETIME_MS),
  );
  if (original) return { status: 200, resource: buildRefundResource(captured, original) };

  const remainingCents =
    order.amountCents -
    sumAmountCents(capture.refunds.filter((refund) => refund.status !== 'FAILED'));
  const refundCents = amountCents ?? remainingCents;
  if (capture.status === 'PENDING') throw new FakePayPalError(422, 'PENDING_CAPTURE');
  if (capture.status === 'DECLINED') throw new FakePayPalError(422, 'REFUND_NOT_ALLOWED');
  if (remainingCents === 0) throw new FakePayPalError(422, 'CAPTURE_FULLY_REFUNDED');
  if (refundCents <= 0) throw new FakePayPalError(422, 'CANNOT_BE_ZERO_OR_NEGATIVE');
  if (refundCents > remainingCents) throw new FakePayPalError(422, 'REFUND_AMOUNT_EXCEEDED');

  const refund = {
    id: generatePayPalId(),
    requestId,
    createdAt: now,
    status,
    amountCents: refundCents,
    origin,
  };
  capture.refunds.push(refund);
  if (status === 'COMPLETED') completeRefund(context, captured, refund);
  return { status: 201, resource: buildRefundResource(captured, refund) };
}

export function settleRefund(
  context: PayPalContext,
  refundId: string,
  status: 'COMPLETED' | 'FAILED',
): void {
  const { refund, ...captured } = getRefundRecord(context, refundId);
  if (refund.status !== 'PENDING')
    throw new Error(`Refund ${refundId} must be PENDING, but is ${refund.status}`);
  refund.status = status;
  if (status === 'COMPLETED') completeRefund(context, captured, refund);
}
