import { createAccessFunctions } from '@farhop/backend/src/functions/accessFunctions';
import { findAccessTokenRecord } from '@farhop/backend/src/services/access/accessTokens';
import { redeemToken } from '@farhop/backend/src/services/access/redeemToken';
import { requireHolder } from '@farhop/backend/src/services/access/requireHolder';
import { revokeAccessTokens } from '@farhop/backend/src/services/access/revokeAccessTokens';
import { describe, expect, it } from 'vitest';

import { buyTestEsim } from '../../support/buyTestEsim';
import { callFunction } from '../../support/callFunction';
import { buyAndLinkTestEsim, linkTestCompanion, linkTestPhone } from '../../support/linkTestPhone';
import { readUpdateTimes } from '../../support/readTestState';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies } = backend;
const functions = createAccessFunctions(backend.context);

const callRedeemToken = (accessToken: string, uid = 'new-phone') =>
  callFunction(functions.redeemToken, { accessToken }, { uid });

describe('redeemToken', async () => {
  const { esimId, orderId, accessToken, buyer } = await buyAndLinkTestEsim(backend);

  it('grants buyer access on a phone that did not make the purchase', async () => {
    expect(await callRedeemToken(accessToken)).toEqual({
      result: 'granted',
      customToken: expect.any(String),
      esimId,
      orderId,
      accessLevel: 'buyer',
    });
  });

  it('claims the eSIM once when the same link is redeemed twice', async () => {
    expect((await linkTestPhone(backend, accessToken, buyer.uid)).esimIds).toEqual([esimId]);
  });

  it('keeps both eSIMs when two links are redeemed concurrently', async () => {
    const second = await buyTestEsim(backend);
    await Promise.all([
      callRedeemToken(accessToken, 'two-links'),
      callRedeemToken(second.accessToken, 'two-links'),
    ]);

    const grant = await dependencies.db.grants.doc('two-links').get();
    expect(grant.data()?.esimIds.toSorted()).toEqual([esimId, second.esimId].toSorted());
  });

  it("does not downgrade the buyer's phone when it redeems a companion link", async () => {
    const companion = await linkTestCompanion(backend, buyer, esimId);
    expect(await callRedeemToken(companion.accessToken, buyer.uid)).toMatchObject({
      accessLevel: 'buyer',
    });
  });

  it("upgrades a companion's phone when it redeems the buyer's link", async () => {
    const companion = await linkTestCompanion(backend, buyer, esimId);
    expect(await callRedeemToken(accessToken, companion.uid)).toMatchObject({
      accessLevel: 'buyer',
    });
  });

  it.each(['', 'a/b', 'x'.repeat(43), 'x'.repeat(5000)])(
    'refuses an unknown or malformed token and writes nothing (%#)',
    async (invalidToken) => {
      const updateTimes = await readUpdateTimes(backend);
      expect(await callRedeemToken(invalidToken)).toEqual({ result: 'refused' });
      expect(await readUpdateTimes(backend)).toEqual(updateTimes);
    },
  );

  it('neither stores nor logs the token', async () => {
    const tokens = await dependencies.db.accessTokens.get();
    const storedValues = [tokens.docs.map((doc) => [doc.id, doc.data()]), backend.logs];
    expect(JSON.stringify(storedValues)).not.toContain(accessToken);
  });
});

describe('revokeAccessTokens', () => {
  it('makes redeemToken and the link page refuse the token', async () => {
    const { esimId, accessToken } = await buyTestEsim(backend);
    await revokeAccessTokens(dependencies, { esimId });

    expect(await callRedeemToken(accessToken)).toEqual({ result: 'refused' });
    expect(await findAccessTokenRecord(dependencies, accessToken)).toBeNull();
  });

  it('ends access on a phone that still has the claim, and keeps its other eSIM', async () => {
    const revoked = await buyAndLinkTestEsim(backend);
    const otherOrder = await buyAndLinkTestEsim(backend, { uid: revoked.uid });
    await revokeAccessTokens(dependencies, { esimId: revoked.esimId });

    await expect(
      requireHolder(dependencies, otherOrder.buyer, revoked.esimId),
    ).rejects.toMatchObject({
      code: 'permissionDenied',
    });
    await expect(
      requireHolder(dependencies, otherOrder.buyer, otherOrder.esimId, 'buyer'),
    ).resolves.toBeUndefined();
  });

  it('leaves no grant when it races redemptions', async () => {
    const { esimId, accessToken } = await buyTestEsim(backend);
    await Promise.all([
      redeemToken(dependencies, { uid: 'phone-1' }, { accessToken }),
      revokeAccessTokens(dependencies, { esimId }),
      redeemToken(dependencies, { uid: 'phone-2' }, { accessToken }),
    ]);

    const grants = await dependencies.db.grants.where('esimIds', 'array-contains', esimId).get();
    expect(grants.size).toBe(0);
  });
});
