import { createPayPalClient } from '@farhop/backend/src/integrations/paypal/createPayPalClient';
import { TEST_CARDS } from '@farhop/dev-backend/paypal/testCards';
import { describe, expect, it } from 'vitest';

import { startTestPayPal } from './startTestPayPal';

async function startWithCompletedEvent() {
  const testPayPal = await startTestPayPal();
  const ids = await testPayPal.createCapture();
  return { ...testPayPal, ...ids, ...testPayPal.takeWebhook('PAYMENT.CAPTURE.COMPLETED') };
}

describe('PayPal verifyWebhook', () => {
  it('returns a completed capture with its amount, custom id and order', async () => {
    const { client, headers, rawBody, eventId, captureId, payPalOrderId } =
      await startWithCompletedEvent();
    expect(await client.verifyWebhook(headers, rawBody)).toEqual({
      id: eventId,
      type: 'captureCompleted',
      payPalOrderId,
      capture: {
        id: captureId,
        status: 'COMPLETED',
        amountCents: 1999,
        currency: 'EUR',
        customId: 'purchase-1',
      },
    });
  });

  it('returns an approved order', async () => {
    const { client, payPalOrderId, takeWebhook } = await startWithCompletedEvent();
    const { headers, rawBody } = takeWebhook('CHECKOUT.ORDER.APPROVED');
    expect(await client.verifyWebhook(headers, rawBody)).toMatchObject({
      type: 'orderApproved',
      payPalOrderId,
      customId: 'purchase-1',
    });
  });

  it.each([
    ['pending', 'PAYMENT.CAPTURE.PENDING', 'capturePending'],
    ['captureDeclined', 'PAYMENT.CAPTURE.DECLINED', 'captureDeclined'],
  ] as const)('returns the event of the card %s, %s, as %s', async (cardName, eventType, type) => {
    const { client, createCapture, takeWebhook } = await startTestPayPal();
    await createCapture(TEST_CARDS[cardName]);
    const { headers, rawBody } = takeWebhook(eventType);
    expect(await client.verifyWebhook(headers, rawBody)).toMatchObject({ type });
  });

  it('returns a denied capture as declined', async () => {
    const { payPal, client, createCapture, takeWebhook } = await startTestPayPal();
    payPal.settleCapture((await createCapture(TEST_CARDS.pending)).captureId, 'DECLINED');
    const { headers, rawBody } = takeWebhook('PAYMENT.CAPTURE.DENIED');
    expect(await client.verifyWebhook(headers, rawBody)).toMatchObject({ type: 'captureDeclined' });
  });

  it('returns a refund with the capture of its up link', async () => {
    const { payPal, client, captureId, takeWebhook } = await startWithCompletedEvent();
    payPal.refundAtPayPal(captureId, 500);
    const { headers, rawBody } = takeWebhook('PAYMENT.CAPTURE.REFUNDED');
    expect(await client.verifyWebhook(headers, rawBody)).toMatchObject({
      type: 'captureRefunded',
      captureId,
      refund: { amountCents: 500 },
    });
  });

  it.each(['19.99', '-19.99'])('returns a reversal of %s as 1999 cents', async (value) => {
    const { payPal, client, captureId, takeWebhook } = await startWithCompletedEvent();
    payPal.reverseCapture(captureId);
    const rawBody = takeWebhook('PAYMENT.CAPTURE.REVERSED').rawBody.replace('19.99', value);
    expect(await client.verifyWebhook(payPal.signWebhook(rawBody), rawBody)).toMatchObject({
      type: 'captureReversed',
      captureId,
      refund: { amountCents: 1999 },
    });
  });

  it('returns an unhandled event type as other', async () => {
    const { payPal, client } = await startTestPayPal();
    const rawBody =
      '{ "id": "WH-1", "event_type": "CUSTOMER.DISPUTE.CREATED", "summary": "Zoë 李" }\n';
    expect(await client.verifyWebhook(payPal.signWebhook(rawBody), rawBody)).toEqual({
      id: 'WH-1',
      type: 'other',
    });
  });

  it('rejects a changed amount', async () => {
    const { client, headers, rawBody } = await startWithCompletedEvent();
    expect(await client.verifyWebhook(headers, rawBody.replace('19.99', '1.00'))).toBeNull();
  });

  it('rejects a body that was serialized again', async () => {
    const { client, headers, rawBody } = await startWithCompletedEvent();
    expect(await client.verifyWebhook(headers, JSON.stringify(JSON.parse(rawBody)))).toBeNull();
  });

  it('rejects an event signed for another webhook id', async () => {
    const { payPal, headers, rawBody } = await startWithCompletedEvent();
    const client = createPayPalClient({ ...payPal.clientOptions, webhookId: 'OTHER' });
    expect(await client.verifyWebhook(headers, rawBody)).toBeNull();
  });

  it('rejects a malformed signature header', async () => {
    const { client, headers, rawBody } = await startWithCompletedEvent();
    expect(await client.verifyWebhook({ ...headers, 'paypal-cert-url': 'x' }, rawBody)).toBeNull();
  });

  it('rejects missing headers without calling PayPal', async () => {
    const { payPal, client, rawBody } = await startWithCompletedEvent();
    payPal.addFault({ method: 'verifyWebhook', mode: 'serverError' });
    expect(await client.verifyWebhook({}, rawBody)).toBeNull();
  });

  it('rejects a body with trailing fields without calling PayPal', async () => {
    const { payPal, client, headers, rawBody } = await startWithCompletedEvent();
    payPal.addFault({ method: 'verifyWebhook', mode: 'serverError' });
    expect(await client.verifyWebhook(headers, `${rawBody},"webhook_id":"OTHER"`)).toBeNull();
  });

  it('throws a retryable error when PayPal is unavailable', async () => {
    const { payPal, client, headers, rawBody } = await startWithCompletedEvent();
    payPal.addFault({ method: 'verifyWebhook', mode: 'serverError', customId: 'purchase-1' });
    await expect(client.verifyWebhook(headers, rawBody)).rejects.toMatchObject({
      isRetryable: true,
    });
  });
});

describe('PayPal findCaptureCompletedEvent', () => {
  it('finds the event of the given capture among others', async () => {
    const { client, captureId, eventId, createCapture } = await startWithCompletedEvent();
    await createCapture();
    expect(await client.findCaptureCompletedEvent(captureId)).toMatchObject({ id: eventId });
  });

  it('returns null when the event list omits the event', async () => {
    const { payPal, client, captureId } = await startWithCompletedEvent();
    payPal.hideEvents('purchase-1');
    expect(await client.findCaptureCompletedEvent(captureId)).toBeNull();
  });
});
