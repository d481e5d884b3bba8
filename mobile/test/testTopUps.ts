import {
  type ApiRequest,
  calculateEsimTopUpPrice,
  type Esim,
  QUOTE_LIFETIME_MS,
  resolveStops,
  type TopUp,
  type TopUpQuote,
} from '@farhop/core';
import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { TEST_CATALOG } from '@farhop/core/test/testCatalog';

export const TEST_TOP_UP_ID = '33333333-3333-4333-8333-333333333333';

/** What the server answers to `createTopUpQuote`. */
export function createTestTopUpQuote(
  esim: Esim,
  request: Omit<ApiRequest<'createTopUpQuote'>, 'esimId'>,
): TopUpQuote {
  const additions = { ...request, addStops: resolveStops(TEST_CATALOG, request.addStops) };
  return {
    ...additions,
    kind: 'topUp',
    id: TEST_TOP_UP_ID,
    esimId: esim.id,
    planRevision: esim.planRevision,
    price: calculateEsimTopUpPrice(esim, TEST_CATALOG, additions, Date.now()),
    currency: esim.currency,
    expiresAt: Date.now() + QUOTE_LIFETIME_MS,
  };
}

/** A top-up of 3 GB for `createTestEsim()`, which costs 300 cents. */
export function createTestTopUp(payment: Partial<TopUp['payment']>, id = TEST_TOP_UP_ID): TopUp {
  const esim = createTestEsim();
  const quote = createTestTopUpQuote(esim, { addGb: 3, addDays: 0, addStops: [] });
  return {
    kind: 'topUp',
    id,
    esimId: esim.id,
    orderId: esim.orderId,
    locale: esim.locale,
    createdAt: esim.createdAt + 1,
    payment: { state: 'created', reason: null, paidAt: null, quote, ...payment },
  };
}
