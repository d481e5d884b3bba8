import { createHttpEsimProvider } from '@farhop/backend/src/integrations/carrier/createHttpEsimProvider';
import { fulfillPayment } from '@farhop/backend/src/services/payments/fulfillPayment';
import { handlePurchaseChange } from '@farhop/backend/src/services/payments/handlePurchaseChange';
import { runPaymentJob } from '@farhop/backend/src/services/payments/runPaymentJob';
import { requirePurchase } from '@farhop/backend/src/services/purchases/findPurchase';
import { HOUR_MS, MINUTE_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import type { Checkout } from '../../support/purchaseSteps';
import { startTestServer } from '../adapters/startTestServer';
import { DELIVERED, REFUNDED, usePaymentTest } from './usePaymentTest';

const { backend, dependencies, provider, steps, getOutcome, findCarrierEsim, findReviewReasons } =
  await usePaymentTest();

async function openPaidOrder() {
  const order = await steps.openOrder();
  await steps.payCheckout(order);
  await steps.deliverWebhooks(order);
  return order;
}

function replaceCreate(create: typeof dependencies.esimProvider.create) {
  return { ...dependencies, esimProvider: { ...dependencies.esimProvider, create } };
}

/** The job refunds the order while the carrier is answering. */
const slowDependencies = replaceCreate(async (esimId, plan) => {
  const result = await dependencies.esimProvider.create(esimId, plan);
  await steps.runJobAfter(10 * MINUTE_MS);
  return result;
});

async function fulfillWithRetryAfter(order: Checkout, retryAfter: string) {
  const baseUrl = await startTestServer(() => ({
    status: 429,
    headers: { 'retry-after': retryAfter },
  }));
  const { create } = createHttpEsimProvider({ baseUrl, apiKey: 'key' });
  await fulfillPayment(replaceCreate(create), await requirePurchase(dependencies, order));
}

describe('the trigger', () => {
  async function payAndRecordChange() {
    const order = await steps.openOrder();
    const reference = dependencies.db.firestore.doc(`orders/${order.id}`);
    await steps.payCheckout(order);
    const before = await reference.get();
    await steps.deliverWebhooks(order);
    return { order, change: { before, after: await reference.get() } };
  }

  it('delivers when the order becomes paid', async () => {
    const { order, change } = await payAndRecordChange();

    await handlePurchaseChange(dependencies, change);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('ignores a later write to a paid order', async () => {
    const { order, change } = await payAndRecordChange();

    await handlePurchaseChange(dependencies, { before: change.after, after: change.after });

    expect(findCarrierEsim(order)).toBeUndefined();
  });

  it('polls a carrier that answers "pending"', async () => {
    const { order, change } = await payAndRecordChange();
    provider.addFault({ method: 'create', mode: 'pending', esimId: order.esimId, count: 1 });

    await handlePurchaseChange(dependencies, change);

    expect((await steps.readPayment(order)).state).toBe('fulfilled');
  });

  it('delivers nothing when the order was refunded after its event', async () => {
    const { order, change } = await payAndRecordChange();

    await handlePurchaseChange(slowDependencies, change);

    expect(await steps.readEsim(order)).toBeUndefined();
    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('leaves a delivered eSIM unchanged when its event is repeated', async () => {
    const { order, change } = await payAndRecordChange();
    await handlePurchaseChange(dependencies, change);
    await steps.completeCheckout(await steps.openTopUp(order, { addGb: 2 }));

    await handlePurchaseChange(dependencies, change);

    expect((await steps.readEsim(order))?.totalMb).toBe(7000);
  });
});

describe('a failing carrier', () => {
  it('delivers on the fourth attempt after three failures', async () => {
    const order = await openPaidOrder();
    provider.addFault({ method: 'create', mode: 'unavailable', esimId: order.esimId, count: 3 });

    await steps.runTrigger(order);
    await steps.runJobForMinutes(2);
    expect((await steps.readPayment(order)).state).toBe('paid');
    await steps.runJobForMinutes(1);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('leads to a refund after 10 minutes of failures', async () => {
    const order = await openPaidOrder();
    provider.addFault({ method: 'create', mode: 'rejected', esimId: order.esimId });

    await steps.runJobForMinutes(9);
    expect((await steps.readPayment(order)).state).toBe('paid');
    await steps.runJobForMinutes(1);

    expect(await steps.readPayment(order)).toMatchObject({
      state: 'refunded',
      reason: 'fulfillmentTimeout',
    });
    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('delivers the one profile that it created before a timeout', async () => {
    const order = await openPaidOrder();
    provider.addFault({
      method: 'create',
      mode: 'timeoutAfterApply',
      esimId: order.esimId,
      count: 1,
    });

    await steps.runTrigger(order);
    await steps.runJobForMinutes(1);

    const iccids = findCarrierEsim(order)?.profiles.map(({ profile }) => profile.iccid);
    expect(iccids).toEqual([(await steps.readEsim(order))?.iccid]);
  });

  it('is not called again before its Retry-After time', async () => {
    const order = await openPaidOrder();
    await fulfillWithRetryAfter(order, '180');

    await steps.runJobForMinutes(2);
    expect(findCarrierEsim(order)).toBeUndefined();
    await steps.runJobForMinutes(1);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('leads to a refund when its Retry-After time is not a valid timestamp', async () => {
    const order = await openPaidOrder();
    await fulfillWithRetryAfter(order, String(Number.MAX_SAFE_INTEGER));

    await steps.runJobAfter(10 * MINUTE_MS);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('does not delay the refund when the cancellation fails too', async () => {
    const order = await openPaidOrder();
    provider.addFault({ method: 'create', mode: 'timeoutAfterApply', esimId: order.esimId });
    provider.addFault({ method: 'cancelEsim', mode: 'unavailable', esimId: order.esimId });
    await steps.runTrigger(order);

    await steps.runJobAfter(10 * MINUTE_MS);
    expect(getOutcome(order).refundedCents).toEqual([1000]);
    await steps.runJobAfter(HOUR_MS);
    expect(await findReviewReasons(order)).toEqual(['carrierCancellationOverdue']);

    provider.clearFaults();
    await steps.runJobAfter(HOUR_MS);
    expect(getOutcome(order)).toEqual(REFUNDED);
    expect(await findReviewReasons(order)).toBeUndefined();
  });
});

describe('provisioning that races the refund deadline', () => {
  it('delivers nothing when the refund commits while the carrier is answering', async () => {
    const order = await openPaidOrder();

    await fulfillPayment(slowDependencies, await requirePurchase(dependencies, order));

    expect(await steps.readEsim(order)).toBeUndefined();
    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('refunds nothing when the delivery commits first', async () => {
    const order = await openPaidOrder();
    const staleOrder = await requirePurchase(dependencies, order);
    await steps.runTrigger(order);
    backend.clock.advance(10 * MINUTE_MS);

    await fulfillPayment(dependencies, staleOrder);
    await runPaymentJob(dependencies);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });
});
