import { randomBytes } from 'node:crypto';

import { HOUR_MS } from '@farhop/core';
import * as v from 'valibot';

import { FakePayPalError } from './fakePayPalError';

const ORDER_LIFETIME_MS = 3 * HOUR_MS;

const WalletSchema = v.picklist(['paypal', 'applePay', 'googlePay']);
export const PaymentSourceSchema = v.union([
  v.object({
    cardNumber: v.pipe(
      v.string(),
      v.transform((number) => number.replace(/[\s-]/g, '')),
    ),
  }),
  v.object({ wallet: WalletSchema }),
]);
export type PaymentSource = v.InferOutput<typeof PaymentSourceSchema>;

const transactionEntries = {
  id: v.string(),
  requestId: v.nullable(v.string()),
  createdAt: v.number(),
};

const RefundRecordSchema = v.object({
  ...transactionEntries,
  status: v.picklist(['COMPLETED', 'PENDING', 'FAILED']),
  amountCents: v.number(),
  /** `api` is the shop's own request; `payPal` is a refund in PayPal's dashboard. */
  origin: v.picklist(['api', 'payPal', 'reversal']),
});
export type RefundRecord = v.InferOutput<typeof RefundRecordSchema>;

const CaptureRecordSchema = v.object({
  ...transactionEntries,
  status: v.picklist(['COMPLETED', 'PENDING', 'DECLINED', 'PARTIALLY_REFUNDED', 'REFUNDED']),
  refunds: v.array(RefundRecordSchema),
});
export type CaptureRecord = v.InferOutput<typeof CaptureRecordSchema>;

const OrderRecordSchema = v.object({
  payPalOrderId: v.string(),
  requestId: v.nullable(v.string()),
  createdAt: v.number(),
  status: v.picklist(['CREATED', 'PAYER_ACTION_REQUIRED', 'APPROVED', 'COMPLETED']),
  customId: v.string(),
  invoiceId: v.string(),
  description: v.optional(v.string()),
  amountCents: v.number(),
  currency: v.string(),
  returnUrl: v.nullable(v.string()),
  cancelUrl: v.nullable(v.string()),
  paymentSource: v.nullable(PaymentSourceSchema),
  capture: v.nullable(CaptureRecordSchema),
});
export type OrderRecord = v.InferOutput<typeof OrderRecordSchema>;

const EventRecordSchema = v.object({
  eventId: v.string(),
  eventType: v.string(),
  resourceId: v.string(),
  payPalOrderId: v.string(),
  customId: v.string(),
  rawBody: v.string(),
  isQueued: v.boolean(),
});
export type EventRecord = v.InferOutput<typeof EventRecordSchema>;

export const PayPalStateSchema = v.object({
  orders: v.array(OrderRecordSchema),
  events: v.array(EventRecordSchema),
  /** The event list omits the events of these custom ids. */
  hiddenCustomIds: v.array(v.string()),
});
export type PayPalState = v.InferOutput<typeof PayPalStateSchema>;

export type PayPalContext = { state: PayPalState; getNow: () => number; onEvent: () => void };
export type CapturedOrder = { order: OrderRecord; capture: CaptureRecord };

export function generatePayPalId(): string {
  return randomBytes(9).toString('hex').toUpperCase().slice(0, 17);
}

/** Finds the order that owns the order, capture or refund with the id `resourceId`. */
export function findOwningOrder(
  { state }: PayPalContext,
  resourceId: string,
): OrderRecord | undefined {
  return state.orders.find(
    ({ payPalOrderId, capture }) =>
      payPalOrderId === resourceId ||
      capture?.id === resourceId ||
      capture?.refunds.some(({ id }) => id === resourceId),
  );
}

export function getOrderRecord(context: PayPalContext, payPalOrderId: string): OrderRecord {
  const order = findOwningOrder(context, payPalOrderId);
  const isExpired =
    order?.capture === null && context.getNow() >= order.createdAt + ORDER_LIFETIME_MS;
  if (order?.payPalOrderId !== payPalOrderId || isExpired)
    throw new FakePayPalError(404, 'INVALID_RESOURCE_ID');
  return order;
}

export function getCaptureRecord(context: PayPalContext, captureId: string): CapturedOrder {
  const order = findOwningOrder(context, captureId);
  if (order?.capture?.id !== captureId) throw new FakePayPalError(404, 'INVALID_RESOURCE_ID');
  return { order, capture: order.capture };
}

export function getRefundRecord(
  context: PayPalContext,
  refundId: string,
): CapturedOrder & { refund: RefundRecord } {
  const order = findOwningOrder(context, refundId);
  const refund = order?.capture?.refunds.find(({ id }) => id === refundId);
  if (!order?.capture || !refund) throw new FakePayPalError(404, 'INVALID_RESOURCE_ID');
  return { order, capture: order.capture, refund };
}

/** Whether a request with `requestId` repeats the one that created `record`. */
export function isReplay(
  record: { requestId: string | null; createdAt: number },
  requestId: string | null,
  oldestCreatedAt: number,
): boolean {
  return requestId !== null && record.requestId === requestId && record.createdAt > oldestCreatedAt;
}
