import * as v from 'valibot';

import { parseServiceData } from '../parseJson';
import type { PayPalEvent } from './payPalClient';
import { CaptureSchema, MoneySchema, OrderSchema, RefundSchema } from './payPalResponses';

const RelatedOrderIdSchema = v.fallback(
  v.nullable(
    v.pipe(
      v.object({
        supplementary_data: v.object({ related_ids: v.object({ order_id: v.string() }) }),
      }),
      v.transform((resource) => resource.supplementary_data.related_ids.order_id),
    ),
  ),
  null,
);

/** A refund names its capture only in its `up` link. */
const ParentCaptureIdSchema = v.pipe(
  v.array(v.object({ rel: v.string(), href: v.string() })),
  v.transform(
    (links) => links.find((link) => link.rel === 'up')?.href.match(/\/captures\/(\w+)/)?.[1],
  ),
  v.string(),
);

const RefundResourceSchema = v.object({
  ...RefundSchema.entries,
  amount: MoneySchema,
  links: ParentCaptureIdSchema,
});

export const EventEnvelopeSchema = v.object({
  id: v.string(),
  event_type: v.string(),
  resource: v.optional(v.unknown()),
});
type EventEnvelope = v.InferOutput<typeof EventEnvelopeSchema>;

export const EventListSchema = v.object({ events: v.optional(v.array(EventEnvelopeSchema), []) });

function parseCaptureEvent(
  { id, resource }: EventEnvelope,
  type: 'captureCompleted' | 'capturePending' | 'captureDeclined',
): PayPalEvent {
  const capture = parseServiceData(CaptureSchema, resource, `Event ${id}`);
  return { id, type, capture, payPalOrderId: v.parse(RelatedOrderIdSchema, resource) };
}

function parseRefundEvent(
  { id, resource }: EventEnvelope,
  type: 'captureRefunded' | 'captureReversed',
): PayPalEvent {
  const { links, amount, ...refund } = parseServiceData(
    RefundResourceSchema,
    resource,
    `Event ${id}`,
  );
  return { id, type, captureId: links, refund: { ...refund, ...amount } };
}

/** Throws `IntegrationError` if an event of a handled type has an invalid resource. */
export function parsePayPalEvent(envelope: EventEnvelope): PayPalEvent {
  const { id, resource } = envelope;
  switch (envelope.event_type) {
    case 'CHECKOUT.ORDER.APPROVED': {
      const order = parseServiceData(OrderSchema, resource, `Event ${id}`);
      return { id, type: 'orderApproved', payPalOrderId: order.id, customId: order.customId };
    }
    case 'PAYMENT.CAPTURE.COMPLETED':
      return parseCaptureEvent(envelope, 'captureCompleted');
    case 'PAYMENT.CAPTURE.PENDING':
      return parseCaptureEvent(envelope, 'capturePending');
    case 'PAYMENT.CAPTURE.DECLINED':
    case 'PAYMENT.CAPTURE.DENIED':
      return parseCaptureEvent(envelope, 'captureDeclined');
    case 'PAYMENT.CAPTURE.REFUNDED':
      return parseRefundEvent(envelope, 'captureRefunded');
    case 'PAYMENT.CAPTURE.REVERSED':
      return parseRefundEvent(envelope, 'captureReversed');
    default:
      return { id, type: 'other' };
  }
}
