import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { screen } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
  linkTestEsim,
  TEST_ACCESS_TOKEN,
} from '../../test/fakeServices';
import { launchApp } from '../../test/renderApp';
import { findHeading, pressButtons } from '../../test/screenQueries';
import { actAsync } from '../../test/testEvents';
import { createTestOrder } from '../../test/testPurchases';
import { ConnectionError } from '../lib/backend/connectionError';
import { readGrant } from '../lib/esims/esimStorage';
import { preferences } from '../lib/preferences';

const NEW_TOKEN = 'N'.repeat(43);
const esim = createTestEsim({ locale: { language: 'en', countryCode: 'AU' } });
const GRANTED = { result: 'granted', esimId: esim.id, orderId: esim.orderId, accessLevel: 'buyer' };
const REFUSED = { result: 'refused' };

let services: FakeServices;
let redeemToken: jest.Mock;

const readStoredToken = async () => (await readGrant(services.secureStorage, esim.id))?.accessToken;

function launchWithToken(accessToken: string) {
  services.linkSource.getInitialUrl.mockResolvedValue(`https://farhop.example/esim#${accessToken}`);
  return launchApp(services);
}

beforeEach(() => {
  services = createFakeServices();
  redeemToken = jest.fn().mockResolvedValue(GRANTED);
  services.backend.functions.redeemToken = redeemToken;
  services.backend.esims.set(esim.id, esim);
});

it('opens My eSIM on a fresh install, stores the token and adopts the locale of the order', async () => {
  await launchWithToken(NEW_TOKEN);

  expect(await findHeading('Portugal – Italy')).toBeOnTheScreen();
  expect(await readStoredToken()).toBe(NEW_TOKEN);
  expect(preferences.useStore.getState().locale).toEqual({ language: 'en', countryCode: 'AU' });
});

it('opens a link in the running app and keeps the chosen locale', async () => {
  await preferences.update({ locale: { language: 'en', countryCode: 'CA' } });
  await launchApp(services);
  await screen.findByRole('button', { name: 'Notifications' });

  await actAsync(() => services.emitUrl(`farhop://esim#${NEW_TOKEN}`));

  expect(await findHeading('Portugal – Italy')).toBeOnTheScreen();
  expect(preferences.useStore.getState().locale).toEqual({ language: 'en', countryCode: 'CA' });
});

it('opens a known link without a request', async () => {
  await linkTestEsim(services, esim);

  await launchWithToken(TEST_ACCESS_TOKEN);

  expect(await findHeading('Portugal – Italy')).toBeOnTheScreen();
  expect(redeemToken).not.toHaveBeenCalled();
});

it('follows an order that is not delivered yet', async () => {
  services.backend.esims.values.clear();
  services.backend.purchases.set(
    esim.orderId,
    createTestOrder({ state: 'paid', paidAt: Date.now() }),
  );

  await launchWithToken(NEW_TOKEN);

  expect(await findHeading('Payment received')).toBeOnTheScreen();
});

it('offers a retry after a network failure', async () => {
  redeemToken.mockRejectedValueOnce(new ConnectionError('timeout'));
  await launchWithToken(NEW_TOKEN);
  expect(await findHeading('We couldn’t open your link')).toBeOnTheScreen();

  await pressButtons('Try again');

  expect(await findHeading('Portugal – Italy')).toBeOnTheScreen();
});

it('leads back to My eSIM when the link is redeemed after its screen was closed', async () => {
  let resolveRedemption = (_redemption: object): void => undefined;
  redeemToken.mockReturnValue(new Promise((resolve) => (resolveRedemption = resolve)));
  await launchWithToken(NEW_TOKEN);
  await pressButtons('Close');
  await actAsync(() => resolveRedemption(GRANTED));

  await pressButtons('Back');

  expect(await findHeading('Portugal – Italy')).toBeOnTheScreen();
});

it('keeps a valid buyer token when another link to the eSIM is opened', async () => {
  await linkTestEsim(services, esim);

  await launchWithToken(NEW_TOKEN);

  await findHeading('Portugal – Italy');
  expect(await readStoredToken()).toBe(TEST_ACCESS_TOKEN);
});

it('replaces a revoked buyer token', async () => {
  await linkTestEsim(services, esim);
  redeemToken.mockImplementation(({ accessToken }) =>
    accessToken === NEW_TOKEN ? GRANTED : REFUSED,
  );

  await launchWithToken(NEW_TOKEN);

  await findHeading('Portugal – Italy');
  expect(await readStoredToken()).toBe(NEW_TOKEN);
});

describe('the invalid-link screen', () => {
  beforeEach(() => redeemToken.mockResolvedValue(REFUSED));

  it.each([
    ['refused', NEW_TOKEN],
    ['truncated', 'NNN'],
  ])('appears for a %s token and leads to the Shop', async (_description, accessToken) => {
    await launchWithToken(accessToken);
    expect(await findHeading('This link is no longer valid')).toBeOnTheScreen();

    await pressButtons('Go to shop');

    expect(await screen.findByRole('button', { name: /^Search/ })).toBeOnTheScreen();
  });

  it('leads to the form for a new link', async () => {
    await launchWithToken(NEW_TOKEN);

    await pressButtons('E-mail me a new link');

    expect(await screen.findByPlaceholderText(/@/)).toBeOnTheScreen();
  });
});
