import { type AccessLevel, CodedError, DAY_MS, type Esim } from '@farhop/core';
import { createTestEsim, TEST_NOW } from '@farhop/core/test/createTestEsim';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, linkTestEsim, TEST_ACCESS_TOKEN } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';
import { pressButtons } from '../../test/screenQueries';
import { createTestOrder, TEST_PLAN } from '../../test/testPurchases';
import { createTestTopUp } from '../../test/testTopUps';
import { ConnectionError } from '../lib/backend/connectionError';
import { cart } from '../lib/cart';
import { saveEsimSnapshot } from '../lib/esims/linkedEsims';
import { preferences } from '../lib/preferences';

const PAID = { state: 'fulfilled', paidAt: TEST_NOW } as const;
const NEW_PROFILE = { profileReplacementCount: 1, activationCode: 'NEW-CODE' };

async function renderManage(overrides: Partial<Esim> = {}, accessLevel: AccessLevel = 'buyer') {
  const services = createFakeServices();
  const { backend } = services;
  const esim = createTestEsim({ cancellationDeadlineAt: Date.now() + DAY_MS, ...overrides });
  const functions = {
    createCompanionLink: jest.fn().mockResolvedValue({ url: 'https://farhop.example/esim#shared' }),
    signOutOtherPhones: jest.fn().mockResolvedValue({}),
    replaceProfile: jest.fn(() =>
      Promise.resolve(backend.esims.set(esim.id, { ...esim, ...NEW_PROFILE })),
    ),
    cancelOrder: jest.fn(() =>
      Promise.resolve(backend.esims.set(esim.id, { ...esim, cancelledAt: TEST_NOW })),
    ),
  };
  Object.assign(backend.functions, functions);
  const purchases = [
    createTestOrder(PAID),
    createTestTopUp(PAID),
    createTestTopUp({ state: 'declined' }, 'declined-id'),
  ];
  for (const purchase of purchases) backend.purchases.set(purchase.id, purchase);
  await linkTestEsim(services, esim, accessLevel);
  await renderStack(services, { name: 'ManageEsim', params: { esimId: esim.id } });
  return { services, esim, ...functions };
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

afterEach(() => jest.useRealTimers());

describe('order details', () => {
  it('shows the order number and the ICCID offline', async () => {
    onlineManager.setOnline(false);

    await renderManage();

    await expectText('FH-7QX4-9MTB');
    await expectText('8944000000000000001');
  });

  it('lists the paid order and top-up with the seller, and no declined attempt', async () => {
    await renderManage();

    await pressButtons(/^Receipts,/);

    expect(await screen.findAllByText('Paid on 5 Jan 2027')).toHaveLength(2);
    await expectText('+3 GB');
    await expectText(/^Sold by Farhop Ltd/);
  });

  it('shows a refund that completes while the receipts are open', async () => {
    jest.useFakeTimers();
    const { services } = await renderManage();
    const { orderId } = createTestEsim();
    services.backend.purchases.set(orderId, createTestOrder({ ...PAID, state: 'refunding' }));
    await pressButtons(/^Receipts,/);
    await expectText('Refund on its way');

    services.backend.purchases.set(orderId, createTestOrder({ ...PAID, state: 'refunded' }));
    await act(() => jest.advanceTimersByTimeAsync(3000));

    await expectText('Refunded');
  });

  it('loads the receipts again after a failure', async () => {
    const { services } = await renderManage();
    services.backend.fetchTopUps.mockRejectedValueOnce(new Error('Invalid document'));

    await pressButtons(/^Receipts,/, 'Try again');

    await expectText('+3 GB');
  });

  it.each([
    [' Sam’s phone ', 'Sam’s phone'],
    [' ', 'Portugal – Italy'],
  ])('titles the eSIM with the nickname "%s" as "%s"', async (nickname, name) => {
    await preferences.update({ nicknames: { [createTestEsim().id]: 'Old name' } });
    await renderManage();
    await pressButtons(/^Nickname,/);

    fireEvent.changeText(screen.getByDisplayValue('Old name'), nickname);
    await pressButtons('Save');

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('keeps a typed nickname when its sheet is closed', async () => {
    await renderManage();
    await pressButtons(/^Nickname,/);

    fireEvent.changeText(screen.getByPlaceholderText('Portugal – Italy'), 'Summer');
    await pressButtons('Close');

    expect(await screen.findByRole('heading', { name: 'Summer' })).toBeOnTheScreen();
  });

  it('removes the eSIM and its secrets from this phone while offline', async () => {
    onlineManager.setOnline(false);
    const { services } = await renderManage();

    await pressButtons(/^Remove from this phone,/, 'Remove');

    await expectText('One eSIM for your whole trip');
    expect(services.secureItems.size).toBe(0);
  });

  it('removes this phone’s grant on the server too', async () => {
    const { services } = await renderManage();
    const removeGrant = jest.fn(() => ({}));
    services.backend.functions.removeGrant = removeGrant;

    await pressButtons(/^Remove from this phone,/, 'Remove');

    await expectText('One eSIM for your whole trip');
    expect(removeGrant).toHaveBeenCalledTimes(1);
  });

  it('hides the buyer’s actions from a companion', async () => {
    await renderManage({}, 'companion');

    await expectText('Shared with you');
    expect(screen.queryByRole('button', { name: /^(Share|Move|Sign out|Cancel)/ })).toBeNull();
  });
});

describe('sharing', () => {
  it('passes a companion link to the share sheet', async () => {
    const { services } = await renderManage();

    await pressButtons(/^Share,/, 'Share a link');

    await waitFor(() =>
      expect(services.shareSheet.share).toHaveBeenCalledWith(
        'See my Farhop eSIM (Portugal – Italy): https://farhop.example/esim#shared',
      ),
    );
  });

  it('prefills an empty cart with the same plan', async () => {
    await renderManage();

    await pressButtons(/^Buy another/);

    await expectText('Your route');
    expect(cart.useStore.getState()).toEqual(TEST_PLAN);
  });

  it.each([
    ['Keep it', ['JP']],
    ['Replace it', ['PT', 'IT']],
  ])('asks before it replaces another cart, and "%s" leaves %j', async (answer, expectedCodes) => {
    await cart.update({ stops: [{ countryCode: 'JP', networkIds: ['jp-softbank'] }] });
    await renderManage();

    await pressButtons(/^Buy another/, answer);

    await waitFor(() => expect(screen.queryByRole('button', { name: answer })).toBeNull());
    expect(cart.useStore.getState().stops.map((stop) => stop.countryCode)).toEqual(expectedCodes);
  });
});

describe('signing out other phones', () => {
  it('keeps the token of this phone', async () => {
    const { signOutOtherPhones, esim } = await renderManage();

    await pressButtons(/^Sign out other phones,/, 'Sign them out');

    await expectText('They’re signed out');
    expect(signOutOtherPhones.mock.calls).toEqual([
      [{ esimId: esim.id, accessToken: TEST_ACCESS_TOKEN }],
    ]);
  });

  it('shows a failure and offers a retry', async () => {
    const { signOutOtherPhones } = await renderManage();
    signOutOtherPhones.mockRejectedValueOnce(new ConnectionError('No response'));

    await pressButtons(/^Sign out other phones,/, 'Sign them out');

    await expectText(/Check your connection/);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('cannot be confirmed offline', async () => {
    onlineManager.setOnline(false);
    await renderManage();

    await pressButtons(/^Sign out other phones,/);

    await expectText('Connect to the internet to continue');
    expect(screen.getByRole('button', { name: 'Sign them out' })).toBeDisabled();
  });
});

describe('moving', () => {
  it('leads to the new QR code', async () => {
    await renderManage();

    await pressButtons(/^Move to a new phone,/, 'Get a new QR code', 'Show QR code');

    await expectText('NEW-CODE');
  });

  it('reports a move that the server completes after a carrier timeout', async () => {
    const { replaceProfile, services, esim } = await renderManage();
    replaceProfile.mockRejectedValueOnce(new CodedError('carrierUnavailable', 'Timeout'));
    await pressButtons(/^Move to a new phone,/, 'Get a new QR code');
    await expectText(/We keep trying/);

    await act(() => saveEsimSnapshot(services, { ...esim, ...NEW_PROFILE }));

    await expectText('Your new QR code is ready');
  });

  it('says that the eSIM is unchanged and offers support when the carrier refuses', async () => {
    const { replaceProfile } = await renderManage();
    replaceProfile.mockRejectedValueOnce(new CodedError('conflict', 'Refused'));

    await pressButtons(/^Move to a new phone,/, 'Get a new QR code');

    await expectText(/^Your current eSIM is unchanged/);
    await expectText('E-mail support');
  });

  it('offers support instead of a fourth move', async () => {
    await renderManage({ profileReplacementCount: 3 });

    await pressButtons(/^Move to a new phone,/);

    await expectText('E-mail support');
    expect(screen.queryByRole('button', { name: 'Get a new QR code' })).toBeNull();
  });
});

describe('cancelling', () => {
  it('states the refund of the order and its top-ups, then confirms it', async () => {
    await renderManage();
    await pressButtons(/^Cancel for a refund,/);
    await expectText('You get €15.00 back');

    await pressButtons('Cancel and refund');

    await expectText('Your eSIM is cancelled');
  });

  it.each([
    [{ installedAt: TEST_NOW }, /has been installed/],
    [{ cancellationDeadlineAt: 1 }, /time to cancel this eSIM has passed/],
  ])('explains why %o rules it out', async (overrides, expectedReason) => {
    await renderManage(overrides);

    await pressButtons('Cancel for a refund, Not available');

    await expectText(expectedReason);
  });

  it.each([
    ['alreadyInstalled', /has been installed/],
    ['carrierUnavailable', /We keep trying/],
  ] as const)('explains the server’s answer %s', async (code, expectedMessage) => {
    const { cancelOrder } = await renderManage();
    cancelOrder.mockRejectedValueOnce(new CodedError(code, 'Refused'));

    await pressButtons(/^Cancel for a refund,/, 'Cancel and refund');

    await expectText(expectedMessage);
  });
});
