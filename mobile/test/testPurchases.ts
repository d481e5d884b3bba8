import {
  type ApiRequest,
  calculatePlanPrice,
  type Order,
  type PlanQuote,
  QUOTE_LIFETIME_MS,
  resolveStops,
} from '@farhop/core';
import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { TEST_CATALOG } from '@farhop/core/test/testCatalog';

/** Portugal and Italy with 10 GB and 10 days, which costs 1,200 cents. */
export const TEST_PLAN = {
  stops: [
    { countryCode: 'PT', networkIds: ['pt-nos'] },
    { countryCode: 'IT', networkIds: ['it-windtre'] },
  ],
  dataGb: 10,
  days: 10,
};

/** What the server answers to `createQuote`. */
export function createTestQuote(request: ApiRequest<'createQuote'> = TEST_PLAN): PlanQuote {
  const plan = { ...request, stops: resolveStops(TEST_CATALOG, request.stops) };
  return {
    ...plan,
    kind: 'order',
    id: createTestEsim().orderId,
    price: calculatePlanPrice(plan),
    currency: TEST_CATALOG.currency,
    expiresAt: Date.now() + QUOTE_LIFETIME_MS,
  };
}

/** The order of `createTestEsim()`. */
export function createTestOrder(payment: Partial<Order['payment']> = {}): Order {
  const { id, orderId, orderNumber, locale, createdAt } = createTestEsim();
  return {
    kind: 'order',
    id: orderId,
    esimId: id,
    orderNumber,
    locale,
    createdAt,
    payment: { state: 'created', reason: null, paidAt: null, quote: createTestQuote(), ...payment },
  };
}
