import { CodedError } from '@farhop/core';
import { createTestEsim, createTestStop } from '@farhop/core/test/createTestEsim';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
  linkTestEsim,
  TEST_ACCESS_TOKEN,
} from '../test/fakeServices';
import { launchApp } from '../test/renderApp';
import { findHeading } from '../test/screenQueries';
import { actAsync } from '../test/testEvents';
import { createTestOrder } from '../test/testPurchases';
import { writeGrant } from './lib/esims/esimStorage';
import { useLocalizerStore } from './lib/localization';
import { addPendingPurchase } from './lib/payments/pendingPurchases';

const esim = createTestEsim();
const japanEsim = createTestEsim({
  id: '33333333-3333-4333-8333-333333333333',
  stops: [createTestStop('JP')],
  createdAt: 0,
});
const denial = new CodedError('permissionDenied', 'denied');

let services: FakeServices;

const findShop = () => screen.findByRole('button', { name: /^Search/ });

beforeEach(() => {
  services = createFakeServices();
});

describe('the first screen', () => {
  it('is the Shop without an eSIM, and asks for no permission', async () => {
    services.pushGateway.getPermission.mockResolvedValue('undetermined');

    await launchApp(services);

    expect(await findShop()).toBeOnTheScreen();
    expect(services.pushGateway.requestPermission).not.toHaveBeenCalled();
  });

  it('is My eSIM with a backend that never answers', async () => {
    await linkTestEsim(services, esim);

    await launchApp({ ...services, loadBackend: () => new Promise(() => undefined) });

    expect(await findHeading('Portugal – Italy')).toBeOnTheScreen();
  });

  it('is the eSIM of the widget that launched the app', async () => {
    await linkTestEsim(services, esim);
    await linkTestEsim(services, japanEsim);
    services.linkSource.getInitialUrl.mockResolvedValue(`farhop://my-esim/${japanEsim.id}`);

    await launchApp(services);

    expect(await findHeading('Japan')).toBeOnTheScreen();
  });

  it('is the eSIM of the alert that launched the app', async () => {
    await linkTestEsim(services, esim);
    await linkTestEsim(services, japanEsim);
    services.pushGateway.onOpen.mockImplementation((listener) => {
      listener({ eventId: `${japanEsim.id}_live_0`, esimId: japanEsim.id });
      return jest.fn();
    });

    await launchApp(services);

    expect(await findHeading('Japan')).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  beforeEach(async () => {
    await writeGrant(services.secureStorage, esim.id, {
      accessToken: TEST_ACCESS_TOKEN,
      orderId: esim.orderId,
      accessLevel: 'buyer',
    });
    await addPendingPurchase({ kind: 'order', id: esim.orderId, esimId: esim.id });
  });

  it('is resumed', async () => {
    services.backend.purchases.set(
      esim.orderId,
      createTestOrder({ state: 'paid', paidAt: Date.now() }),
    );

    await launchApp(services);

    expect(await findHeading('Payment received')).toBeOnTheScreen();
  });

  it('that the server has deleted leads to the Shop, not to the invalid-link screen', async () => {
    services.backend.functions.redeemToken = jest.fn(() => ({ result: 'refused' }));
    await launchApp(services);
    await findHeading('Payment');

    await actAsync(() =>
      services.backend.purchases.listObservers(esim.orderId)[0]?.onError(denial),
    );

    expect(await findShop()).toBeOnTheScreen();
  });
});

describe('corrupt storage', () => {
  beforeEach(async () => {
    await linkTestEsim(services, esim);
    const keys = [
      `esim.${esim.id}`,
      'preferences',
      'cart',
      'pendingPurchases',
      'eventLog',
      'deviceSettings',
    ];
    await AsyncStorage.multiSet(keys.map((key) => [key, '{"schemaVersion":1,"da']));
    services.backend.esims.values.clear();
  });

  it('does not hide the other eSIM', async () => {
    await linkTestEsim(services, japanEsim);

    await launchApp(services);

    expect(await findHeading('Japan')).toBeOnTheScreen();
  });

  it('explains a missing snapshot offline, and restores it on reconnection', async () => {
    await launchApp(services);
    await screen.findByLabelText('Loading');
    await actAsync(() => services.backend.esims.listObservers(esim.id)[0]?.onDisconnect());
    expect(screen.getByText('This eSIM needs a connection')).toBeOnTheScreen();

    await actAsync(() => services.backend.esims.set(esim.id, esim));

    expect(await findHeading('Portugal – Italy')).toBeOnTheScreen();
  });
});

it('subscribes to 19 of 21 eSIMs, and to the oldest once it is selected', async () => {
  const esimIds = Array.from(
    { length: 21 },
    (_item, index) => `${10_000_000 + index}-1111-4111-8111-111111111111`,
  );
  for (const [createdAt, id] of esimIds.entries())
    await linkTestEsim(services, createTestEsim({ id, createdAt }));
  const listWatchedIds = () =>
    esimIds.filter((id) => services.backend.esims.listObservers(id).length > 0);
  await launchApp(services);
  expect(await screen.findAllByRole('tab')).toHaveLength(21);
  expect(listWatchedIds()).toEqual(esimIds.slice(2));

  await actAsync(() => services.emitUrl(`farhop://my-esim/${esimIds[0]}`));

  expect(listWatchedIds()).toEqual([esimIds[0], ...esimIds.slice(3)]);
});

it('shows the invalid-link screen over any screen when access is revoked', async () => {
  services.backend.functions.redeemToken = jest.fn(() => ({ result: 'refused' }));
  await linkTestEsim(services, esim);
  await launchApp(services);
  await fireEventAsync.press(await screen.findByRole('button', { name: /^eSIM QR code/ }));

  await actAsync(() => {
    services.backend.esims.listObservers(esim.id)[0]?.onError(denial);
    services.backend.events.listObservers(esim.id)[0]?.onError(denial);
  });

  expect(await findHeading('This link is no longer valid')).toBeOnTheScreen();
  expect(services.backend.functions.redeemToken).toHaveBeenCalledTimes(1);
  expect(services.widgetPublisher.publish).toHaveBeenLastCalledWith(null, expect.anything());
});

it('reports a startup that fails before the language has loaded, and recovers on retry', async () => {
  const error = new Error('configure failed');
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();
  useLocalizerStore.setState({ localizer: null });
  jest.mocked(NetInfo.configure).mockImplementationOnce(() => {
    throw error;
  });
  await launchApp(services);
  expect(await findHeading('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await findShop()).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
