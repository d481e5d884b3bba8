import { readEsim } from '@farhop/backend/src/services/esims/readEsim';
import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { cancelOrder } from '@farhop/backend/src/services/payments/cancelOrder';
import { DAY_MS, getEsimStatus, HOUR_MS, MINUTE_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { createActiveEsim, runUsageJobAfter, topUpTestEsim } from '../../support/esimScenarios';
import { buyAndLinkTestEsim } from '../../support/linkTestPhone';
import { readEventAlerts } from '../../support/readTestState';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies, clock } = backend;
const { provider } = backend.carrier;

async function readSyncDelayMs(esimId: string) {
  const usageSync = (await dependencies.db.usageSyncs.doc(esimId).get()).data();
  return usageSync ? usageSync.nextSyncAt - clock.getNow() : null;
}

describe('the poll', () => {
  it('stores usage that no callback announced', async () => {
    const { esimId } = await createActiveEsim(backend);
    provider.useData(esimId, 900);

    await runUsageJobAfter(backend, 29 * MINUTE_MS);
    expect((await readEsim(dependencies, esimId)).usedMb).toBe(100);
    await runUsageJobAfter(backend, MINUTE_MS);
    expect((await readEsim(dependencies, esimId)).usedMb).toBe(1000);
  });

  it.each([
    [100, 30],
    [4000, 10],
    [4500, 5],
  ])('with %d MB used is next due in %d minutes', async (usedMb, expectedMinutes) => {
    const { esimId } = await createActiveEsim(backend, usedMb);
    expect(await readSyncDelayMs(esimId)).toBe(expectedMinutes * MINUTE_MS);
  });

  it('fires lastDay on time while the carrier is down', async () => {
    const { esimId } = await createActiveEsim(backend);
    provider.addFault({ method: 'usage', mode: 'unavailable', esimId });

    await runUsageJobAfter(backend, 9 * DAY_MS - 1);
    expect(await readEventAlerts(backend, esimId)).toEqual({ live_0: true });
    await runUsageJobAfter(backend, 1);
    expect(await readEventAlerts(backend, esimId)).toEqual({ live_0: true, lastDay_0: true });
  });

  it('stops at the expiry', async () => {
    const { esimId } = await createActiveEsim(backend);
    await runUsageJobAfter(backend, 10 * DAY_MS - 1);
    expect(await readSyncDelayMs(esimId)).toBe(1);

    await runUsageJobAfter(backend, 1);
    expect(getEsimStatus(await readEsim(dependencies, esimId), clock.getNow())).toBe('expired');
    expect(await readSyncDelayMs(esimId)).toBeNull();
  });

  it('stops at a cancellation', async () => {
    const { esimId, buyer } = await buyAndLinkTestEsim(backend);
    expect(await readSyncDelayMs(esimId)).toBe(6 * HOUR_MS);

    await cancelOrder(dependencies, buyer, { esimId });
    expect(await readSyncDelayMs(esimId)).toBeNull();
  });
});

describe('a top-up', () => {
  it('reactivates a depleted eSIM with the same profile, and the thresholds fire again', async () => {
    const { esimId, buyer } = await createActiveEsim(backend, 5000);
    const { iccid, qrPayload } = await readEsim(dependencies, esimId);

    const esim = await topUpTestEsim(backend, buyer, { esimId, addGb: 2 });
    expect(getEsimStatus(esim, clock.getNow())).toBe('active');
    expect(esim).toMatchObject({ iccid, qrPayload, totalMb: 7000 });

    provider.useData(esimId, 600);
    await syncUsage(dependencies, esimId);
    expect(await readEventAlerts(backend, esimId)).toEqual({
      depleted_0: true,
      data10_0: false,
      data20_0: false,
      live_0: false,
      data20_1: true,
    });
  });

  it('before the first connection adds days that start with it', async () => {
    const { esimId, buyer } = await buyAndLinkTestEsim(backend);
    expect(await topUpTestEsim(backend, buyer, { esimId, addDays: 4 })).toMatchObject({
      days: 14,
      expiresAt: null,
    });

    clock.advance(DAY_MS);
    provider.attach(esimId);
    expect((await syncUsage(dependencies, esimId)).expiresAt).toBe(clock.getNow() + 14 * DAY_MS);
  });

  it('after the expiry starts its days now, resumes the poll and re-arms lastDay', async () => {
    const { esimId, buyer } = await createActiveEsim(backend);
    await runUsageJobAfter(backend, 15 * DAY_MS);

    expect(await topUpTestEsim(backend, buyer, { esimId, addDays: 3 })).toMatchObject({
      expiresAt: clock.getNow() + 3 * DAY_MS,
      usedMb: 100,
    });
    await runUsageJobAfter(backend, 2 * DAY_MS);
    expect(await readEventAlerts(backend, esimId)).toEqual({
      live_0: true,
      lastDay_0: false,
      lastDay_1: true,
    });
  });
});
