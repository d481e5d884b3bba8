import { randomUUID } from 'node:crypto';

import { signInOperator } from '@farhop/backend/cli/signInOperator';
import { createAccessFunctions } from '@farhop/backend/src/functions/accessFunctions';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInAnonymously,
  signInWithCustomToken,
} from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { afterAll, expect, it } from 'vitest';

import { buyTestEsim } from '../../support/buyTestEsim';
import { callFunction } from '../../support/callFunction';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const AUTH_ORIGIN = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;

const app = initializeApp({ projectId: backend.projectId, apiKey: 'fake-api-key' });
const auth = getAuth(app);
connectAuthEmulator(auth, AUTH_ORIGIN, { disableWarnings: true });
afterAll(() => deleteApp(app));

it('gives no role to an account that a client registers', async () => {
  const { user } = await createUserWithEmailAndPassword(
    auth,
    `${randomUUID()}@example.com`,
    'password',
  );
  expect((await user.getIdTokenResult()).claims).not.toHaveProperty('operator');
});

it('does not let a client write its own claims', async () => {
  const { user } = await signInAnonymously(auth);
  const response = await fetch(
    `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:update?key=fake-api-key`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        idToken: await user.getIdToken(),
        customAttributes: '{"operator":true}',
      }),
    },
  );
  expect(response.status).toBe(400);
  expect((await user.getIdTokenResult(true)).claims).not.toHaveProperty('operator');
});

it('copies no claim from a redeemToken request into the custom token', async () => {
  const { uid, esimId, accessToken } = await buyTestEsim(backend);
  const request = { accessToken, operator: true, claims: { operator: true } };
  const response = await callFunction(createAccessFunctions(backend.context).redeemToken, request, {
    uid,
  });
  const { user } = await signInWithCustomToken(auth, Reflect.get(response, 'customToken'));

  const { claims } = await user.getIdTokenResult();
  expect(claims.esimIds).toEqual([esimId]);
  expect(claims).not.toHaveProperty('operator');
});

it('explains a failed operator sign-in', async () => {
  const services = { auth, functions: getFunctions(app, 'http://127.0.0.1') };
  await expect(
    signInOperator(services, { email: 'nobody@example.com', password: 'wrong' }),
  ).rejects.toThrow('The e-mail address or password is wrong.');
});
