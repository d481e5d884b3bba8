import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { DAY_MS, getEsimStatus, MINUTE_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { readEventAlerts } from '../../support/readTestState';
import { TEST_PLAN } from '../../support/testCatalog';
import { DELIVERED, NOT_CHARGED, REFUNDED_TOP_UP, usePaymentTest } from './usePaymentTest';

const { backend, provider, steps, getOutcome, findCarrierEsim } = await usePaymentTest();
const { clock } = backend;

describe('a top-up', () => {
  it('extends the days, and sets no expiry, before the first connection', async () => {
    const order = await steps.buyEsim();

    const topUp = await steps.completeCheckout(
      await steps.openTopUp(order, { addGb: 5, addDays: 5 }),
    );

    const totals = { totalMb: 10_000, days: 15, expiresAt: null };
    expect(await steps.readEsim(order)).toMatchObject(totals);
    expect(findCarrierEsim(order)?.totals).toMatchObject(totals);
    expect(getOutcome(topUp).capturedCents).toEqual([800]);
  });

  it('makes a depleted eSIM active again with the same profile', async () => {
    const order = await steps.buyEsim();
    const { iccid, qrPayload } = (await steps.readEsim(order)) ?? {};
    provider.useData(order.esimId, 5000);

    await steps.completeCheckout(await steps.openTopUp(order, { addGb: 2 }));

    const esim = await steps.readEsim(order);
    expect(esim).toMatchObject({ iccid, qrPayload, totalMb: 7000, usedMb: 5000 });
    expect(esim && getEsimStatus(esim, clock.getNow())).toBe('active');
  });

  it('starts added days at the payment after expiry', async () => {
    const order = await steps.buyEsim();
    provider.attach(order.esimId);
    clock.advance(30 * DAY_MS);

    await steps.completeCheckout(await steps.openTopUp(order, { addDays: 3 }));

    const expiresAt = clock.getNow() + 3 * DAY_MS;
    expect((await steps.readEsim(order))?.expiresAt).toBe(expiresAt);
    expect(findCarrierEsim(order)?.totals?.expiresAt).toBe(expiresAt);
  });

  it('stores the expiry that the carrier applied before a timeout', async () => {
    const order = await steps.buyEsim();
    provider.attach(order.esimId);
    clock.advance(30 * DAY_MS);
    provider.addFault({
      method: 'topUp',
      mode: 'timeoutAfterApply',
      esimId: order.esimId,
      count: 2,
    });

    await steps.completeCheckout(await steps.openTopUp(order, { addDays: 3 }));
    await steps.runJobForMinutes(2);

    expect((await steps.readEsim(order))?.expiresAt).toBe(
      findCarrierEsim(order)?.totals?.expiresAt,
    );
  });

  it('does not repeat a lastDay event that fires between its payment and its delivery', async () => {
    const order = await steps.buyEsim();
    provider.attach(order.esimId);
    clock.advance(9 * DAY_MS - MINUTE_MS);
    const topUp = await steps.openTopUp(order, { addGb: 1 });
    await steps.payCheckout(topUp);
    await steps.deliverWebhooks(topUp);
    clock.advance(MINUTE_MS);
    await syncUsage(backend.dependencies, order.esimId);

    await steps.runTrigger(topUp);

    expect(await readEventAlerts(backend, order.esimId)).toEqual({ live_0: true, lastDay_0: true });
  });

  it('needs added days after expiry', async () => {
    const order = await steps.buyEsim();
    provider.attach(order.esimId);
    clock.advance(10 * DAY_MS);

    await expect(steps.openTopUp(order, { addGb: 1 })).rejects.toMatchObject({
      code: 'daysRequired',
    });
  });

  it("prices an added country for the carrier's current balance only", async () => {
    const order = await steps.buyEsim();
    provider.useData(order.esimId, 4000);
    clock.advance(6 * DAY_MS);

    const topUp = await steps.openTopUp(order, {
      addStops: [{ countryCode: 'JP', networkIds: ['jp-kddi'] }],
    });

    // 1 GB × (300 − 120) + 4 days × 50 = 380, rounded up.
    expect(topUp.quote.price.totalCents).toBe(400);
  });

  it('is not charged when the eSIM expires between quote and capture', async () => {
    const order = await steps.buyEsim();
    provider.attach(order.esimId);
    clock.advance(10 * DAY_MS - MINUTE_MS);
    const topUp = await steps.openTopUp(order, { addGb: 1 });
    clock.advance(MINUTE_MS);

    expect(await steps.payCheckout(topUp)).toMatchObject({ state: 'voided', reason: 'quoteStale' });
    expect(getOutcome(topUp)).toEqual(NOT_CHARGED);
  });

  it('unlocks the eSIM when it is declined', async () => {
    const order = await steps.buyEsim();

    await steps.payCheckout(await steps.openTopUp(order, { addGb: 1 }), 'declined');

    expect((await steps.readEsim(order))?.pendingTopUpId).toBeNull();
  });
});

describe('two phones that top up at once', () => {
  async function topUpAtOnce(plan: typeof TEST_PLAN) {
    const order = await steps.buyEsim({ plan });
    const otherPhone = await steps.addHolder(order);
    const topUps = [
      await steps.openTopUp(order, { addGb: 5 }),
      await steps.openTopUp(otherPhone, { addGb: 5 }),
    ];
    for (const topUp of topUps) await steps.approveCheckout(topUp);

    const payments = await Promise.all(topUps.map((topUp) => steps.captureCheckout(topUp)));
    for (const topUp of topUps) {
      await steps.deliverWebhooks(topUp);
      await steps.runTrigger(topUp);
    }
    const staleTopUp = topUps.find((_topUp, index) => payments[index]?.reason === 'quoteStale');
    if (!staleTopUp) throw new Error('Neither top-up was voided as quoteStale');
    return { order, topUps, staleTopUp };
  }

  it('each get what they paid for, the second after a new quote', async () => {
    const { order, topUps, staleTopUp } = await topUpAtOnce(TEST_PLAN);

    const requotedTopUp = await steps.completeCheckout(
      await steps.openTopUp(staleTopUp, { addGb: 5 }),
    );

    const capturedCents = [...topUps, requotedTopUp].flatMap(
      (topUp) => getOutcome(topUp).capturedCents,
    );
    expect(capturedCents).toEqual([600, 600]);
    expect((await steps.readEsim(order))?.totalMb).toBe(15_000);
    expect(findCarrierEsim(order)?.totals?.totalMb).toBe(15_000);
  });

  it('cannot exceed 100 GB together', async () => {
    const { order, staleTopUp } = await topUpAtOnce({ ...TEST_PLAN, dataGb: 93 });

    await expect(steps.openTopUp(staleTopUp, { addGb: 5 })).rejects.toMatchObject({
      code: 'dataLimitExceeded',
    });
    expect(getOutcome(staleTopUp)).toEqual(NOT_CHARGED);
    expect(findCarrierEsim(order)?.totals?.totalMb).toBe(98_000);
  });

  it('are not charged for a quote from before the other top-up', async () => {
    const order = await steps.buyEsim();
    const staleTopUp = await steps.openTopUp(order, { addGb: 1 });
    await steps.completeCheckout(await steps.openTopUp(await steps.addHolder(order), { addGb: 1 }));

    expect(await steps.payCheckout(staleTopUp)).toMatchObject({
      state: 'voided',
      reason: 'quoteStale',
    });
  });
});

describe('a top-up that the carrier never confirms', () => {
  it.each(['unavailable', 'timeoutAfterApply'] as const)(
    'is refunded after %s, and the eSIM keeps its totals',
    async (mode) => {
      const order = await steps.buyEsim();
      provider.addFault({ method: 'topUp', mode, esimId: order.esimId });
      const topUp = await steps.completeCheckout(await steps.openTopUp(order, { addGb: 5 }));

      await steps.runJobAfter(10 * MINUTE_MS);

      expect(getOutcome(topUp)).toEqual(REFUNDED_TOP_UP);
      expect(getOutcome(order)).toEqual(DELIVERED);
      expect(findCarrierEsim(order)?.totals?.totalMb).toBe(5000);
      expect(await steps.readEsim(order)).toMatchObject({
        totalMb: 5000,
        pendingTopUpId: null,
        cancelledAt: null,
      });
    },
  );

  it('blocks the next top-up until the carrier has cancelled it', async () => {
    const order = await steps.buyEsim();
    provider.addFault({
      method: 'topUp',
      mode: 'timeoutAfterApply',
      esimId: order.esimId,
      count: 1,
    });
    provider.addFault({
      method: 'cancelTopUp',
      mode: 'unavailable',
      esimId: order.esimId,
      count: 1,
    });
    await steps.completeCheckout(await steps.openTopUp(order, { addGb: 5 }));

    await steps.runJobAfter(10 * MINUTE_MS);
    await expect(steps.openTopUp(order, { addGb: 1 })).rejects.toMatchObject({
      code: 'topUpInProgress',
    });

    await steps.runJobForMinutes(1);
    await steps.completeCheckout(await steps.openTopUp(order, { addGb: 1 }));
    expect(findCarrierEsim(order)?.totals?.totalMb).toBe(6000);
  });
});
