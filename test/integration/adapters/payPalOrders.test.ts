import { createPayPalClient } from '@farhop/backend/src/integrations/paypal/createPayPalClient';
import { TEST_CARDS } from '@farhop/dev-backend/paypal/testCards';
import { describe, expect, it } from 'vitest';

import { buildOrderRequest, createClientWithResponse, startTestPayPal } from './startTestPayPal';
import { startTestServer } from './startTestServer';

describe('PayPal authentication', () => {
  it('reuses its token', async () => {
    const { payPal, client } = await startTestPayPal();
    await client.getOrder('UNKNOWN');
    payPal.addFault({ method: 'createToken', mode: 'serverError' });
    expect(await client.getOrder('UNKNOWN')).toBeNull();
  });

  it('renews a revoked token', async () => {
    const { payPal, client } = await startTestPayPal();
    await client.getOrder('UNKNOWN');
    payPal.expireAccessTokens();
    expect(await client.createOrder(buildOrderRequest())).toMatchObject({ status: 'CREATED' });
  });

  it('renews a token before it expires', async () => {
    const { clock, payPal, client } = await startTestPayPal();
    await client.getOrder('UNKNOWN');
    clock.now += 9 * 3_600_000 - 30_000;
    payPal.addFault({ method: 'createToken', mode: 'serverError' });
    await expect(client.getOrder('UNKNOWN')).rejects.toThrow(
      'PayPal createToken failed with status 500',
    );
  });

  it('throws when the renewed token is refused too', async () => {
    const client = await createClientWithResponse({
      status: 401,
      body: { error: 'invalid_token' },
    });
    await expect(client.getOrder('ORDER')).rejects.toMatchObject({
      code: 'invalid_token',
      isRetryable: false,
    });
  });

  it('throws a final error for wrong credentials', async () => {
    const { payPal } = await startTestPayPal();
    const client = createPayPalClient({ ...payPal.clientOptions, clientSecret: 'wrong' });
    await expect(client.getOrder('ORDER')).rejects.toMatchObject({
      code: 'invalid_client',
      isRetryable: false,
    });
  });

  it('times out when PayPal does not respond', async () => {
    const baseUrl = await startTestServer(() => new Promise(() => {}));
    const client = createPayPalClient({
      baseUrl,
      clientId: 'id',
      clientSecret: 'secret',
      webhookId: 'WH',
      timeoutMs: 50,
    });
    await expect(client.getOrder('ORDER')).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('PayPal createOrder and getOrder', () => {
  it.each([
    ['card', 'CREATED'],
    ['applePay', 'CREATED'],
    ['googlePay', 'CREATED'],
    ['paypal', 'PAYER_ACTION_REQUIRED'],
  ] as const)('creates an order for %s with status %s', async (paymentMethod, status) => {
    const { payPal, client } = await startTestPayPal();
    const order = await client.createOrder(buildOrderRequest({ paymentMethod }));
    expect(order).toMatchObject({ status, customId: 'purchase-1', capture: null });
    expect(payPal.getLedger()).toMatchObject([{ amountCents: 1999, currency: 'EUR' }]);
  });

  it('returns the first order for a replayed requestId', async () => {
    const { client } = await startTestPayPal();
    const request = buildOrderRequest();
    expect(await client.createOrder(request)).toEqual(await client.createOrder(request));
  });

  it('truncates a description to 127 characters', async () => {
    const { payPal, client } = await startTestPayPal();
    await client.createOrder(buildOrderRequest({ description: 'é'.repeat(200) }));
    expect(payPal.getLedger()[0]?.description).toHaveLength(127);
  });

  it('throws the issue of a refused order', async () => {
    const { client } = await startTestPayPal();
    await expect(client.createOrder(buildOrderRequest({ amountCents: 0 }))).rejects.toMatchObject({
      code: 'CANNOT_BE_ZERO_OR_NEGATIVE',
      isRetryable: false,
    });
  });

  it('returns null for an expired order', async () => {
    const { clock, client } = await startTestPayPal();
    const { id } = await client.createOrder(buildOrderRequest());
    clock.now += 3 * 3_600_000;
    expect(await client.getOrder(id)).toBeNull();
  });

  it('throws for a 404 without a PayPal error body', async () => {
    const client = await createClientWithResponse({ status: 404 });
    await expect(client.getOrder('ORDER')).rejects.toMatchObject({ code: 'http404' });
  });

  it.each([
    ['success', false],
    ['authenticationPassed', false],
    ['authenticationFailed', true],
  ] as const)(
    'reports hasFailedAuthentication of the card %s as %s',
    async (cardName, expected) => {
      const { client, createApprovedOrder } = await startTestPayPal();
      const order = await client.getOrder(await createApprovedOrder(TEST_CARDS[cardName]));
      expect(order).toMatchObject({ status: 'APPROVED', hasFailedAuthentication: expected });
    },
  );

  it.each([
    ['NO', 'Y', true],
    ['NO', 'N', false],
    ['NO', 'U', false],
    ['NO', 'B', false],
    ['UNKNOWN', 'U', true],
  ])(
    'reports Google Pay liability shift %s with enrollment %s as failed: %s',
    async (shift, enrollment, expected) => {
      const card = {
        authentication_result: {
          liability_shift: shift,
          three_d_secure: { enrollment_status: enrollment },
        },
      };
      const body = { id: 'ORDER', status: 'APPROVED', payment_source: { google_pay: { card } } };
      const client = await createClientWithResponse({ status: 200, body });
      expect(await client.getOrder('ORDER')).toMatchObject({ hasFailedAuthentication: expected });
    },
  );
});
