import { HOUR_MS } from '@farhop/core';
import * as v from 'valibot';

import { emitEvent } from './events';
import { FakePayPalError } from './fakePayPalError';
import { type OrderRequest, parseAmountCents } from './orderRequest';
import {
  buildOrderResource,
  buildStandaloneCaptureResource,
  getLiabilityShift,
  type Resource,
} from './payPalResources';
import {
  type CapturedOrder,
  type CaptureRecord,
  generatePayPalId,
  getCaptureRecord,
  getOrderRecord,
  isReplay,
  type OrderRecord,
  type PaymentSource,
  PaymentSourceSchema,
  type PayPalContext,
} from './payPalState';
import { TEST_CARDS } from './testCards';

const REQUEST_ID_LIFETIME_MS = 6 * HOUR_MS;

/** A replayed request answers 200 with the resource's current state. */
export type CreationResult = { status: 200 | 201; resource: Resource };

export type Approval = Pick<OrderRecord, 'returnUrl' | 'cancelUrl'> & {
  status: 'approved';
  liabilityShift: 'POSSIBLE' | 'NO' | null;
};

export function createOrder(
  context: PayPalContext,
  body: OrderRequest,
  requestId: string | null,
): CreationResult {
  const now = context.getNow();
  const source = body.payment_source;
  if (source && requestId === null) throw new FakePayPalError(400, 'PAYPAL_REQUEST_ID_REQUIRED');
  const original = context.state.orders.find((order) =>
    isReplay(order, requestId, now - REQUEST_ID_LIFETIME_MS),
  );
  if (original) return { status: 200, resource: buildOrderResource(original) };

  const [unit] = body.purchase_units;
  const redirectUrls = (source?.paypal ?? source?.card)?.experience_context;
  const order: OrderRecord = {
    payPalOrderId: generatePayPalId(),
    requestId,
    createdAt: now,
    status: source?.paypal ? 'PAYER_ACTION_REQUIRED' : 'CREATED',
    customId: unit.custom_id,
    invoiceId: unit.invoice_id,
    description: unit.description,
    amountCents: parseAmountCents(unit.amount.value),
    currency: unit.amount.currency_code,
    returnUrl: redirectUrls?.return_url ?? null,
    cancelUrl: redirectUrls?.cancel_url ?? null,
    paymentSource: null,
    capture: null,
  };
  context.state.orders.push(order);
  return { status: 201, resource: buildOrderResource(order) };
}

/** A failed 3-D Secure check approves the order too: PayPal leaves that decision to the merchant. */
export function approveOrder(
  context: PayPalContext,
  payPalOrderId: string,
  input: PaymentSource,
): Approval {
  const order = getOrderRecord(context, payPalOrderId);
  const source = v.parse(PaymentSourceSchema, input);
  if (order.status === 'COMPLETED') throw new FakePayPalError(422, 'ORDER_ALREADY_CAPTURED');
  if (
    'cardNumber' in source &&
    !Object.values(TEST_CARDS).some(({ number }) => number === source.cardNumber)
  ) {
    throw new FakePayPalError(422, 'VALIDATION_ERROR', '/payment_source/card/number');
  }

  order.status = 'APPROVED';
  order.paymentSource = source;
  emitEvent(context, order, {
    eventType: 'CHECKOUT.ORDER.APPROVED',
    resourceType: 'checkout-order',
    resource: buildOrderResource(order),
  });
  const { returnUrl, cancelUrl } = order;
  return { status: 'approved', liabilityShift: getLiabilityShift(source), returnUrl, cancelUrl };
}

function getInitialCaptureStatus(source: PaymentSource): CaptureRecord['status'] {
  const cardNumber = 'cardNumber' in source ? source.cardNumber : null;
  if (cardNumber === TEST_CARDS.declined.number)
    throw new FakePayPalError(422, 'INSTRUMENT_DECLINED');
  if (cardNumber === TEST_CARDS.captureDeclined.number) return 'DECLINED';
  return cardNumber === TEST_CARDS.pending.number ? 'PENDING' : 'COMPLETED';
}

function emitCaptureEvent(context: PayPalContext, captured: CapturedOrder, suffix: string): void {
  emitEvent(context, captured.order, {
    eventType: `PAYMENT.CAPTURE.${suffix}`,
    resourceType: 'capture',
    resource: buildStandaloneCaptureResource(captured),
  });
}

export function captureOrder(
  context: PayPalContext,
  payPalOrderId: string,
  requestId: string | null,
): CreationResult {
  const now = context.getNow();
  const order = getOrderRecord(context, payPalOrderId);
  if (order.capture && isReplay(order.capture, requestId, now - REQUEST_ID_LIFETIME_MS)) {
    return { status: 200, resource: buildOrderResource(order) };
  }
  if (order.capture) throw new FakePayPalError(422, 'ORDER_ALREADY_CAPTURED');
  if (order.paymentSource === null) throw new FakePayPalError(422, 'ORDER_NOT_APPROVED');
  const isInvoicePaid = context.state.orders.some(
    ({ invoiceId, capture }) =>
      invoiceId === order.invoiceId && capture && capture.status !== 'DECLINED',
  );
  if (isInvoicePaid) throw new FakePayPalError(422, 'DUPLICATE_INVOICE_ID');

  const status = getInitialCaptureStatus(order.paymentSource);
  const capture = { id: generatePayPalId(), requestId, createdAt: now, status, refunds: [] };
  order.status = 'COMPLETED';
  order.capture = capture;
  emitCaptureEvent(context, { order, capture }, status);
  return { status: 201, resource: buildOrderResource(order) };
}

export function settleCapture(
  context: PayPalContext,
  captureId: string,
  status: 'COMPLETED' | 'DECLINED',
): void {
  const captured = getCaptureRecord(context, captureId);
  if (captured.capture.status !== 'PENDING') {
    throw new Error(`Capture ${captureId} must be PENDING, but is ${captured.capture.status}`);
  }
  captured.capture.status = status;
  emitCaptureEvent(context, captured, status === 'DECLINED' ? 'DENIED' : status);
}
