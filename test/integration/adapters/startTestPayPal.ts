import { randomUUID } from 'node:crypto';

import { createPayPalClient } from '@farhop/backend/src/integrations/paypal/createPayPalClient';
import type { CreatePayPalOrderRequest } from '@farhop/backend/src/integrations/paypal/payPalClient';
import { FAKE_PAYPAL_CREDENTIALS } from '@farhop/dev-backend/fakeCredentials';
import { startFakePayPal } from '@farhop/dev-backend/paypal/startFakePayPal';
import { TEST_CARDS } from '@farhop/dev-backend/paypal/testCards';
import type { JsonResponse } from '@farhop/dev-backend/startHttpServer';
import { onTestFinished } from 'vitest';

import { startTestServer } from './startTestServer';

export function buildOrderRequest(
  overrides: Partial<CreatePayPalOrderRequest> = {},
): CreatePayPalOrderRequest {
  return {
    requestId: randomUUID(),
    customId: 'purchase-1',
    invoiceId: randomUUID(),
    description: 'Farhop eSIM',
    amountCents: 1999,
    currency: 'EUR',
    paymentMethod: 'card',
    returnUrl: 'https://shop.example/return',
    cancelUrl: 'https://shop.example/cancel',
    ...overrides,
  };
}

/** The production client and the stand-in on one controlled clock, closed with the current test. */
export async function startTestPayPal() {
  const clock = { now: Date.UTC(2027, 0, 1) };
  const getNow = () => clock.now;
  const payPal = await startFakePayPal({ getNow });
  onTestFinished(() => payPal.close());
  const client = createPayPalClient({ ...payPal.clientOptions, getNow });

  async function createApprovedOrder(
    card = TEST_CARDS.success,
    overrides: Partial<CreatePayPalOrderRequest> = {},
  ) {
    const { id } = await client.createOrder(buildOrderRequest(overrides));
    payPal.approveOrder(id, { cardNumber: card.number });
    return id;
  }

  async function createCapture(card = TEST_CARDS.success) {
    const payPalOrderId = await createApprovedOrder(card);
    const outcome = await client.captureOrder(payPalOrderId, randomUUID());
    if (outcome.type !== 'capture') throw new Error(`Expected a capture, received ${outcome.type}`);
    return { payPalOrderId, captureId: outcome.capture.id };
  }

  function takeWebhook(eventType: string) {
    const [webhook] = payPal.takeWebhooks({ eventType });
    if (!webhook) throw new Error(`No ${eventType} event is held`);
    return webhook;
  }

  return { clock, payPal, client, createApprovedOrder, createCapture, takeWebhook };
}

/** A client whose every API call gets `response`. */
export async function createClientWithResponse(response: JsonResponse) {
  const baseUrl = await startTestServer(({ url }) =>
    url.pathname === '/v1/oauth2/token'
      ? { status: 200, body: { access_token: 'token', expires_in: 3600 } }
      : response,
  );
  return createPayPalClient({ baseUrl, ...FAKE_PAYPAL_CREDENTIALS });
}
