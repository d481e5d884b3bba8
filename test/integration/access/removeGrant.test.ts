import { createAccessFunctions } from '@farhop/backend/src/functions/accessFunctions';
import { requireHolder } from '@farhop/backend/src/services/access/requireHolder';
import { expect, it } from 'vitest';

import { callFunction } from '../../support/callFunction';
import { buyAndLinkTestEsim, linkTestPhone } from '../../support/linkTestPhone';
import { readUpdateTimes } from '../../support/readTestState';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies } = backend;
const { removeGrant } = createAccessFunctions(backend.context);

it("ends the caller's access to that eSIM only", async () => {
  const { esimId, uid, buyer } = await buyAndLinkTestEsim(backend);
  const otherOrder = await buyAndLinkTestEsim(backend, { uid });

  await callFunction(removeGrant, { esimId }, buyer);

  expect((await dependencies.db.grants.doc(uid).get()).data()).toEqual({
    esimIds: [otherOrder.esimId],
    buyerEsimIds: [otherOrder.esimId],
  });
});

it("keeps another phone's access", async () => {
  const { esimId, accessToken, buyer } = await buyAndLinkTestEsim(backend);
  const otherPhone = await linkTestPhone(backend, accessToken);

  await callFunction(removeGrant, { esimId }, buyer);

  await expect(requireHolder(dependencies, otherPhone, esimId, 'buyer')).resolves.toBeUndefined();
});

it('keeps the link valid', async () => {
  const { esimId, accessToken, uid, buyer } = await buyAndLinkTestEsim(backend);

  await callFunction(removeGrant, { esimId }, buyer);

  expect(await linkTestPhone(backend, accessToken, uid)).toMatchObject({ accessLevel: 'buyer' });
});

it('writes nothing for a stranger', async () => {
  const { esimId } = await buyAndLinkTestEsim(backend);
  const updateTimes = await readUpdateTimes(backend);

  await callFunction(removeGrant, { esimId }, { uid: 'stranger', esimIds: [esimId] });

  expect(await readUpdateTimes(backend)).toEqual(updateTimes);
});
