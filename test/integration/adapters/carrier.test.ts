import { randomUUID } from 'node:crypto';

import { verifyCarrierSignature } from '@farhop/backend/src/integrations/carrier/carrierCallback';
import { createHttpEsimProvider } from '@farhop/backend/src/integrations/carrier/createHttpEsimProvider';
import { startFakeCarrier } from '@farhop/dev-backend/carrier/startFakeCarrier';
import type { JsonResponse } from '@farhop/dev-backend/startHttpServer';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createFakeEsimProvider } from '../../fakes/fakeEsimProvider';
import { CONTRACT_STOPS } from './contractStops';
import { startTestServer } from './startTestServer';

const ESIM_ID = '7d9f3c1e-52b8-4a06-9c34-0e6f1a2b3c4d';
const PLAN = { stops: CONTRACT_STOPS, totalMb: 1000, days: 10 };

async function startTestCarrier() {
  const carrier = await startFakeCarrier();
  onTestFinished(() => carrier.close());
  return {
    carrier,
    fake: carrier.provider,
    adapter: createHttpEsimProvider(carrier.clientOptions),
  };
}

async function createAdapterWithResponse(response: JsonResponse) {
  return createHttpEsimProvider({ baseUrl: await startTestServer(() => response), apiKey: 'key' });
}

describe('HTTP eSIM provider', () => {
  it('succeeds after a retryable fault has run out', async () => {
    const { fake, adapter } = await startTestCarrier();
    fake.addFault({ method: 'create', mode: 'unavailable', count: 1 });
    await expect(adapter.create(ESIM_ID, PLAN)).rejects.toMatchObject({
      code: 'unavailable',
      isRetryable: true,
    });
    expect(await adapter.create(ESIM_ID, PLAN)).toMatchObject({ status: 'ready' });
  });

  it('reports a rejection as not retryable', async () => {
    const { fake, adapter } = await startTestCarrier();
    fake.addFault({ method: 'create', mode: 'rejected' });
    await expect(adapter.create(ESIM_ID, PLAN)).rejects.toMatchObject({
      code: 'rejected',
      isRetryable: false,
    });
  });

  it('reports a 202 as pending', async () => {
    const adapter = await createAdapterWithResponse({ status: 202 });
    expect(await adapter.create(ESIM_ID, PLAN)).toEqual({ status: 'pending' });
    expect(await adapter.topUp(ESIM_ID, 'top-up', { ...PLAN, expiresAt: null })).toEqual({
      status: 'pending',
    });
  });

  it('does not take a 202 for a completed cancellation', async () => {
    const adapter = await createAdapterWithResponse({ status: 202 });
    await expect(adapter.cancelEsim(ESIM_ID, { ifNotInstalled: true })).rejects.toMatchObject({
      code: 'pending',
      isRetryable: true,
    });
  });

  it('yields one new profile when a replacement times out and is retried', async () => {
    const { fake, adapter } = await startTestCarrier();
    await adapter.create(ESIM_ID, PLAN);
    fake.addFault({ method: 'replaceProfile', mode: 'timeoutAfterApply', count: 1 });
    await expect(adapter.replaceProfile(ESIM_ID, 'move-1')).rejects.toMatchObject({
      isRetryable: true,
    });
    const profile = await adapter.replaceProfile(ESIM_ID, 'move-1');
    expect(fake.getLedger()[0]?.profiles).toMatchObject([
      { profileId: 'initial' },
      { profileId: 'move-1', profile },
    ]);
  });

  it('is refused with a wrong API key', async () => {
    const { carrier } = await startTestCarrier();
    const adapter = createHttpEsimProvider({ baseUrl: carrier.url, apiKey: 'wrong' });
    await expect(adapter.create(ESIM_ID, PLAN)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  it('passes on Retry-After', async () => {
    const adapter = await createAdapterWithResponse({
      status: 429,
      headers: { 'retry-after': '30' },
    });
    await expect(adapter.usage(ESIM_ID)).rejects.toMatchObject({
      code: 'http429',
      isRetryable: true,
      retryAfterMs: 30_000,
    });
  });

  it('times out when the carrier does not respond', async () => {
    const baseUrl = await startTestServer(() => new Promise(() => {}));
    const adapter = createHttpEsimProvider({ baseUrl, apiKey: 'key', timeoutMs: 50 });
    await expect(adapter.usage(ESIM_ID)).rejects.toMatchObject({
      code: 'timeout',
      isRetryable: true,
    });
  });

  it('rejects an invalid LPA string without quoting it', async () => {
    const body = { iccid: '8999000000000000001', qrPayload: 'SECRET', activationCode: 'SECRET' };
    const adapter = await createAdapterWithResponse({ status: 200, body });
    await expect(adapter.create(ESIM_ID, PLAN)).rejects.toMatchObject({
      code: 'invalidResponse',
      message: 'Response with status 200 has an invalid qrPayload',
    });
  });
});

describe('carrier stand-in', () => {
  it('applies a scoped fault to its eSIM only', async () => {
    const { fake, adapter } = await startTestCarrier();
    fake.addFault({ method: 'create', mode: 'pending', esimId: ESIM_ID });
    expect(await adapter.create(randomUUID(), PLAN)).toMatchObject({ status: 'ready' });
    expect(await adapter.create(ESIM_ID, PLAN)).toEqual({ status: 'pending' });
  });

  it('stops usage at the total', async () => {
    const { fake } = await startTestCarrier();
    await fake.create(ESIM_ID, PLAN);
    fake.useData(ESIM_ID, 1500);
    expect(await fake.usage(ESIM_ID)).toMatchObject({ usedMb: 1000, currentCountryCode: 'FR' });
  });

  it('returns a queued report once', async () => {
    const { fake } = await startTestCarrier();
    await fake.create(ESIM_ID, PLAN);
    fake.useData(ESIM_ID, 500);
    fake.queueUsageReport(ESIM_ID, { usedMb: 200 });
    expect((await fake.usage(ESIM_ID)).usedMb).toBe(200);
    expect((await fake.usage(ESIM_ID)).usedMb).toBe(500);
  });

  it('restores its state from JSON', async () => {
    const { fake } = await startTestCarrier();
    const original = await fake.create(ESIM_ID, PLAN);
    const restored = createFakeEsimProvider();
    restored.importState(JSON.parse(JSON.stringify(fake.exportState())));
    expect(await restored.create(ESIM_ID, PLAN)).toEqual(original);
  });

  it('sends a callback that the backend verifies', async () => {
    const { carrier } = await startTestCarrier();
    const secret = carrier.callbackSecret;
    const callbackUrl = await startTestServer((request) => ({
      status:
        verifyCarrierSignature({ ...request, secret, now: Date.now() })?.esimId === ESIM_ID
          ? 204
          : 401,
    }));
    carrier.setCallbackUrl(callbackUrl);
    expect(await carrier.sendCallback(ESIM_ID)).toBe(204);
  });
});
