import {
  NonNegativeIntegerSchema,
  PaymentReasonSchema,
  PaymentStateSchema,
  TimestampSchema,
} from '@farhop/core';
import * as v from 'valibot';

/** Something that happened outside the pipeline and that the operator has to decide on. */
const IncidentSchema = v.picklist([
  'partialRefund', // Part of the capture was refunded or reversed at PayPal.
  'topUpRefunded', // An applied top-up was refunded or reversed at PayPal.
  'orderRefunded', // The order of an applied top-up was refunded or reversed at PayPal.
  'unexpectedCapture', // PayPal reported a capture that the server did not start.
]);
export type Incident = v.InferOutput<typeof IncidentSchema>;

const HistoryEntrySchema = v.object({
  state: PaymentStateSchema,
  reason: v.nullable(PaymentReasonSchema),
  at: TimestampSchema,
});

/** Everything in `payment` except the quote. Holders can read it, so it contains no secret. */
export const PaymentProgressSchema = v.object({
  state: PaymentStateSchema,
  reason: v.nullable(PaymentReasonSchema),
  paidAt: v.nullable(TimestampSchema),
  stateChangedAt: TimestampSchema,
  /** The most recent states, oldest first. */
  history: v.array(HistoryEntrySchema),

  /** The PayPal orders created for this purchase, at most one per payment method. */
  payPalOrderIds: v.array(v.string()),
  /** The PayPal order of the most recent capture attempt. */
  payPalOrderId: v.nullable(v.string()),
  captureAttemptCount: NonNegativeIntegerSchema,
  captureStartedAt: v.nullable(TimestampSchema),
  captureId: v.nullable(v.string()),

  /** Set while the carrier's answer to a cancellation by the buyer is outstanding. */
  cancellationRequestedAt: v.nullable(TimestampSchema),
  /** True from the start of a refund until the carrier confirms that it delivers nothing. */
  needsCarrierCancellation: v.boolean(),
  refundId: v.nullable(v.string()),
  failedRefundCount: NonNegativeIntegerSchema,

  /** When the payment job next handles this payment. Null if no work remains. */
  nextAttemptAt: v.nullable(TimestampSchema),
  /** The most recent failed call to an outside service. `retryAt` is its Retry-After time. */
  lastError: v.nullable(
    v.object({ code: v.string(), at: TimestampSchema, retryAt: v.nullable(TimestampSchema) }),
  ),
  incidents: v.array(IncidentSchema),
  /** Whether `getReviewReasons` was non-empty at the last write. Stored for an indexed query. */
  needsReview: v.boolean(),
});
export type PaymentProgress = v.InferOutput<typeof PaymentProgressSchema>;
