import { randomUUID } from 'node:crypto';

import { redeemToken } from '@farhop/backend/src/services/access/redeemToken';
import { createOrder } from '@farhop/backend/src/services/purchases/createOrder';
import { createTopUp } from '@farhop/backend/src/services/purchases/createTopUp';
import { createQuote } from '@farhop/backend/src/services/quotes/createQuote';
import { createTopUpQuote } from '@farhop/backend/src/services/quotes/createTopUpQuote';
import type { ApiRequest, Locale } from '@farhop/core';

import type { TestBackend } from './createTestBackend';
import { createTestCaller } from './createTestCaller';
import { TEST_LOCALE, TEST_PLAN } from './testCatalog';

export type OrderOptions = {
  uid?: string;
  email?: string;
  locale?: Locale;
  plan?: ApiRequest<'createQuote'>;
};

export type TopUpRequest = Partial<Omit<ApiRequest<'createTopUpQuote'>, 'esimId'>>;

export async function createUnpaidOrder(
  { dependencies }: TestBackend,
  {
    uid = randomUUID(),
    email = `${uid}@example.com`,
    locale = TEST_LOCALE,
    plan = TEST_PLAN,
  }: OrderOptions = {},
) {
  const caller = createTestCaller([], uid);
  const quote = await createQuote(dependencies, caller, plan);
  const order = await createOrder(dependencies, caller, { quoteId: quote.id, email, locale });
  return { ...order, uid, email, quote };
}

/** The phone `uid` must already hold the eSIM. */
export async function createHolderTopUp(
  { dependencies }: TestBackend,
  { uid, esimId }: { uid: string; esimId: string },
  additions: TopUpRequest,
) {
  const caller = createTestCaller([esimId], uid);
  const request = { esimId, addGb: 0, addDays: 0, addStops: [], ...additions };
  const quote = await createTopUpQuote(dependencies, caller, request);
  const topUp = await createTopUp(dependencies, caller, { quoteId: quote.id, locale: TEST_LOCALE });
  return { ...topUp, quote };
}

/** Redeems the order's token and adds 5 GB, which costs 600 cents on `TEST_PLAN`. */
export async function createUnpaidTopUp(
  backend: TestBackend,
  order: { uid: string; esimId: string; accessToken: string },
) {
  await redeemToken(backend.dependencies, order, order);
  return createHolderTopUp(backend, order, { addGb: 5 });
}
