import { createDatabase } from '@farhop/backend/src/db/database';
import { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { type Client, createClients, ESIM_ID, findAllowedNames, OTHER_ESIM_ID } from './identities';
import { useRulesEnvironment } from './useRulesEnvironment';

const HOLDERS = ['buyer', 'companion'];
const HOLDER_COLLECTIONS = ['esims', 'orders', 'topUps', 'notificationEvents'];

// Derived from the backend's own list, so that a new collection is tested as server-only.
const SERVER_COLLECTIONS = Object.values(createDatabase(new Firestore({ projectId: 'demo-names' })))
  .filter((value) => value instanceof CollectionReference)
  .map(({ path }) => path)
  .filter((path) => ![...HOLDER_COLLECTIONS, 'devices'].includes(path));

const environment = await useRulesEnvironment();
const clients = await createClients(environment, {
  'catalog/current': { version: 1 },
  ...Object.fromEntries(
    [...HOLDER_COLLECTIONS, ...SERVER_COLLECTIONS].flatMap((collection) => [
      [`${collection}/${ESIM_ID}`, { esimId: ESIM_ID, createdAt: 1 }],
      [`${collection}/${OTHER_ESIM_ID}`, { esimId: OTHER_ESIM_ID, createdAt: 1 }],
    ]),
  ),
});

const findAllowedClients = (operation: (client: Client) => Promise<unknown>) =>
  findAllowedNames(clients, operation);

async function expectWritesDenied(path: string) {
  const data = { esimId: ESIM_ID, totalMb: 100_000 };
  expect({
    create: await findAllowedClients(({ firestore }) => firestore.doc(`${path}-new`).set(data)),
    update: await findAllowedClients(({ firestore }) => firestore.doc(path).update(data)),
    delete: await findAllowedClients(({ firestore }) => firestore.doc(path).delete()),
  }).toEqual({ create: [], update: [], delete: [] });
}

describe('catalog', () => {
  it('lets anyone get the current catalog', async () => {
    expect(
      await findAllowedClients(({ firestore }) => firestore.doc('catalog/current').get()),
    ).toHaveLength(8);
  });

  it('lets no one list it', async () => {
    expect(
      await findAllowedClients(({ firestore }) => firestore.collection('catalog').get()),
    ).toEqual([]);
  });

  it('lets no one write it', () => expectWritesDenied('catalog/current'));
});

describe.each(HOLDER_COLLECTIONS)('%s', (collection) => {
  const path = `${collection}/${ESIM_ID}`;
  const idField = collection === 'esims' ? '__name__' : 'esimId';

  it('lets only holders get a document', async () => {
    expect(await findAllowedClients(({ firestore }) => firestore.doc(path).get())).toEqual(HOLDERS);
  });

  it('lets only holders query by the eSIM id', async () => {
    expect(
      await findAllowedClients(({ firestore }) =>
        firestore.collection(collection).where(idField, '==', ESIM_ID).get(),
      ),
    ).toEqual(HOLDERS);
  });

  it('lets no one query a list of ids that includes an eSIM they do not hold', async () => {
    expect(
      await findAllowedClients(({ firestore }) =>
        firestore.collection(collection).where(idField, 'in', [ESIM_ID, OTHER_ESIM_ID]).get(),
      ),
    ).toEqual([]);
  });

  it('lets no one list the whole collection', async () => {
    expect(
      await findAllowedClients(({ firestore }) => firestore.collection(collection).get()),
    ).toEqual([]);
  });

  it('lets no one write', () => expectWritesDenied(path));
});

it('lets no one change the usage history', async () => {
  expect(
    await findAllowedClients(({ firestore }) =>
      firestore.doc(`esims/${ESIM_ID}`).update({ usageHistory: [] }),
    ),
  ).toEqual([]);
});

describe.each(SERVER_COLLECTIONS)('server-only %s', (collection) => {
  const path = `${collection}/${ESIM_ID}`;

  it('lets no one get or query', async () => {
    expect({
      get: await findAllowedClients(({ firestore }) => firestore.doc(path).get()),
      query: await findAllowedClients(({ firestore }) =>
        firestore.collection(collection).where('esimId', '==', ESIM_ID).get(),
      ),
    }).toEqual({ get: [], query: [] });
  });

  it('lets no one write', () => expectWritesDenied(path));
});

it('lets no one read or write their own grant', async () => {
  const grant = { esimIds: [ESIM_ID], buyerEsimIds: [ESIM_ID] };
  expect({
    get: await findAllowedClients(({ firestore, name }) => firestore.doc(`grants/${name}`).get()),
    set: await findAllowedClients(({ firestore, name }) =>
      firestore.doc(`grants/${name}`).set(grant),
    ),
  }).toEqual({ get: [], set: [] });
});
