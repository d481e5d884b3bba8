import { randomUUID } from 'node:crypto';

import { redeemToken } from '@farhop/backend/src/services/access/redeemToken';
import { createOrder } from '@farhop/backend/src/services/purchases/createOrder';
import { createTopUp } from '@farhop/backend/src/services/purchases/createTopUp';
import { createQuote } from '@farhop/backend/src/services/quotes/createQuote';
import { createTopUpQuote } from '@farhop/backend/src/services/quotes/createTopUpQuote';

import type { TestBackend } from '../../support/createTestBackend';
import { TEST_PLAN } from '../../support/testCatalog';

const LOCALE = { language: 'en', countryCode: 'GB' } as const;

export async function createUnpaidOrder({ dependencies }: TestBackend) {
  const caller = { uid: randomUUID(), esimIds: [], isOperator: false };
  const quote = await createQuote(dependencies, caller, TEST_PLAN);
  const email = `${caller.uid}@example.com`;
  return createOrder(dependencies, caller, { quoteId: quote.id, email, locale: LOCALE });
}

/** Adds 5 GB, which costs 600 cents on `TEST_PLAN`. */
export async function createUnpaidTopUp(
  { dependencies }: TestBackend,
  { uid, esimId, accessToken }: { uid: string; esimId: string; accessToken: string },
) {
  await redeemToken(dependencies, { uid }, { accessToken });
  const caller = { uid, esimIds: [esimId], isOperator: false };
  const additions = { esimId, addGb: 5, addDays: 0, addStops: [] };
  const quote = await createTopUpQuote(dependencies, caller, additions);
  return createTopUp(dependencies, caller, { quoteId: quote.id, locale: LOCALE });
}
