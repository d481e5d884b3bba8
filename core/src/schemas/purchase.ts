import * as v from 'valibot';

import { MINUTE_MS } from '../units';
import { LocaleSchema } from './locale';
import { IdSchema, TimestampSchema } from './primitives';
import { PlanQuoteSchema, TopUpQuoteSchema } from './quote';

export const QUOTE_LIFETIME_MS = 15 * MINUTE_MS;

/** A payment that is still `paid` this long after `paidAt` is refunded. */
export const FULFILLMENT_TIMEOUT_MS = 10 * MINUTE_MS;

export const PaymentStateSchema = v.picklist([
  'created', // No capture has started.
  'capturing', // A capture has started and its outcome is unknown.
  'pending', // PayPal reports the capture as PENDING.
  'captured', // The capture completed; the webhook event has not arrived.
  'declined', // No money moved. A capture that completes nevertheless is refunded.
  'voided', // No capture can start. One that completes late is refunded.
  'paid', // Confirmed by a verified event; not yet fulfilled.
  'fulfilled', // The eSIM is delivered or the top-up is applied.
  'refunding', // Nothing can be delivered; the refund is unconfirmed.
  'refunded', // Final.
]);
export type PaymentState = v.InferOutput<typeof PaymentStateSchema>;

/** Why a payment is `declined`, `voided`, `refunding` or `refunded`. */
export const PaymentReasonSchema = v.picklist([
  'declined',
  'authenticationFailed',
  'abandoned',
  'captureTimeout',
  'quoteExpired',
  'quoteStale',
  'confirmationTimeout',
  'fulfillmentTimeout',
  'cancelledByBuyer',
  'cancelledByOperator',
  'refundedAtPayPal',
]);
export type PaymentReason = v.InferOutput<typeof PaymentReasonSchema>;

/** The fields of `payment` that the app reads. The backend stores more. */
const paymentEntries = {
  state: PaymentStateSchema,
  reason: v.nullable(PaymentReasonSchema),
  paidAt: v.nullable(TimestampSchema),
};

/** A purchase has the id of its quote, so one quote yields at most one purchase. */
const purchaseEntries = {
  id: IdSchema,
  esimId: IdSchema,
  locale: LocaleSchema,
  createdAt: TimestampSchema,
};

export const OrderSchema = v.object({
  ...purchaseEntries,
  kind: v.literal('order'),
  /** Short reference for receipts and support. */
  orderNumber: v.string(),
  payment: v.object({ ...paymentEntries, quote: PlanQuoteSchema }),
});
export type Order = v.InferOutput<typeof OrderSchema>;

export const TopUpSchema = v.object({
  ...purchaseEntries,
  kind: v.literal('topUp'),
  orderId: IdSchema,
  payment: v.object({ ...paymentEntries, quote: TopUpQuoteSchema }),
});
export type TopUp = v.InferOutput<typeof TopUpSchema>;

/** Orders and top-ups share one payment pipeline; a purchase is either of them. */
export const PurchaseSchema = v.variant('kind', [OrderSchema, TopUpSchema]);
export type Purchase = v.InferOutput<typeof PurchaseSchema>;

export const PurchaseKeySchema = v.object({ kind: v.picklist(['order', 'topUp']), id: IdSchema });
export type PurchaseKey = v.InferOutput<typeof PurchaseKeySchema>;
