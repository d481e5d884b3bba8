import { randomUUID } from 'node:crypto';

import { createCompanionLink } from '@farhop/backend/src/services/access/createCompanionLink';
import { redeemToken } from '@farhop/backend/src/services/access/redeemToken';
import { findAccessToken } from '@farhop/core';

import { buyTestEsim } from './buyTestEsim';
import type { TestBackend } from './createTestBackend';

/** Redeems `accessToken` and returns the caller that signing in with the custom token gives. */
export async function linkTestPhone(
  { dependencies }: TestBackend,
  accessToken: string,
  uid: string = randomUUID(),
) {
  const response = await redeemToken(dependencies, { uid }, { accessToken });
  if (response.result === 'refused') throw new Error('redeemToken refused accessToken');

  const [, payload = ''] = response.customToken.split('.');
  const esimIds: string[] = JSON.parse(Buffer.from(payload, 'base64url').toString()).claims.esimIds;
  return { uid, esimIds, isOperator: false, accessToken, accessLevel: response.accessLevel };
}

export type TestPhone = Awaited<ReturnType<typeof linkTestPhone>>;

/** A delivered eSIM that is linked on its buyer's phone. */
export async function buyAndLinkTestEsim(...[backend, options]: Parameters<typeof buyTestEsim>) {
  const order = await buyTestEsim(backend, options);
  return { ...order, buyer: await linkTestPhone(backend, order.accessToken, order.uid) };
}

export async function linkTestCompanion(backend: TestBackend, buyer: TestPhone, esimId: string) {
  const { url } = await createCompanionLink(backend.dependencies, buyer, { esimId });
  return linkTestPhone(backend, findAccessToken(url) ?? '');
}
