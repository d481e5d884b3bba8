import { describe, expect, it, vi } from 'vitest';

import { buildOrderRequest, startTestPayPal } from './startTestPayPal';
import { startTestServer } from './startTestServer';

const UNIT = {
  amount: { currency_code: 'EUR', value: '19.00' },
  custom_id: 'purchase-1',
  invoice_id: 'invoice-1',
};
const ORDER = { intent: 'CAPTURE', purchase_units: [UNIT] };
const JSON_HEADERS = { 'content-type': 'application/json' };

async function startRawClient() {
  const { payPal } = await startTestPayPal();
  const { clientId, clientSecret } = payPal.clientOptions;
  const tokenResponse = await fetch(`${payPal.url}/v1/oauth2/token`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
    body: new URLSearchParams({ grant_type: 'client_credentials' }),
  });
  const authorization = `Bearer ${(await tokenResponse.json()).access_token}`;

  async function postOrder(body: object, headers = {}) {
    const response = await fetch(`${payPal.url}/v2/checkout/orders`, {
      method: 'POST',
      headers: { ...JSON_HEADERS, authorization, ...headers },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }
  return { postOrder };
}

describe('PayPal stand-in', () => {
  it('refuses an unknown token', async () => {
    const { postOrder } = await startRawClient();
    expect(await postOrder(ORDER, { authorization: 'Bearer unknown' })).toMatchObject({
      status: 401,
    });
  });

  it.each([
    ['MISSING_REQUIRED_PARAMETER', 400, { purchase_units: [UNIT] }],
    ['INVALID_PARAMETER_VALUE', 400, { ...ORDER, intent: 'SALE' }],
    [
      'INVALID_STRING_LENGTH',
      400,
      { ...ORDER, purchase_units: [{ ...UNIT, invoice_id: 'x'.repeat(128) }] },
    ],
    ['PAYPAL_REQUEST_ID_REQUIRED', 400, { ...ORDER, payment_source: {} }],
    [
      'DECIMAL_PRECISION',
      422,
      { ...ORDER, purchase_units: [{ ...UNIT, amount: { ...UNIT.amount, value: '1.001' } }] },
    ],
  ])('answers %s with status %i', async (issue, status, order) => {
    const { postOrder } = await startRawClient();
    expect(await postOrder(order)).toMatchObject({ status, body: { details: [{ issue }] } });
  });

  it('answers 201 and then 200 for a replayed request id', async () => {
    const { postOrder } = await startRawClient();
    const headers = { 'paypal-request-id': 'request-1' };
    expect(await postOrder(ORDER, headers)).toMatchObject({ status: 201 });
    expect(await postOrder(ORDER, headers)).toMatchObject({ status: 200 });
  });

  it('returns a minimal resource without the Prefer header', async () => {
    const { postOrder } = await startRawClient();
    expect(Object.keys((await postOrder(ORDER)).body)).toEqual(['id', 'status', 'links']);
  });

  it('forgets a request id after 6 hours', async () => {
    const { clock, payPal, client } = await startTestPayPal();
    const request = buildOrderRequest();
    await client.createOrder(request);
    clock.now += 6 * 3_600_000;
    await client.createOrder(request);
    expect(payPal.getLedger()).toHaveLength(2);
  });

  it('leaves other orders unaffected by a scoped fault', async () => {
    const { payPal, client } = await startTestPayPal();
    payPal.addFault({ method: 'createOrder', mode: 'serverError', customId: 'purchase-2' });
    expect(await client.createOrder(buildOrderRequest())).toMatchObject({ status: 'CREATED' });
    await expect(
      client.createOrder(buildOrderRequest({ customId: 'purchase-2' })),
    ).rejects.toMatchObject({ code: 'INTERNAL_SERVER_ERROR' });
  });

  it.each([
    ['4111 1111 1111 1111', 200],
    ['1234', 422],
  ])('answers a cross-origin approval with card %s with status %i', async (cardNumber, status) => {
    const { payPal, client } = await startTestPayPal();
    const { id } = await client.createOrder(buildOrderRequest());
    const response = await fetch(`${payPal.url}/fake/orders/${id}/approve`, {
      method: 'POST',
      headers: JSON_HEADERS,
      body: JSON.stringify({ cardNumber }),
    });
    expect(response.status).toBe(status);
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });

  it('delivers an event again after a failed delivery', async () => {
    const { payPal, createApprovedOrder } = await startTestPayPal();
    const bodies: string[] = [];
    payPal.setWebhookUrl(
      await startTestServer(({ rawBody }) => ({ status: bodies.push(rawBody) === 1 ? 500 : 200 })),
    );
    await createApprovedOrder();
    await vi.waitUntil(() => bodies.length === 2, { timeout: 10_000 });
    expect(bodies[1]).toBe(bodies[0]);
  });

  it('restores its state from JSON', async () => {
    const original = await startTestPayPal();
    const { captureId } = await original.createCapture();
    const { payPal, client } = await startTestPayPal();
    payPal.importState(JSON.parse(JSON.stringify(original.payPal.exportState())));
    expect(await client.findCaptureCompletedEvent(captureId)).toMatchObject({
      type: 'captureCompleted',
    });
    expect(await client.getCapture(captureId)).toMatchObject({ status: 'COMPLETED' });
  });
});
