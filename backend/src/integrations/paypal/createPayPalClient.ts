import { parseJsonOrNull } from '../parseJson';
import { captureOrder } from './captureOrder';
import type { PayPalClient } from './payPalClient';
import { EventEnvelopeSchema, EventListSchema, parsePayPalEvent } from './payPalEvents';
import { buildOrderBody, buildVerificationBody } from './payPalRequests';
import { CaptureSchema, OrderSchema, RefundSchema, VerificationSchema } from './payPalResponses';
import {
  createPayPalTransport,
  findErrorCode,
  parsePayPalResponse,
  type PayPalTransportOptions,
} from './payPalTransport';

export type PayPalClientOptions = PayPalTransportOptions & { webhookId: string };

export function createPayPalClient(options: PayPalClientOptions): PayPalClient {
  const callPayPal = createPayPalTransport(options);

  return {
    async createOrder(request) {
      const response = await callPayPal({
        method: 'POST',
        path: '/v2/checkout/orders',
        body: buildOrderBody(request),
        requestId: request.requestId,
      });
      return parsePayPalResponse('createOrder', OrderSchema, response);
    },

    async getOrder(payPalOrderId) {
      const path = `/v2/checkout/orders/${encodeURIComponent(payPalOrderId)}`;
      const response = await callPayPal({ method: 'GET', path });
      // A 404 without PayPal's error body comes from something else, and proves nothing.
      if (response.status === 404 && findErrorCode(response) !== null) return null;
      return parsePayPalResponse('getOrder', OrderSchema, response);
    },

    captureOrder: (payPalOrderId, requestId) => captureOrder(callPayPal, payPalOrderId, requestId),

    async getCapture(captureId) {
      const path = `/v2/payments/captures/${encodeURIComponent(captureId)}`;
      const response = await callPayPal({ method: 'GET', path });
      return parsePayPalResponse('getCapture', CaptureSchema, response);
    },

    async refundCapture(captureId, requestId) {
      const path = `/v2/payments/captures/${encodeURIComponent(captureId)}/refund`;
      const response = await callPayPal({ method: 'POST', path, body: '{}', requestId });
      if (findErrorCode(response) === 'CAPTURE_FULLY_REFUNDED') return { type: 'alreadyRefunded' };
      return {
        type: 'refund',
        refund: parsePayPalResponse('refundCapture', RefundSchema, response),
      };
    },

    async getRefund(refundId) {
      const path = `/v2/payments/refunds/${encodeURIComponent(refundId)}`;
      const response = await callPayPal({ method: 'GET', path });
      return parsePayPalResponse('getRefund', RefundSchema, response);
    },

    async verifyWebhook(headers, rawBody) {
      const envelope = parseJsonOrNull(EventEnvelopeSchema, rawBody);
      if (envelope === null) return null;
      const body = buildVerificationBody(options.webhookId, headers, rawBody);
      if (body === null) return null;

      const path = '/v1/notifications/verify-webhook-signature';
      const response = await callPayPal({ method: 'POST', path, body });
      // PayPal answers 400 for malformed signature headers, and 200 for a wrong signature.
      if (response.status === 400) return null;
      const result = parsePayPalResponse('verifyWebhook', VerificationSchema, response);
      return result.verification_status === 'SUCCESS' ? parsePayPalEvent(envelope) : null;
    },

    async findCaptureCompletedEvent(captureId) {
      const query = new URLSearchParams({
        transaction_id: captureId,
        event_type: 'PAYMENT.CAPTURE.COMPLETED',
      });
      const path = `/v1/notifications/webhooks-events?${query.toString()}`;
      const response = await callPayPal({ method: 'GET', path });
      const { events } = parsePayPalResponse('listEvents', EventListSchema, response);
      const event = events
        .map(parsePayPalEvent)
        .find((item) => item.type === 'captureCompleted' && item.capture.id === captureId);
      return event ?? null;
    },
  };
}
