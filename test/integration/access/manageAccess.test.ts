import { randomUUID } from 'node:crypto';

import { createAccessFunctions } from '@farhop/backend/src/functions/accessFunctions';
import { createEsimFunctions } from '@farhop/backend/src/functions/esimFunctions';
import { findAccessTokenRecord } from '@farhop/backend/src/services/access/accessTokens';
import { readEsim } from '@farhop/backend/src/services/esims/readEsim';
import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { DAY_MS, findAccessToken, HOUR_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { buyTestEsim } from '../../support/buyTestEsim';
import { callFunction } from '../../support/callFunction';
import { buyAndLinkTestEsim, linkTestCompanion, linkTestPhone } from '../../support/linkTestPhone';
import { readEmailKinds, sendEmailsTo } from '../../support/readTestState';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies } = backend;
const functions = {
  ...createAccessFunctions(backend.context),
  ...createEsimFunctions(backend.context),
};

const callRedeemToken = (accessToken: string, uid: string) =>
  callFunction(functions.redeemToken, { accessToken }, { uid });
const requestLinks = (email: string) =>
  callFunction(functions.requestOrderLinks, { email }, { uid: randomUUID() });

describe('createCompanionLink', () => {
  it('returns an order link that grants companion access', async () => {
    const { esimId, buyer } = await buyAndLinkTestEsim(backend);
    const { url } = await callFunction(functions.createCompanionLink, { esimId }, buyer);

    expect(url).toMatch(/^https:\/\/shop\.farhop\.example\/esim#[\w-]{43}$/);
    expect(await callRedeemToken(findAccessToken(url) ?? '', 'friend')).toMatchObject({
      esimId,
      accessLevel: 'companion',
    });
  });
});

describe('signOutOtherPhones', async () => {
  const { esimId, email, accessToken, buyer } = await buyAndLinkTestEsim(backend);
  const sameLinkPhone = await linkTestPhone(backend, accessToken);
  const companion = await linkTestCompanion(backend, buyer, esimId);
  const [orderEmail] = await sendEmailsTo(backend, email);
  await callFunction(functions.signOutOtherPhones, { esimId, accessToken }, buyer);
  const newEmails = await sendEmailsTo(backend, email);

  it("keeps the caller's grant and token", async () => {
    expect(await callFunction(functions.refreshUsage, { esimId }, buyer)).toEqual({});
    expect(await callRedeemToken(accessToken, buyer.uid)).toMatchObject({ accessLevel: 'buyer' });
  });

  it.each([
    ['a companion', companion],
    ['a phone that redeemed the same link as the caller', sameLinkPhone],
  ])('ends access for %s, and refuses its token', async (_description, phone) => {
    await expect(callFunction(functions.refreshUsage, { esimId }, phone)).rejects.toMatchObject({
      details: { code: 'permissionDenied' },
    });
    expect(await callRedeemToken(phone.accessToken, phone.uid)).toEqual({ result: 'refused' });
  });

  it("ends the link page for the caller's token and the order e-mail's", async () => {
    const emailToken = findAccessToken(orderEmail?.text ?? '') ?? '';
    expect(emailToken).toHaveLength(43);
    expect(await findAccessTokenRecord(dependencies, emailToken)).toBeNull();
    expect(await findAccessTokenRecord(dependencies, accessToken)).toBeNull();
  });

  it('e-mails one new buyer link', async () => {
    expect(newEmails).toHaveLength(1);
    const newToken = findAccessToken(newEmails[0]?.text ?? '') ?? '';
    expect(await callRedeemToken(newToken, 'third-phone')).toMatchObject({
      esimId,
      accessLevel: 'buyer',
    });
  });
});

describe('requestOrderLinks', () => {
  it('enqueues a link for each current order of an address as people type it', async () => {
    const first = await buyTestEsim(backend, { email: 'ana@example.com' });
    const second = await buyTestEsim(backend, { email: 'ana@example.com' });

    expect(await requestLinks(' Ana@Example.com ')).toEqual({});
    expect(await readEmailKinds(backend, first.orderId)).toEqual(['newLink', 'order']);
    expect(await readEmailKinds(backend, second.orderId)).toEqual(['newLink', 'order']);
  });

  it('answers the same for an unknown address and sends nothing', async () => {
    expect(await requestLinks('unknown@example.com')).toEqual({});
    expect(await sendEmailsTo(backend, 'unknown@example.com')).toEqual([]);
  });

  it('skips a blocked order', async () => {
    const { orderId, email } = await buyTestEsim(backend);
    await dependencies.db.orderContacts.doc(orderId).update({ isBlocked: true });

    await requestLinks(email);
    expect(await readEmailKinds(backend, orderId)).toEqual(['order']);
  });

  it('skips an order whose eSIM has ended', async () => {
    const { orderId, esimId, email } = await buyTestEsim(backend);
    backend.carrier.provider.attach(esimId);
    await syncUsage(dependencies, esimId);
    backend.clock.advance(10 * DAY_MS);

    await requestLinks(email);
    expect(await readEmailKinds(backend, orderId)).toEqual(['order']);
  });

  it.each(['ana@example.com', 'nobody@example.com'])(
    'allows 3 requests an hour for %s, from any phones',
    async (email) => {
      backend.clock.advance(HOUR_MS);
      for (let requestIndex = 0; requestIndex < 3; requestIndex++) await requestLinks(email);
      await expect(requestLinks(email)).rejects.toMatchObject({ details: { code: 'rateLimited' } });

      backend.clock.advance(HOUR_MS);
      expect(await requestLinks(email)).toEqual({});
    },
  );
});

it('lets the buyer of a lost phone recover, sign it out and move the balance', async () => {
  const { esimId, email, buyer: lostPhone } = await buyAndLinkTestEsim(backend);
  backend.carrier.provider.useData(esimId, 1200);
  const originalEsim = await syncUsage(dependencies, esimId);
  await sendEmailsTo(backend, email);

  await requestLinks(email);
  const [linkEmail] = await sendEmailsTo(backend, email);
  const newPhone = await linkTestPhone(backend, findAccessToken(linkEmail?.text ?? '') ?? '');
  const { accessToken } = newPhone;
  await callFunction(functions.signOutOtherPhones, { esimId, accessToken }, newPhone);
  await callFunction(functions.replaceProfile, { esimId, profileReplacementCount: 0 }, newPhone);

  const movedEsim = await readEsim(dependencies, esimId);
  expect(movedEsim).toMatchObject({ totalMb: 5000, usedMb: 1200 });
  expect(movedEsim.qrPayload).not.toBe(originalEsim.qrPayload);
  expect(await callRedeemToken(lostPhone.accessToken, lostPhone.uid)).toEqual({
    result: 'refused',
  });
});
