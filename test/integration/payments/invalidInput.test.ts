import { randomUUID } from 'node:crypto';

import { createPaymentFunctions } from '@farhop/backend/src/functions/paymentFunctions';
import { MINUTE_MS } from '@farhop/core';
import { beforeAll, describe, expect, it } from 'vitest';

import { callFunction, type TestCaller } from '../../support/callFunction';
import { createTestCaller } from '../../support/createTestCaller';
import type { Checkout } from '../../support/purchaseSteps';
import { readUpdateTimes } from '../../support/readTestState';
import { TEST_CATALOG, TEST_PLAN, TEST_LOCALE } from '../../support/testCatalog';
import { usePaymentTest } from './usePaymentTest';

const { backend, steps } = await usePaymentTest();
const functions = createPaymentFunctions(backend.context);

const FRANCE = { countryCode: 'FR', networkIds: ['fr-sfr'] };
const NINE_STOPS = TEST_CATALOG.countries.map(({ code, networks }) => ({
  countryCode: code,
  networkIds: networks.map(({ id }) => id),
}));

async function expectRefusal(
  callable: Parameters<typeof callFunction>[0],
  data: unknown,
  caller: TestCaller | null,
  code: string,
) {
  const updateTimes = await readUpdateTimes(backend);
  await expect(callFunction(callable, data, caller)).rejects.toMatchObject({ details: { code } });
  expect(await readUpdateTimes(backend)).toEqual(updateTimes);
}

let order: Checkout;
beforeAll(async () => {
  order = await steps.buyEsim();
});

const createPlanQuote = (caller: TestCaller) =>
  callFunction(functions.createQuote, TEST_PLAN, caller);
const buildTopUpRequest = (overrides = {}) => ({
  esimId: order.esimId,
  addGb: 1,
  addDays: 0,
  addStops: [],
  ...overrides,
});
const buildOrderRequest = (quoteId: string) => ({
  quoteId,
  email: 'ana@example.com',
  locale: TEST_LOCALE,
});

describe('createQuote refuses and writes nothing for', () => {
  it.each([
    ['0 GB', { dataGb: 0 }, 'invalidRequest'],
    ['101 GB', { dataGb: 101 }, 'invalidRequest'],
    ['1.5 GB', { dataGb: 1.5 }, 'invalidRequest'],
    ['0 days', { days: 0 }, 'invalidRequest'],
    ['91 days', { days: 91 }, 'invalidRequest'],
    ['no stop', { stops: [] }, 'invalidRequest'],
    ['9 stops', { stops: NINE_STOPS }, 'invalidRequest'],
    ['a duplicate country', { stops: [FRANCE, FRANCE] }, 'invalidRequest'],
    ['a stop without a network', { stops: [{ ...FRANCE, networkIds: [] }] }, 'invalidRequest'],
    [
      "another country's network",
      { stops: [{ ...FRANCE, networkIds: ['it-tim'] }] },
      'unknownNetwork',
    ],
    [
      'a country outside the catalog',
      { stops: [{ ...FRANCE, countryCode: 'AQ' }] },
      'unknownCountry',
    ],
  ])('%s', (_title, overrides, code) =>
    expectRefusal(functions.createQuote, { ...TEST_PLAN, ...overrides }, createTestCaller(), code),
  );

  it('a caller who is not signed in', () =>
    expectRefusal(functions.createQuote, TEST_PLAN, null, 'unauthenticated'));
});

describe('createOrder refuses and writes nothing for', () => {
  it("someone else's quote", async () => {
    const quote = await createPlanQuote(createTestCaller());
    await expectRefusal(
      functions.createOrder,
      buildOrderRequest(quote.id),
      createTestCaller(),
      'permissionDenied',
    );
  });

  it('an unknown quote', () =>
    expectRefusal(
      functions.createOrder,
      buildOrderRequest(randomUUID()),
      createTestCaller(),
      'notFound',
    ));

  it('an expired quote', async () => {
    const quote = await createPlanQuote(order.caller);
    backend.clock.advance(15 * MINUTE_MS);
    await expectRefusal(
      functions.createOrder,
      buildOrderRequest(quote.id),
      order.caller,
      'quoteExpired',
    );
  });

  it("a top-up's quote", async () => {
    const quote = await callFunction(functions.createTopUpQuote, buildTopUpRequest(), order.caller);
    await expectRefusal(
      functions.createOrder,
      buildOrderRequest(quote.id),
      order.caller,
      'invalidRequest',
    );
  });

  it('an e-mail address without a domain', async () => {
    const request = {
      ...buildOrderRequest((await createPlanQuote(order.caller)).id),
      email: 'ana@',
    };
    await expectRefusal(functions.createOrder, request, order.caller, 'invalidRequest');
  });
});

describe('createTopUpQuote refuses and writes nothing for', () => {
  it.each([
    ['no addition', { addGb: 0 }, 'emptyTopUp'],
    ['−1 GB', { addGb: -1 }, 'invalidRequest'],
    ['1.5 GB', { addGb: 1.5 }, 'invalidRequest'],
    ['101 GB in total', { addGb: 96 }, 'dataLimitExceeded'],
    ['91 days in total', { addDays: 81 }, 'daysLimitExceeded'],
    ['9 stops in total', { addStops: NINE_STOPS.slice(2) }, 'stopLimitExceeded'],
    ['a country already on the route', { addStops: [FRANCE] }, 'duplicateCountry'],
    [
      "another country's network",
      { addStops: [{ ...FRANCE, countryCode: 'JP' }] },
      'unknownNetwork',
    ],
  ])('%s', (_title, overrides, code) =>
    expectRefusal(functions.createTopUpQuote, buildTopUpRequest(overrides), order.caller, code),
  );

  it('a stranger', () =>
    expectRefusal(
      functions.createTopUpQuote,
      buildTopUpRequest(),
      createTestCaller(),
      'permissionDenied',
    ));
});

describe('createTopUp refuses and writes nothing for', () => {
  it("someone else's quote", async () => {
    const quote = await callFunction(functions.createTopUpQuote, buildTopUpRequest(), order.caller);
    await expectRefusal(
      functions.createTopUp,
      { quoteId: quote.id, locale: TEST_LOCALE },
      createTestCaller(),
      'permissionDenied',
    );
  });

  it("an order's quote", async () => {
    const quote = await createPlanQuote(order.caller);
    await expectRefusal(
      functions.createTopUp,
      { quoteId: quote.id, locale: TEST_LOCALE },
      order.caller,
      'invalidRequest',
    );
  });

  it('a quote from before another top-up', async () => {
    const quote = await callFunction(functions.createTopUpQuote, buildTopUpRequest(), order.caller);
    await steps.completeCheckout(await steps.openTopUp(order, { addDays: 1 }));
    await expectRefusal(
      functions.createTopUp,
      { quoteId: quote.id, locale: TEST_LOCALE },
      order.caller,
      'quoteStale',
    );
  });
});

describe('voidPayment refuses and writes nothing for', () => {
  it('a stranger', async () => {
    const { kind, id } = await steps.openOrder();
    await expectRefusal(
      functions.voidPayment,
      { kind, id },
      createTestCaller(),
      'permissionDenied',
    );
  });

  it('an unknown purchase', () =>
    expectRefusal(
      functions.voidPayment,
      { kind: 'topUp', id: randomUUID() },
      order.caller,
      'notFound',
    ));
});
