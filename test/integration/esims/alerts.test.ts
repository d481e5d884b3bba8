import { removeGrant } from '@farhop/backend/src/services/access/removeGrant';
import { revokeAccessTokens } from '@farhop/backend/src/services/access/revokeAccessTokens';
import { runUsageJob } from '@farhop/backend/src/services/esims/runUsageJob';
import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { type Device, HOUR_MS, MINUTE_MS } from '@farhop/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createActiveEsim, runUsageJobAfter, topUpTestEsim } from '../../support/esimScenarios';
import {
  buyAndLinkTestEsim,
  linkTestCompanion,
  linkTestPhone,
  type TestPhone,
} from '../../support/linkTestPhone';
import { readEmailKinds, readEventAlerts, sendEmailsTo } from '../../support/readTestState';
import { TEST_LOCALE } from '../../support/testCatalog';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies, clock, pushGateway } = backend;
const { provider } = backend.carrier;

function registerDevice({ uid }: TestPhone, overrides: Partial<Device> = {}) {
  const device = { pushToken: uid, pushEnabled: true, locale: TEST_LOCALE, lastReadAt: 0 };
  return dependencies.db.devices.doc(uid).set({ ...device, platform: 'ios', ...overrides });
}

const getPushes = (esimId: string) =>
  pushGateway.getMessages().filter((message) => message.esimId === esimId);

describe('the data10 e-mail', () => {
  it('is enqueued once, also without a push gateway', async () => {
    const { esimId, orderId } = await buyAndLinkTestEsim(backend);
    const dependenciesWithoutPush = { ...dependencies, pushSender: null };
    provider.useData(esimId, 4500);
    await syncUsage(dependenciesWithoutPush, esimId);

    await runUsageJob(dependenciesWithoutPush);
    clock.advance(HOUR_MS);
    await runUsageJob(dependenciesWithoutPush);
    expect(await readEmailKinds(backend, orderId)).toEqual(['data10', 'order']);
  });

  it('says that the data is used up after one report jumps to 100 %', async () => {
    const { email } = await createActiveEsim(backend, 5000);

    await runUsageJob(dependencies);

    const subjects = (await sendEmailsTo(backend, email)).map(({ subject }) => subject);
    expect(subjects.sort()).toEqual([
      'Your data is used up: France – Italy',
      'Your eSIM is ready: France – Italy',
    ]);
  });

  it("is enqueued when only the buyer's former phone has turned alerts off", async () => {
    const { orderId, accessToken, buyer } = await createActiveEsim(backend, 4500);
    await registerDevice(buyer, { pushEnabled: false });
    await registerDevice(await linkTestPhone(backend, accessToken));

    await runUsageJob(dependencies);
    expect(await readEmailKinds(backend, orderId)).toEqual(['data10', 'order']);
  });

  it('is skipped when the buyer has turned alerts off', async () => {
    const { orderId, buyer } = await createActiveEsim(backend, 4500);
    await registerDevice(buyer, { pushEnabled: false });

    await runUsageJob(dependencies);
    expect(await readEmailKinds(backend, orderId)).toEqual(['order']);
  });

  it('is enqueued when only a companion has turned alerts off', async () => {
    const { esimId, orderId, buyer } = await createActiveEsim(backend, 4500);
    await registerDevice(await linkTestCompanion(backend, buyer, esimId), { pushEnabled: false });

    await runUsageJob(dependencies);
    expect(await readEmailKinds(backend, orderId)).toEqual(['data10', 'order']);
  });

  it('is skipped when a top-up has lifted the balance first', async () => {
    const { esimId, orderId, buyer } = await createActiveEsim(backend, 4500);
    await topUpTestEsim(backend, buyer, { esimId, addGb: 5 });

    await runUsageJob(dependencies);
    expect(await readEmailKinds(backend, orderId)).toEqual(['order', 'topUpReceipt']);
  });
});

describe('remote push', () => {
  it('sends one alert to the holders that have push enabled', async () => {
    const { esimId, buyer } = await createActiveEsim(backend, 4000);
    await registerDevice(buyer);
    await registerDevice(await linkTestCompanion(backend, buyer, esimId), { pushEnabled: false });

    await runUsageJob(dependencies);
    await runUsageJobAfter(backend, HOUR_MS);
    expect(getPushes(esimId)).toEqual([
      {
        eventId: `${esimId}_data20_0`,
        esimId,
        kind: 'data20',
        recipients: [
          {
            pushToken: buyer.uid,
            platform: 'ios',
            title: '20% of your data is left',
            body: 'France – Italy: add data to the same eSIM to stay online.',
          },
        ],
      },
    ]);
  });

  it('sends only depleted after one report jumps to 100 %', async () => {
    const { esimId, buyer } = await createActiveEsim(backend, 5000);
    await registerDevice(buyer);

    await runUsageJob(dependencies);
    expect(getPushes(esimId).map(({ kind }) => kind)).toEqual(['depleted']);
  });

  it('sends nothing when push is denied, and the event is still stored', async () => {
    const { esimId, buyer } = await createActiveEsim(backend);
    await registerDevice(buyer, { pushToken: null });

    await runUsageJob(dependencies);
    expect(getPushes(esimId)).toEqual([]);
    expect(await readEventAlerts(backend, esimId)).toEqual({ live_0: true });
  });

  it('sends nothing to a phone whose access is revoked', async () => {
    const { esimId, buyer } = await createActiveEsim(backend);
    await registerDevice(buyer);
    await revokeAccessTokens(dependencies, { esimId });

    await runUsageJob(dependencies);
    expect(getPushes(esimId)).toEqual([]);
  });

  it('sends nothing to a phone that has removed the eSIM', async () => {
    const { esimId, buyer } = await createActiveEsim(backend);
    await registerDevice(buyer);
    await removeGrant(dependencies, buyer, { esimId });

    await runUsageJob(dependencies);
    expect(getPushes(esimId)).toEqual([]);
  });

  it('retries after a gateway outage, which does not delay the e-mail', async () => {
    const { esimId, orderId, buyer } = await createActiveEsim(backend, 4500);
    await registerDevice(buyer);
    pushGateway.setAvailable(false);
    onTestFinished(() => pushGateway.setAvailable(true));
    await runUsageJob(dependencies);
    expect(await readEmailKinds(backend, orderId)).toEqual(['data10', 'order']);

    pushGateway.setAvailable(true);
    await runUsageJobAfter(backend, 2 * MINUTE_MS);
    expect(getPushes(esimId)).toHaveLength(1);
  });
});
