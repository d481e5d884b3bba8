import { createHmac, randomUUID } from 'node:crypto';

import * as v from 'valibot';

import { FAKE_PAYPAL_CREDENTIALS } from '../fakeCredentials';
import type { FakeRequest } from '../startHttpServer';
import { parseRequestBody } from './parseRequestBody';
import { LINK_ORIGIN, type Resource } from './payPalResources';
import { generatePayPalId, type OrderRecord, type PayPalContext } from './payPalState';

const SIGNING_KEY = 'fake-paypal-signing-key';
const AUTH_ALGORITHM = 'SHA256withRSA';
const CERTIFICATE_URL = `${LINK_ORIGIN}/v1/notifications/certs/CERT-FAKE`;
const DEFAULT_PAGE_SIZE = 10;

/** `JSON.parse` loses the source text that is signed, so `webhook_event` must be the last field. */
const RAW_EVENT_PATTERN = /"webhook_event"\s*:(.*)\}\s*$/s;

const VerificationRequestSchema = v.object({
  auth_algo: v.pipe(v.string(), v.regex(/^[a-zA-Z0-9]+$/)),
  cert_url: v.pipe(v.string(), v.url()),
  transmission_id: v.pipe(v.string(), v.maxLength(50)),
  transmission_sig: v.pipe(v.string(), v.maxLength(500)),
  transmission_time: v.pipe(v.string(), v.isoTimestamp()),
  webhook_id: v.pipe(v.string(), v.regex(/^[a-zA-Z0-9]{1,50}$/)),
  webhook_event: v.object({}),
});

type NewEvent = {
  eventType: string;
  resourceType: 'checkout-order' | 'capture' | 'refund';
  resource: Resource;
};

export function emitEvent(
  context: PayPalContext,
  order: OrderRecord,
  { eventType, resourceType, resource }: NewEvent,
): void {
  const eventId = `WH-${generatePayPalId()}-${generatePayPalId()}`;
  const json = JSON.stringify({
    id: eventId,
    event_version: '1.0',
    create_time: new Date(context.getNow()).toISOString(),
    resource_type: resourceType,
    resource_version: '2.0',
    event_type: eventType,
    summary: `${eventType} for Zoë`,
    resource,
  });
  // With this escape, a body that is parsed and serialized again fails verification, as at PayPal.
  const rawBody = json.replaceAll('ë', '\\u00eb');
  const { payPalOrderId, customId } = order;
  context.state.events.push({
    eventId,
    eventType,
    resourceId: resource.id,
    payPalOrderId,
    customId,
    rawBody,
    isQueued: true,
  });
  context.onEvent();
}

function calculateSignature(signedFields: string[]): string {
  return createHmac('sha256', SIGNING_KEY).update(signedFields.join('|')).digest('hex');
}

export function signWebhook(rawBody: string, now: number): Record<string, string> {
  const transmissionId = randomUUID();
  const transmissionTime = new Date(now).toISOString();
  const { webhookId } = FAKE_PAYPAL_CREDENTIALS;
  return {
    'content-type': 'application/json',
    'paypal-auth-algo': AUTH_ALGORITHM,
    'paypal-cert-url': CERTIFICATE_URL,
    'paypal-transmission-id': transmissionId,
    'paypal-transmission-time': transmissionTime,
    'paypal-transmission-sig': calculateSignature([
      transmissionId,
      transmissionTime,
      webhookId,
      rawBody,
    ]),
  };
}

export function hasValidWebhookSignature(request: FakeRequest): boolean {
  const body = parseRequestBody(VerificationRequestSchema, request);
  const rawEvent = RAW_EVENT_PATTERN.exec(request.rawBody)?.[1] ?? '';
  const signedFields = [body.transmission_id, body.transmission_time, body.webhook_id, rawEvent];
  return (
    body.auth_algo === AUTH_ALGORITHM &&
    body.cert_url === CERTIFICATE_URL &&
    body.transmission_sig === calculateSignature(signedFields)
  );
}

/** Newest first. */
export function listEvents({ state }: PayPalContext, query: URLSearchParams): unknown[] {
  return state.events
    .filter(
      ({ resourceId, eventType, customId }) =>
        (query.get('transaction_id') ?? resourceId) === resourceId &&
        (query.get('event_type') ?? eventType) === eventType &&
        !state.hiddenCustomIds.includes(customId),
    )
    .reverse()
    .slice(0, Number(query.get('page_size') ?? DEFAULT_PAGE_SIZE))
    .map(({ rawBody }): unknown => JSON.parse(rawBody));
}
