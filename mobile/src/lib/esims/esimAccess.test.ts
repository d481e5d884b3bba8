import { CodedError } from '@farhop/core';
import { createTestEsim, TEST_NOW } from '@farhop/core/test/createTestEsim';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createFakeServices, linkTestEsim, TEST_ACCESS_TOKEN } from '../../../test/fakeServices';
import { ConnectionError } from '../backend/connectionError';
import { loadAppState } from '../loadAppState';
import { preferences } from '../preferences';
import { downloadEsim, watchAsHolder } from './esimAccess';
import { getLinkedEsims, saveEsimSnapshot, unlinkEsim } from './linkedEsims';

const esim = createTestEsim();
const denial = new CodedError('permissionDenied', 'denied');

let services: ReturnType<typeof createFakeServices>;

beforeEach(async () => {
  services = createFakeServices();
  await linkTestEsim(services, esim);
  await loadAppState(services);
});

describe('a denied request', () => {
  beforeEach(() => services.backend.fetchEsim.mockRejectedValueOnce(denial));

  it('is repeated after the stored token is redeemed', async () => {
    services.backend.functions.redeemToken = jest.fn(() => ({ result: 'granted' }));

    await expect(downloadEsim(services, esim.id)).resolves.toEqual(esim);

    expect(services.backend.functions.redeemToken).toHaveBeenCalledWith({
      accessToken: TEST_ACCESS_TOKEN,
    });
  });

  it('clears the snapshot and the secrets when the token is refused', async () => {
    services.backend.functions.redeemToken = jest.fn(() => ({ result: 'refused' }));

    await expect(downloadEsim(services, esim.id)).rejects.toMatchObject({
      code: 'permissionDenied',
    });

    expect(getLinkedEsims()).toEqual([]);
    expect(services.secureItems.size).toBe(0);
    expect(preferences.useStore.getState().hasUnseenRevocation).toBe(true);
  });

  it('keeps the snapshot when the redemption fails on the network', async () => {
    services.backend.functions.redeemToken = jest
      .fn()
      .mockRejectedValue(new ConnectionError('timeout'));

    await expect(downloadEsim(services, esim.id)).rejects.toBeInstanceOf(ConnectionError);

    expect(getLinkedEsims()).toHaveLength(1);
  });
});

it('subscribes again after each loss of the claim', async () => {
  services.backend.functions.redeemToken = jest.fn(() => ({ result: 'granted' }));
  const onValue = jest.fn();
  const unsubscribe = watchAsHolder(
    services,
    esim.id,
    (backend, observer) => backend.watchEsim(esim.id, observer),
    { onValue, onDisconnect: jest.fn() },
  );

  for (const expectedValueCount of [1, 2]) {
    await waitFor(() => expect(onValue).toHaveBeenCalledTimes(expectedValueCount));
    services.backend.esims.listObservers(esim.id)[0]?.onError(denial);
  }

  await waitFor(() => expect(onValue).toHaveBeenCalledTimes(3));
  unsubscribe();
});

describe('a snapshot', () => {
  it('keeps the activation code and the token out of AsyncStorage', async () => {
    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(items)).not.toMatch(
      new RegExp(`${esim.activationCode}|${TEST_ACCESS_TOKEN}`),
    );
  });

  it('is published to the widgets', async () => {
    const updatedEsim = createTestEsim({ usedMb: 500 });

    await saveEsimSnapshot(services, updatedEsim);

    expect(services.widgetPublisher.publish).toHaveBeenLastCalledWith(
      updatedEsim,
      expect.anything(),
    );
  });

  it('is not replaced by an older reply', async () => {
    await saveEsimSnapshot(services, createTestEsim({ usedMb: 500, updatedAt: TEST_NOW - 1 }));

    expect(getLinkedEsims()[0]?.snapshot?.esim.usedMb).toBe(0);
  });

  it('is not restored by a reply that arrives after unlinking', async () => {
    await unlinkEsim(services, esim.id);

    await saveEsimSnapshot(services, esim);

    expect(getLinkedEsims()).toEqual([]);
  });

  it('that is corrupt loses neither its link nor another eSIM', async () => {
    const otherEsim = createTestEsim({ id: '33333333-3333-4333-8333-333333333333' });
    await linkTestEsim(services, otherEsim);
    await AsyncStorage.setItem(`esim.${esim.id}`, '{"schemaVersion":1,"da');

    await loadAppState(services);

    expect(getLinkedEsims()).toMatchObject([
      { esimId: esim.id, snapshot: null },
      { esimId: otherEsim.id, snapshot: { esim: otherEsim } },
    ]);
  });
});
