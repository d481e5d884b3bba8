import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { refundOrder } from '@farhop/backend/src/services/payments/refundOrder';
import { runRetentionJob } from '@farhop/backend/src/services/retention/runRetentionJob';
import { DAY_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { buyTestEsim, payTestPurchase } from '../../support/buyTestEsim';
import { useTestBackend } from '../../support/useTestBackend';
import { createUnpaidOrder, createUnpaidTopUp } from '../../support/unpaidPurchases';

const backend = await useTestBackend({ settings: { emailRetentionDays: 30 } });
const { dependencies } = backend;
const { db } = dependencies;

async function runJobAfterDays(dayCount: number) {
  backend.clock.advance(dayCount * DAY_MS);
  await runRetentionJob(dependencies);
}

const readEmail = async (orderId: string) =>
  (await db.orderContacts.doc(orderId).get()).data()?.email;

async function buyActiveEsim() {
  const order = await buyTestEsim(backend);
  backend.carrier.provider.attach(order.esimId);
  await syncUsage(dependencies, order.esimId);
  return order;
}

describe('abandoned purchases', () => {
  it('keeps an unpaid order for 7 days', async () => {
    const { orderId } = await createUnpaidOrder(backend);
    await runJobAfterDays(6.9);
    expect((await db.orders.doc(orderId).get()).exists).toBe(true);
  });

  it('then deletes it with its address and access token', async () => {
    const { orderId } = await createUnpaidOrder(backend);
    await runJobAfterDays(7);
    expect((await db.orders.doc(orderId).get()).exists).toBe(false);
    expect(await readEmail(orderId)).toBeUndefined();
    expect((await db.accessTokens.where('orderId', '==', orderId).get()).size).toBe(0);
  });

  it('deletes an unpaid top-up and keeps its order', async () => {
    const order = await buyTestEsim(backend);
    const { topUpId } = await createUnpaidTopUp(backend, order);
    await runJobAfterDays(7);
    expect((await db.topUps.doc(topUpId).get()).exists).toBe(false);
    expect((await db.orders.doc(order.orderId).get()).exists).toBe(true);
  });

  it('never deletes an order whose capture has started', async () => {
    const { orderId, checkoutUrl } = await createUnpaidOrder(backend);
    backend.payPal.addFault({
      method: 'captureOrder',
      mode: 'timeout',
      customId: `order:${orderId}`,
    });
    await payTestPurchase(backend, checkoutUrl);
    await runJobAfterDays(400);
    expect((await db.orders.doc(orderId).get()).data()?.payment.state).toBe('capturing');
  });
});

describe('e-mail addresses', () => {
  it('erases the address 30 days after the 10-day eSIM expires, and not before', async () => {
    const { orderId, email } = await buyActiveEsim();
    await runJobAfterDays(1);
    await runJobAfterDays(38.9);
    expect(await readEmail(orderId)).toBe(email);
    await runJobAfterDays(0.1);
    expect(await readEmail(orderId)).toBeNull();
  });

  it('erases the address 30 days after a refund', async () => {
    const { orderId } = await buyTestEsim(backend);
    await runJobAfterDays(2);
    await refundOrder(dependencies, { orderId, reason: 'cancelledByOperator' });
    await runJobAfterDays(30);
    expect(await readEmail(orderId)).toBeNull();
  });

  it('keeps the address of an eSIM that has not started', async () => {
    const { orderId, email } = await buyTestEsim(backend);
    await runJobAfterDays(400);
    expect(await readEmail(orderId)).toBe(email);
  });
});
