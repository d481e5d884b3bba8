import { randomUUID } from 'node:crypto';

import { createEsimFunctions } from '@farhop/backend/src/functions/esimFunctions';
import { readEsim } from '@farhop/backend/src/services/esims/readEsim';
import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { calculateRemainingDays, DAY_MS, getEsimStatus, HOUR_MS, MINUTE_MS } from '@farhop/core';
import { afterAll, describe, expect, it } from 'vitest';

import { buyTestEsim } from '../../support/buyTestEsim';
import { callFunction } from '../../support/callFunction';
import { buyAndLinkTestEsim } from '../../support/linkTestPhone';
import { readEventAlerts } from '../../support/readTestState';
import { serveHttpFunction } from '../../support/serveHttpFunction';
import { TEST_PLAN } from '../../support/testCatalog';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies, carrier, clock } = backend;
const { provider } = carrier;
const functions = createEsimFunctions(backend.context);
const callbackServer = await serveHttpFunction(functions.carrierCallback);
carrier.setCallbackUrl(callbackServer.url);
afterAll(callbackServer.close);

/** The test plan has 5,000 MB and 10 days. */
async function reportUsage(esimId: string, addedMb: number) {
  provider.useData(esimId, addedMb);
  return syncUsage(dependencies, esimId);
}

describe('carrierCallback', () => {
  it('moves a ready eSIM to installed without starting its days', async () => {
    const { esimId } = await buyTestEsim(backend);
    provider.install(esimId);

    expect(await carrier.sendCallback(esimId)).toBe(204);
    const esim = await readEsim(dependencies, esimId);
    expect(getEsimStatus(esim, clock.getNow())).toBe('installed');
    expect(esim).toMatchObject({ isProfileInstalled: true, expiresAt: null });
  });

  it('activates the eSIM with all its days and a live event at the first attach', async () => {
    const { esimId } = await buyTestEsim(backend);
    clock.advance(20 * DAY_MS);
    provider.attach(esimId, 'IT');
    await carrier.sendCallback(esimId);

    const esim = await readEsim(dependencies, esimId);
    expect(getEsimStatus(esim, clock.getNow())).toBe('active');
    expect(calculateRemainingDays(esim, clock.getNow())).toBe(10);
    expect(esim.currentCountryCode).toBe('IT');
    expect(await readEventAlerts(backend, esimId)).toEqual({ live_0: true });
  });

  it('answers 401 to an unsigned request and reads no usage', async () => {
    const { esimId } = await buyTestEsim(backend);
    provider.attach(esimId);
    const body = JSON.stringify({ eventId: 'event-1', esimId });

    expect((await fetch(callbackServer.url, { method: 'POST', body })).status).toBe(401);
    expect((await readEsim(dependencies, esimId)).firstConnectedAt).toBeNull();
  });

  it('acknowledges a callback for an eSIM that is not delivered', async () => {
    expect(await carrier.sendCallback(randomUUID())).toBe(204);
  });

  it('answers 503 when usage cannot be read, so that the carrier redelivers', async () => {
    const { esimId } = await buyTestEsim(backend);
    provider.addFault({ method: 'usage', mode: 'unavailable', esimId });
    expect(await carrier.sendCallback(esimId)).toBe(503);
  });
});

describe('thresholds', () => {
  it('fires data20 at exactly 20 % and data10 at exactly 10 % remaining', async () => {
    const { esimId } = await buyTestEsim(backend);
    const eventCounts = [];
    for (const addedMb of [3999, 1, 499, 1]) {
      await reportUsage(esimId, addedMb);
      eventCounts.push(Object.keys(await readEventAlerts(backend, esimId)).length);
    }

    expect(eventCounts).toEqual([1, 2, 2, 3]);
    expect(await readEventAlerts(backend, esimId)).toEqual({
      live_0: true,
      data20_0: true,
      data10_0: true,
    });
  });

  it('stores every event and alerts once for a jump from 0 to 100 % used', async () => {
    const { esimId } = await buyTestEsim(backend);
    await reportUsage(esimId, 5000);

    expect(await readEventAlerts(backend, esimId)).toEqual({
      depleted_0: true,
      data10_0: false,
      data20_0: false,
      live_0: false,
    });
  });

  it('stores lastDay and alerts only for live when a 1-day plan starts', async () => {
    const { esimId } = await buyTestEsim(backend, { plan: { ...TEST_PLAN, days: 1 } });
    await reportUsage(esimId, 1);
    expect(await readEventAlerts(backend, esimId)).toEqual({ live_0: true, lastDay_0: false });
  });
});

describe('usage reports', () => {
  it('does not write the eSIM for a repeated report', async () => {
    const { esimId } = await buyTestEsim(backend);
    const esim = await reportUsage(esimId, 4500);
    clock.advance(HOUR_MS);

    await syncUsage(dependencies, esimId);
    expect(await readEsim(dependencies, esimId)).toEqual(esim);
  });

  it('stores the measurement time of an unchanged balance after 3 hours', async () => {
    const { esimId } = await buyTestEsim(backend);
    await reportUsage(esimId, 100);
    clock.advance(3 * HOUR_MS + 1);
    expect((await syncUsage(dependencies, esimId)).measuredAt).toBe(clock.getNow());
  });

  it('applies concurrent reports once', async () => {
    const { esimId } = await buyTestEsim(backend);
    provider.useData(esimId, 4500);
    provider.queueUsageReport(esimId, { usedMb: 4100 });
    await Promise.all([1, 2, 3].map(() => syncUsage(dependencies, esimId)));

    expect(await readEsim(dependencies, esimId)).toMatchObject({
      usedMb: 4500,
      usageHistory: [{ dayIndex: 0, usedMb: 4500 }],
    });
    const eventKeys = Object.keys(await readEventAlerts(backend, esimId));
    expect(eventKeys).toEqual(['data10_0', 'data20_0', 'live_0']);
  });

  it('ignores a report that arrives out of order', async () => {
    const { esimId } = await buyTestEsim(backend);
    const esim = await reportUsage(esimId, 4500);
    provider.queueUsageReport(esimId, {
      usedMb: 100,
      measuredAt: clock.getNow() - HOUR_MS,
      currentCountryCode: 'IT',
    });
    expect(await syncUsage(dependencies, esimId)).toEqual(esim);
  });

  it('stores usage by day', async () => {
    const { esimId } = await buyTestEsim(backend);
    await reportUsage(esimId, 300);
    clock.advance(2 * DAY_MS);

    expect((await reportUsage(esimId, 450)).usageHistory).toEqual([
      { dayIndex: 0, usedMb: 300 },
      { dayIndex: 2, usedMb: 450 },
    ]);
  });
});

describe('refreshUsage', () => {
  it('stores the new measurement time of an unchanged balance', async () => {
    const { esimId, buyer } = await buyAndLinkTestEsim(backend);
    await reportUsage(esimId, 100);
    clock.advance(MINUTE_MS);

    await callFunction(functions.refreshUsage, { esimId }, buyer);
    expect((await readEsim(dependencies, esimId)).measuredAt).toBe(clock.getNow());
  });

  it('reports carrierUnavailable when the carrier times out', async () => {
    const { esimId, buyer } = await buyAndLinkTestEsim(backend);
    provider.addFault({ method: 'usage', mode: 'timeout', esimId });
    await expect(callFunction(functions.refreshUsage, { esimId }, buyer)).rejects.toMatchObject({
      details: { code: 'carrierUnavailable' },
    });
  });
});
