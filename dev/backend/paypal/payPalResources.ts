import { formatPayPalMoney } from '@farhop/backend/src/integrations/paypal/payPalRequests';

import type { CapturedOrder, OrderRecord, PaymentSource, RefundRecord } from './payPalState';
import { TEST_CARDS } from './testCards';

/** A reserved domain: links identify resources and are never requested. */
export const LINK_ORIGIN = 'https://api.paypal.example';

type Link = { href: string; rel: string; method: 'GET' };
export type Resource = { id: string; status: string; links: Link[] } & Record<string, unknown>;

function buildLink(rel: string, path: string): Link {
  return { href: `${LINK_ORIGIN}${path}`, rel, method: 'GET' };
}

export function getLiabilityShift(source: PaymentSource): 'POSSIBLE' | 'NO' | null {
  if (!('cardNumber' in source)) return null;
  if (source.cardNumber === TEST_CARDS.authenticationPassed.number) return 'POSSIBLE';
  return source.cardNumber === TEST_CARDS.authenticationFailed.number ? 'NO' : null;
}

function buildPaymentSource(source: PaymentSource): object {
  if ('wallet' in source) {
    const fieldNames = { paypal: 'paypal', applePay: 'apple_pay', googlePay: 'google_pay' };
    return { [fieldNames[source.wallet]]: {} };
  }
  const liabilityShift = getLiabilityShift(source);
  const authenticationResult = liabilityShift && {
    liability_shift: liabilityShift,
    three_d_secure: {
      enrollment_status: 'Y',
      authentication_status: liabilityShift === 'POSSIBLE' ? 'Y' : 'N',
    },
  };
  return {
    card: {
      brand: 'VISA',
      last_digits: source.cardNumber.slice(-4),
      authentication_result: authenticationResult ?? undefined,
    },
  };
}

function buildCaptureResource({ order, capture }: CapturedOrder): Resource {
  return {
    id: capture.id,
    status: capture.status,
    status_details: capture.status === 'PENDING' ? { reason: 'PENDING_REVIEW' } : undefined,
    amount: formatPayPalMoney(order),
    custom_id: order.customId,
    invoice_id: order.invoiceId,
    final_capture: true,
    create_time: new Date(capture.createdAt).toISOString(),
    links: [
      buildLink('self', `/v2/payments/captures/${capture.id}`),
      buildLink('up', `/v2/checkout/orders/${order.payPalOrderId}`),
    ],
  };
}

/** Outside its order, in the Payments API and in events, a capture also names that order. */
export function buildStandaloneCaptureResource(captured: CapturedOrder): Resource {
  return {
    ...buildCaptureResource(captured),
    supplementary_data: { related_ids: { order_id: captured.order.payPalOrderId } },
  };
}

export function buildRefundResource(
  { order, capture }: CapturedOrder,
  refund: RefundRecord,
): Resource {
  return {
    id: refund.id,
    status: refund.status,
    status_details: refund.status === 'PENDING' ? { reason: 'ECHECK' } : undefined,
    amount: formatPayPalMoney({ amountCents: refund.amountCents, currency: order.currency }),
    invoice_id: order.invoiceId,
    create_time: new Date(refund.createdAt).toISOString(),
    links: [
      buildLink('self', `/v2/payments/refunds/${refund.id}`),
      buildLink('up', `/v2/payments/captures/${capture.id}`),
    ],
  };
}

export function buildOrderResource(order: OrderRecord): Resource {
  const { capture, paymentSource } = order;
  return {
    id: order.payPalOrderId,
    intent: 'CAPTURE',
    status: order.status,
    payment_source: paymentSource ? buildPaymentSource(paymentSource) : undefined,
    purchase_units: [
      {
        reference_id: 'default',
        amount: formatPayPalMoney(order),
        custom_id: order.customId,
        invoice_id: order.invoiceId,
        description: order.description,
        payments: capture ? { captures: [buildCaptureResource({ order, capture })] } : undefined,
      },
    ],
    create_time: new Date(order.createdAt).toISOString(),
    links: [buildLink('self', `/v2/checkout/orders/${order.payPalOrderId}`)],
  };
}
