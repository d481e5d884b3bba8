import { createPaymentFunctions } from '@farhop/backend/src/functions/paymentFunctions';
import { MINUTE_MS } from '@farhop/core';
import { afterAll, describe, expect, it } from 'vitest';

import { type Checkout, createPurchaseSteps } from '../../support/purchaseSteps';
import { serveHttpFunction } from '../../support/serveHttpFunction';
import { DELIVERED, REFUNDED, usePaymentTest } from './usePaymentTest';

const { backend, dependencies, payPal, steps, getOutcome, findCarrierEsim, findReviewReasons } =
  await usePaymentTest();
const server = await serveHttpFunction(createPaymentFunctions(backend.context).payPalWebhook);
afterAll(server.close);

const postWebhook = (webhook: { headers: Record<string, string>; rawBody: string }) =>
  payPal.deliverWebhook(webhook, server.url);

function takeCompletedWebhook({ customId }: Checkout) {
  const [webhook] = payPal.takeWebhooks({ customId, eventType: 'PAYMENT.CAPTURE.COMPLETED' });
  if (!webhook) throw new Error(`${customId} has no PAYMENT.CAPTURE.COMPLETED event`);
  return webhook;
}

async function captureOrder() {
  const order = await steps.openOrder();
  await steps.payCheckout(order);
  return { order, webhook: takeCompletedWebhook(order) };
}

describe('the PAYMENT.CAPTURE.COMPLETED webhook', () => {
  it('is what starts provisioning', async () => {
    const { order, webhook } = await captureOrder();
    await steps.runTrigger(order);
    expect(findCarrierEsim(order)).toBeUndefined();

    expect(await postWebhook(webhook)).toBe(204);
    await steps.runTrigger(order);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('delivers one eSIM when it is duplicated', async () => {
    const { order, webhook } = await captureOrder();

    await Promise.all([postWebhook(webhook), postWebhook(webhook)]);
    await steps.runTrigger(order);
    await postWebhook(webhook);

    const { history } = await steps.readPayment(order);
    expect(history.map(({ state }) => state).slice(-3)).toEqual(['captured', 'paid', 'fulfilled']);
    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it("marks the order paid when it arrives before the capture's response", async () => {
    const order = await steps.openOrder();
    const captureThenPostWebhook: typeof dependencies.payPal.captureOrder = async (
      ...parameters
    ) => {
      const outcome = await dependencies.payPal.captureOrder(...parameters);
      await postWebhook(takeCompletedWebhook(order));
      return outcome;
    };
    const interceptedSteps = createPurchaseSteps({
      ...backend,
      dependencies: {
        ...dependencies,
        payPal: { ...dependencies.payPal, captureOrder: captureThenPostWebhook },
      },
    });

    expect((await interceptedSteps.payCheckout(order)).state).toBe('paid');
  });

  it("is read from PayPal's event list when it is a minute late", async () => {
    const { order } = await captureOrder();

    await steps.runJobAfter(MINUTE_MS);

    expect((await steps.readPayment(order)).state).toBe('paid');
  });

  it('leads to a refund when it is missing from the event list for 10 minutes', async () => {
    const { order } = await captureOrder();
    payPal.hideEvents(order.customId);

    await steps.runJobForMinutes(10);

    expect(await steps.readPayment(order)).toMatchObject({
      state: 'refunded',
      reason: 'confirmationTimeout',
    });
    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('delivers nothing when it arrives after the refund', async () => {
    const { order, webhook } = await captureOrder();
    payPal.hideEvents(order.customId);
    await steps.runJobAfter(10 * MINUTE_MS);

    await postWebhook(webhook);
    await steps.runTrigger(order);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('gets 401 and changes nothing when it is forged', async () => {
    const { order, webhook } = await captureOrder();
    const headers = { ...webhook.headers, 'paypal-transmission-sig': 'forged' };

    expect(await postWebhook({ ...webhook, headers })).toBe(401);
    expect((await steps.readPayment(order)).state).toBe('captured');
  });

  it.each([
    ['amount', '"10.00"', '"1.00"'],
    ['currency', '"EUR"', '"USD"'],
  ])(
    'leads to a refund and no eSIM when it has another %s',
    async (_field, original, replacement) => {
      const { order, webhook } = await captureOrder();
      payPal.hideEvents(order.customId);
      const rawBody = webhook.rawBody.replaceAll(original, replacement);

      expect(await postWebhook({ rawBody, headers: payPal.signWebhook(rawBody) })).toBe(204);
      await steps.runTrigger(order);
      await steps.runJobAfter(10 * MINUTE_MS);

      expect(findCarrierEsim(order)).toBeUndefined();
      expect(getOutcome(order)).toEqual(REFUNDED);
    },
  );

  it('gets 500, so that PayPal redelivers it, when it cannot be verified', async () => {
    const { order, webhook } = await captureOrder();
    payPal.addFault({ method: 'verifyWebhook', mode: 'serverError', customId: order.customId });

    expect(await postWebhook(webhook)).toBe(500);
  });

  it.each([
    ['another product', 'invoice-17'],
    ['an unknown order', 'order:00000000-0000-4000-8000-000000000000'],
  ])('is acknowledged when its custom_id names %s', async (_title, customId) => {
    const { order, webhook } = await captureOrder();
    const rawBody = webhook.rawBody.replace(order.customId, customId);

    expect(await postWebhook({ rawBody, headers: payPal.signWebhook(rawBody) })).toBe(204);
    expect((await steps.readPayment(order)).state).toBe('captured');
  });

  it('refunds and reports a capture that the server did not start', async () => {
    const order = await steps.openOrder();
    await dependencies.payPal.captureOrder(await steps.approveCheckout(order), 'another-client');

    await postWebhook(takeCompletedWebhook(order));

    expect(getOutcome(order)).toEqual(REFUNDED);
    expect(await findReviewReasons(order)).toEqual(['unexpectedCapture']);
  });
});
