import { LANGUAGES } from '@farhop/core';
import { assertFails } from '@firebase/rules-unit-testing';
import { describe, expect, it } from 'vitest';

import { type Client, createClients, findAllowedNames } from './identities';
import { useRulesEnvironment } from './useRulesEnvironment';

const DEVICE = {
  pushToken: 'native-token',
  platform: 'ios',
  pushEnabled: true,
  locale: { language: 'en', countryCode: 'GB' },
  lastReadAt: Date.UTC(2027, 0, 5),
};

const environment = await useRulesEnvironment();
const clients = await createClients(environment, {});
const ownDevice = environment.authenticatedContext('owner').firestore().doc('devices/owner');

const getDevice = ({ firestore }: Client) => firestore.doc('devices/stranger');

describe('devices', () => {
  it('lets only the owner create, update, get and delete the document', async () => {
    expect({
      create: await findAllowedNames(clients, (client) => getDevice(client).set(DEVICE)),
      update: await findAllowedNames(clients, (client) =>
        getDevice(client).update({ pushEnabled: false }),
      ),
      get: await findAllowedNames(clients, (client) => getDevice(client).get()),
      delete: await findAllowedNames(clients, (client) => getDevice(client).delete()),
    }).toEqual({
      create: ['stranger'],
      update: ['stranger'],
      get: ['stranger'],
      delete: ['stranger'],
    });
  });

  it('lets no one list the collection', async () => {
    expect(
      await findAllowedNames(clients, ({ firestore }) => firestore.collection('devices').get()),
    ).toEqual([]);
  });

  it('accepts an Android device without a push token', async () => {
    const device = { ...DEVICE, platform: 'android', pushToken: null, lastReadAt: 0 };
    await expect(ownDevice.set(device)).resolves.toBeUndefined();
  });

  it.each(LANGUAGES)('accepts the language %s', async (language) => {
    const device = { ...DEVICE, locale: { language, countryCode: 'GB' } };
    await expect(ownDevice.set(device)).resolves.toBeUndefined();
  });

  it.each([
    ['an extra field', { esimIds: ['esim-1'] }],
    ['an overlong pushToken', { pushToken: 'x'.repeat(4097) }],
    ['a list as pushToken', { pushToken: ['x'] }],
    ['an unknown platform', { platform: 'web' }],
    ['a string as pushEnabled', { pushEnabled: 'true' }],
    ['a string as locale', { locale: 'en-GB' }],
    ['an extra locale field', { locale: { ...DEVICE.locale, note: 'x' } }],
    ['a malformed language', { locale: { language: 'english', countryCode: 'GB' } }],
    ['a malformed countryCode', { locale: { language: 'en', countryCode: 'GBR' } }],
    ['a negative lastReadAt', { lastReadAt: -1 }],
    ['a fractional lastReadAt', { lastReadAt: 1.5 }],
  ])('rejects %s', async (_description, overrides) => {
    await assertFails(ownDevice.set({ ...DEVICE, ...overrides }));
  });

  it('rejects a missing field', async () => {
    const { lastReadAt, ...incompleteDevice } = DEVICE;
    await assertFails(ownDevice.set(incompleteDevice));
  });
});
