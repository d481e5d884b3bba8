import { createEsimFunctions } from '@farhop/backend/src/functions/esimFunctions';
import { readEsim } from '@farhop/backend/src/services/esims/readEsim';
import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { cancelOrder } from '@farhop/backend/src/services/payments/cancelOrder';
import { DAY_MS, MINUTE_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { callFunction } from '../../support/callFunction';
import { createActiveEsim, runUsageJobAfter } from '../../support/esimScenarios';
import { buyAndLinkTestEsim, type TestPhone } from '../../support/linkTestPhone';
import { readEmailKinds } from '../../support/readTestState';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies } = backend;
const { provider } = backend.carrier;
const functions = createEsimFunctions(backend.context);

type LinkedOrder = { esimId: string; orderId: string; buyer: TestPhone };

function replaceTestProfile({ esimId, buyer }: LinkedOrder, profileReplacementCount = 0) {
  return callFunction(functions.replaceProfile, { esimId, profileReplacementCount }, buyer);
}

async function expectRefusal(result: Promise<unknown>, expectedCode: string) {
  await expect(result).rejects.toMatchObject({ details: { code: expectedCode } });
}

function getCarrierProfiles(esimId: string) {
  return provider.getLedger().find((entry) => entry.esimId === esimId)?.profiles ?? [];
}

async function expectOneReplacement({ esimId, orderId }: LinkedOrder) {
  const profiles = getCarrierProfiles(esimId);
  expect(profiles).toHaveLength(2);
  expect(await readEsim(dependencies, esimId)).toMatchObject({
    ...profiles[1]?.profile,
    profileReplacementCount: 1,
  });
  expect(await readEmailKinds(backend, orderId)).toEqual(['order', 'profileReplaced']);
  expect((await dependencies.db.pendingReplacements.doc(esimId).get()).exists).toBe(false);
}

async function timeOutReplacement(order: LinkedOrder) {
  const { esimId } = order;
  provider.addFault({ method: 'replaceProfile', mode: 'timeoutAfterApply', count: 1, esimId });
  await expectRefusal(replaceTestProfile(order), 'carrierUnavailable');
}

describe('replaceProfile', () => {
  it('stores a new profile with the same data, days and route, and e-mails the buyer', async () => {
    const order = await createActiveEsim(backend, 1200);
    const { stops, expiresAt } = await readEsim(dependencies, order.esimId);

    await replaceTestProfile(order);

    await expectOneReplacement(order);
    expect(await readEsim(dependencies, order.esimId)).toMatchObject({
      totalMb: 5000,
      usedMb: 1200,
      stops,
      expiresAt,
    });
  });

  it('marks the new profile as installed only once the carrier reports it', async () => {
    const order = await createActiveEsim(backend);
    await replaceTestProfile(order);
    expect((await syncUsage(dependencies, order.esimId)).isProfileInstalled).toBe(false);

    provider.install(order.esimId);
    expect((await syncUsage(dependencies, order.esimId)).isProfileInstalled).toBe(true);
  });

  it('yields one profile when the carrier times out and the caller retries', async () => {
    const order = await createActiveEsim(backend);
    await timeOutReplacement(order);
    await replaceTestProfile(order);
    await expectOneReplacement(order);
  });

  it('yields one profile when the caller repeats a completed request', async () => {
    const order = await createActiveEsim(backend);
    await replaceTestProfile(order);
    await replaceTestProfile(order);
    await expectOneReplacement(order);
  });

  it('yields one profile for two concurrent requests', async () => {
    const order = await createActiveEsim(backend);
    await Promise.all([replaceTestProfile(order), replaceTestProfile(order)]);
    await expectOneReplacement(order);
  });

  it('is completed by the job when the carrier times out and the caller does not retry', async () => {
    const order = await createActiveEsim(backend);
    await timeOutReplacement(order);
    await runUsageJobAfter(backend, MINUTE_MS);
    await expectOneReplacement(order);
  });

  it('stays pending through a refusal that follows a timeout', async () => {
    const order = await createActiveEsim(backend);
    await timeOutReplacement(order);
    provider.addFault({ method: 'replaceProfile', mode: 'rejected', count: 2 });

    await expectRefusal(replaceTestProfile(order), 'carrierUnavailable');
    await runUsageJobAfter(backend, MINUTE_MS);
    await runUsageJobAfter(backend, MINUTE_MS);
    await expectOneReplacement(order);
  });

  it('keeps the old profile when the carrier refuses the first attempt', async () => {
    const order = await createActiveEsim(backend);
    provider.addFault({ method: 'replaceProfile', mode: 'rejected', count: 1 });

    await expectRefusal(replaceTestProfile(order), 'conflict');
    await runUsageJobAfter(backend, MINUTE_MS);
    expect(getCarrierProfiles(order.esimId)).toHaveLength(1);
  });

  it('refuses a fourth replacement', async () => {
    const order = await createActiveEsim(backend);
    for (const count of [0, 1, 2]) await replaceTestProfile(order, count);

    await expectRefusal(replaceTestProfile(order, 3), 'replacementLimitExceeded');
    expect(getCarrierProfiles(order.esimId)).toHaveLength(4);
  });

  it('refuses an expired eSIM', async () => {
    const order = await createActiveEsim(backend);
    backend.clock.advance(10 * DAY_MS);
    await expectRefusal(replaceTestProfile(order), 'esimExpired');
  });

  it('refuses a cancelled eSIM', async () => {
    const order = await buyAndLinkTestEsim(backend);
    await cancelOrder(dependencies, order.buyer, { esimId: order.esimId });
    await expectRefusal(replaceTestProfile(order), 'esimCancelled');
  });
});
