import { createPayPalOrder } from '@farhop/backend/src/services/payments/createPayPalOrder';
import { voidPayment } from '@farhop/backend/src/services/payments/voidPayment';
import { DAY_MS, MINUTE_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { DELIVERED, NOT_CHARGED, REFUNDED, usePaymentTest } from './usePaymentTest';

const { dependencies, payPal, steps, getOutcome, getCapture, findReviewReasons } =
  await usePaymentTest();

describe('a declined capture', () => {
  it.each([
    ['422 INSTRUMENT_DECLINED', 'declined', 'declined'],
    ['201 with DECLINED', 'captureDeclined', 'declined'],
    ['a failed 3-D Secure check', 'authenticationFailed', 'authenticationFailed'],
  ] as const)('charges and delivers nothing after %s', async (_title, cardName, reason) => {
    const order = await steps.openOrder();

    await steps.payCheckout(order, cardName);
    await steps.deliverWebhooks(order);
    await steps.runJobForMinutes(1);

    expect(await steps.readPayment(order)).toMatchObject({ state: 'declined', reason });
    expect(getOutcome(order)).toEqual(NOT_CHARGED);
  });
});

describe('a capture without approval', () => {
  it('leaves the order payable', async () => {
    const order = await steps.openOrder();
    await createPayPalOrder(dependencies, {
      checkoutKey: order.checkoutKey,
      paymentMethod: 'card',
    });

    expect((await steps.captureCheckout(order)).state).toBe('created');
    expect(getOutcome(await steps.completeCheckout(order))).toEqual(DELIVERED);
  });

  it('keeps only the 20 most recent states however often it repeats', async () => {
    const order = await steps.openOrder();
    await createPayPalOrder(dependencies, {
      checkoutKey: order.checkoutKey,
      paymentMethod: 'card',
    });

    for (let attemptIndex = 0; attemptIndex < 11; attemptIndex++)
      await steps.captureCheckout(order);

    expect((await steps.readPayment(order)).history).toHaveLength(20);
  });
});

describe('a capture that times out', () => {
  it('is found at once if it succeeded', async () => {
    const order = await steps.openOrder();
    payPal.addFault({
      method: 'captureOrder',
      mode: 'timeoutAfterApply',
      customId: order.customId,
    });

    expect((await steps.payCheckout(order)).state).toBe('captured');
  });

  it('is delivered by the job if it succeeded and PayPal then stays unreachable for an hour', async () => {
    const order = await steps.openOrder();
    const { customId } = order;
    payPal.addFault({ method: 'captureOrder', mode: 'timeout', customId, count: 1 });
    await steps.payCheckout(order);
    await dependencies.payPal.captureOrder(await getPayPalOrderId(order), 'delayed-request');
    payPal.addFault({ method: 'getOrder', mode: 'timeout', customId });

    await steps.runJobAfter(60 * MINUTE_MS);
    expect(await voidPayment(dependencies, order.caller, order)).toEqual({ isVoided: false });
    expect(await findReviewReasons(order)).toEqual(['captureOverdue']);

    payPal.clearFaults();
    await steps.runJobAfter(15 * MINUTE_MS);
    await steps.runJobForMinutes(2);
    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('is sent again by the job if it never reached PayPal', async () => {
    const order = await steps.openOrder();
    payPal.addFault({
      method: 'captureOrder',
      mode: 'timeout',
      customId: order.customId,
      count: 1,
    });
    await steps.payCheckout(order);

    await steps.runJobForMinutes(3);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('is voided after 4 minutes without a capture at PayPal', async () => {
    const order = await openTimedOutOrder();

    expect(await steps.readPayment(order)).toMatchObject({
      state: 'voided',
      reason: 'captureTimeout',
    });
    expect(getOutcome(order)).toEqual(NOT_CHARGED);
  });

  it('is refunded, even without a webhook, if it completes after it was voided', async () => {
    const order = await openTimedOutOrder();

    await dependencies.payPal.captureOrder(await getPayPalOrderId(order), 'delayed-request');
    await steps.runJobForMinutes(2);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });
});

describe('a pending capture', () => {
  it('delivers nothing until it completes', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order, 'pending');
    await steps.deliverWebhooks(order);
    await steps.runJobAfter(30 * MINUTE_MS);
    expect(getOutcome(order)).toEqual(NOT_CHARGED);

    payPal.settleCapture(getCapture(order).id, 'COMPLETED');
    await steps.deliverWebhooks(order);
    await steps.runTrigger(order);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('is declined by a DENIED event', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order, 'pending');

    payPal.settleCapture(getCapture(order).id, 'DECLINED');
    await steps.deliverWebhooks(order);

    expect((await steps.readPayment(order)).state).toBe('declined');
    expect(getOutcome(order)).toEqual(NOT_CHARGED);
  });

  it('is delivered by the job if it completes without a webhook', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order, 'pending');

    payPal.settleCapture(getCapture(order).id, 'COMPLETED');
    await steps.runJobForMinutes(3);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('is listed for the operator after a day', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order, 'pending');

    await steps.runJobAfter(DAY_MS);

    expect(await findReviewReasons(order)).toEqual(['captureOverdue']);
  });
});

async function openTimedOutOrder() {
  const order = await steps.openOrder();
  payPal.addFault({ method: 'captureOrder', mode: 'timeout', customId: order.customId });
  await steps.payCheckout(order);
  await steps.runJobForMinutes(4);
  payPal.clearFaults();
  return order;
}

async function getPayPalOrderId(order: Awaited<ReturnType<typeof steps.openOrder>>) {
  return (await steps.readPayment(order)).payPalOrderId ?? '';
}
