import type { IncomingHttpHeaders } from 'node:http';

export type Money = { amountCents: number; currency: string };

export type PayPalCapture = Money & {
  id: string;
  status: 'COMPLETED' | 'PENDING' | 'DECLINED' | 'FAILED' | 'PARTIALLY_REFUNDED' | 'REFUNDED';
  customId: string | null;
};

export type PayPalRefund = {
  id: string;
  status: 'COMPLETED' | 'PENDING' | 'FAILED' | 'CANCELLED';
};

export type PayPalOrder = {
  id: string;
  status: 'CREATED' | 'SAVED' | 'APPROVED' | 'PAYER_ACTION_REQUIRED' | 'COMPLETED' | 'VOIDED';
  customId: string | null;
  /** True if a 3-D Secure result is present and PayPal recommends against the capture. */
  hasFailedAuthentication: boolean;
  capture: PayPalCapture | null;
};

export type PaymentMethod = 'card' | 'paypal' | 'applePay' | 'googlePay';

export type CreatePayPalOrderRequest = Money & {
  requestId: string;
  customId: string;
  invoiceId: string;
  description: string;
  paymentMethod: PaymentMethod;
  returnUrl: string;
  cancelUrl: string;
};

export type CaptureOutcome =
  /** PayPal created a capture, whose status can still be PENDING, DECLINED or FAILED. */
  | { type: 'capture'; capture: PayPalCapture }
  /** No money moved. `issue` is PayPal's error code, for the logs. */
  | { type: 'declined'; issue: string }
  | { type: 'approvalRequired' }
  /** A timeout, 404, 409, 5xx or "already captured": `getOrder` tells the outcome. */
  | { type: 'unknown' };

export type RefundOutcome = { type: 'refund'; refund: PayPalRefund } | { type: 'alreadyRefunded' };

export type PayPalEvent = { id: string } & (
  | { type: 'orderApproved'; payPalOrderId: string; customId: string | null }
  /** PAYMENT.CAPTURE.COMPLETED, PENDING, or DECLINED and DENIED. */
  | {
      type: 'captureCompleted' | 'capturePending' | 'captureDeclined';
      capture: PayPalCapture;
      payPalOrderId: string | null;
    }
  | {
      type: 'captureRefunded' | 'captureReversed';
      captureId: string;
      refund: PayPalRefund & Money;
    }
  | { type: 'other' }
);

/** Outcomes that the pipeline expects are return values. Other failures throw `IntegrationError`. */
export type PayPalClient = {
  createOrder: (request: CreatePayPalOrderRequest) => Promise<PayPalOrder>;
  /** Null if PayPal does not know the order, which includes an expired one. */
  getOrder: (payPalOrderId: string) => Promise<PayPalOrder | null>;
  captureOrder: (payPalOrderId: string, requestId: string) => Promise<CaptureOutcome>;
  getCapture: (captureId: string) => Promise<PayPalCapture>;
  /** Refunds whatever remains of the capture. After a FAILED refund, pass a new `requestId`. */
  refundCapture: (captureId: string, requestId: string) => Promise<RefundOutcome>;
  getRefund: (refundId: string) => Promise<PayPalRefund>;
  /** Null unless PayPal confirms the signature over `rawBody`. Throws if PayPal is unavailable. */
  verifyWebhook: (headers: IncomingHttpHeaders, rawBody: string) => Promise<PayPalEvent | null>;
  /** The PAYMENT.CAPTURE.COMPLETED event of a capture, from PayPal's event list. */
  findCaptureCompletedEvent: (captureId: string) => Promise<PayPalEvent | null>;
};
