import type { ApiFunctionName, Catalog, Esim, NotificationEvent, Purchase } from '@farhop/core';
import { TEST_CATALOG } from '@farhop/core/test/testCatalog';

import type { Backend, Observer } from '../src/lib/backend/backend';

/** Values by id, with the observers of each. */
function createFakeDocuments<Value>(missingValue: Value) {
  const values = new Map<string, Value>();
  const subscriptions = new Set<{ id: string; observer: Observer<Value> }>();
  const getValue = (id: string) => values.get(id) ?? missingValue;
  const listObservers = (id: string) =>
    [...subscriptions].filter((item) => item.id === id).map((item) => item.observer);

  return {
    values,
    listObservers,
    fetch: (id: string) => Promise.resolve(getValue(id)),
    set: (id: string, value: Value) => {
      values.set(id, value);
      for (const observer of listObservers(id)) observer.onValue(value);
    },
    watch: (id: string, observer: Observer<Value>) => {
      const subscription = { id, observer };
      subscriptions.add(subscription);
      if (values.has(id)) observer.onValue(getValue(id));
      return () => void subscriptions.delete(subscription);
    },
  };
}

/** An in-memory `Backend`. A test defines each callable function that it needs on `functions`. */
export function createFakeBackend(catalog: Catalog | null = TEST_CATALOG) {
  const esims = createFakeDocuments<Esim | null>(null);
  const purchases = createFakeDocuments<Purchase | null>(null);
  const events = createFakeDocuments<NotificationEvent[]>([]);
  const functions: Partial<Record<ApiFunctionName, jest.Mock>> = {};

  async function callFunction(name: ApiFunctionName, request: unknown) {
    const handler = functions[name];
    if (!handler) throw new Error(`The test did not define functions.${name}`);
    return await handler(request);
  }

  const backend = {
    signIn: jest.fn(() => Promise.resolve()),
    callFunction,
    redeemToken: (accessToken: string) => callFunction('redeemToken', { accessToken }),
    fetchCatalog: jest.fn(() => Promise.resolve(catalog)),
    fetchEsim: jest.fn(esims.fetch),
    fetchPurchase: jest.fn(({ id }) => purchases.fetch(id)),
    fetchTopUps: jest.fn((esimId: string) =>
      Promise.resolve(
        [...purchases.values.values()].flatMap((item) =>
          item?.kind === 'topUp' && item.esimId === esimId ? item : [],
        ),
      ),
    ),
    fetchEvents: jest.fn(events.fetch),
    saveDevice: jest.fn(() => Promise.resolve()),
    watchEsim: jest.fn(esims.watch),
    watchPurchase: jest.fn(({ id }, observer) => purchases.watch(id, observer)),
    watchEvents: jest.fn(events.watch),
  } satisfies Backend;

  return { ...backend, functions, esims, purchases, events };
}
