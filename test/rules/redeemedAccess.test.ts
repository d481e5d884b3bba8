import { randomUUID } from 'node:crypto';

import { issueAccessToken } from '@farhop/backend/src/services/access/accessTokens';
import { revokeAccessTokens } from '@farhop/backend/src/services/access/revokeAccessTokens';
import { signOutOtherPhones } from '@farhop/backend/src/services/access/signOutOtherPhones';
import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { assertFails } from '@firebase/rules-unit-testing';
import { describe, expect, it, onTestFinished } from 'vitest';

import { buyAndLinkTestEsim, linkTestPhone, type TestPhone } from '../support/linkTestPhone';
import { useTestBackend } from '../support/useTestBackend';
import { useRulesEnvironment } from './useRulesEnvironment';

const backend = await useTestBackend();
const { dependencies } = backend;
const environment = await useRulesEnvironment(backend.projectId);

function connectPhone({ uid, esimIds }: TestPhone) {
  return environment.authenticatedContext(uid, { esimIds }).firestore();
}

/** Records `exists` of each snapshot, and the code of an error. */
async function listenToEsim(phone: TestPhone, esimId: string) {
  const updates: (boolean | string)[] = [];
  const unsubscribe = connectPhone(phone)
    .doc(`esims/${esimId}`)
    .onSnapshot(
      (snapshot) => updates.push(snapshot.exists),
      (error) => updates.push(error.code),
    );
  onTestFinished(unsubscribe);
  await expect.poll(() => updates, { timeout: 10_000 }).toHaveLength(1);
  return updates;
}

async function issueUndeliveredToken() {
  const esimId = randomUUID();
  const batch = dependencies.db.firestore.batch();
  const accessToken = issueAccessToken(dependencies, batch, {
    orderId: randomUUID(),
    esimId,
    accessLevel: 'buyer',
  });
  await batch.commit();
  return { esimId, accessToken };
}

describe('a listener on an eSIM', () => {
  it('can be attached before the delivery and then receives the eSIM', async () => {
    const { esimId, accessToken } = await issueUndeliveredToken();
    const updates = await listenToEsim(await linkTestPhone(backend, accessToken), esimId);

    await dependencies.db.esims.doc(esimId).set(createTestEsim({ id: esimId }));

    await expect.poll(() => updates, { timeout: 10_000 }).toEqual([false, true]);
  });

  it('fails with permission-denied as soon as the tokens are revoked', async () => {
    const { esimId, buyer } = await buyAndLinkTestEsim(backend);
    const updates = await listenToEsim(buyer, esimId);

    await revokeAccessTokens(dependencies, { esimId });

    await expect.poll(() => updates, { timeout: 10_000 }).toEqual([true, 'permission-denied']);
  });

  it('stays open only on the phone that signs the others out', async () => {
    const { esimId, accessToken, buyer } = await buyAndLinkTestEsim(backend);
    const ownUpdates = await listenToEsim(buyer, esimId);
    const otherUpdates = await listenToEsim(await linkTestPhone(backend, accessToken), esimId);

    await signOutOtherPhones(dependencies, buyer, { esimId, accessToken });

    await expect
      .poll(() => ({ ownUpdates, otherUpdates }), { timeout: 10_000 })
      .toEqual({ ownUpdates: [true, true], otherUpdates: [true, 'permission-denied'] });
  });
});

describe('a phone with 21 linked eSIMs', async () => {
  const oldest = await issueUndeliveredToken();
  const newer = await Promise.all(Array.from({ length: 20 }, issueUndeliveredToken));
  const newerIds = newer.map(({ esimId }) => esimId);
  let phone = await linkTestPhone(backend, oldest.accessToken);
  for (const { accessToken } of newer) phone = await linkTestPhone(backend, accessToken, phone.uid);

  it('has a claim of the 20 most recently redeemed', () => {
    expect(phone.esimIds).toEqual(newerIds);
  });

  it('can query the events of those 20 at once', async () => {
    const query = connectPhone(phone)
      .collection('notificationEvents')
      .where('esimId', 'in', newerIds);
    expect((await query.orderBy('createdAt', 'desc').get()).empty).toBe(true);
  });

  it('reads the oldest only after redeeming its token again', async () => {
    await assertFails(connectPhone(phone).doc(`esims/${oldest.esimId}`).get());

    const relinkedPhone = await linkTestPhone(backend, oldest.accessToken, phone.uid);

    expect(relinkedPhone.esimIds).toEqual([...newerIds.slice(1), oldest.esimId]);
    expect((await connectPhone(relinkedPhone).doc(`esims/${oldest.esimId}`).get()).exists).toBe(
      false,
    );
  });
});
