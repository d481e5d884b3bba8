import { CodedError } from '@farhop/core';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFakeServices, TEST_ACCESS_TOKEN } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';
import { actAsync } from '../../test/testEvents';
import { createTestOrder, createTestQuote, TEST_PLAN } from '../../test/testPurchases';
import { ConnectionError } from '../lib/backend/connectionError';
import { cart } from '../lib/cart';
import { addPendingPurchase, getPendingPurchases } from '../lib/payments/pendingPurchases';
import { preferences } from '../lib/preferences';

const { id: orderId, esimId } = createTestOrder();
const CHECKOUT_URL = 'https://farhop.example/checkout/key';

function createCheckoutServices() {
  const services = createFakeServices();
  const createQuote = jest.fn(createTestQuote);
  const createOrder = jest.fn().mockResolvedValue({
    orderId,
    esimId,
    accessToken: TEST_ACCESS_TOKEN,
    checkoutUrl: CHECKOUT_URL,
  });
  Object.assign(services.backend.functions, { createQuote, createOrder });
  return { services, createQuote, createOrder };
}

async function renderCheckout(services = createCheckoutServices().services) {
  await renderStack(services, { name: 'Checkout' });
}

function typeEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('E-mail for your eSIM link'), email);
}

async function pressPay(email = 'name@example.com') {
  const button = await screen.findByRole('button', { name: 'Pay €12.00' });
  typeEmail(email);
  fireEvent.press(button);
  return button;
}

beforeEach(() => cart.update(TEST_PLAN));

it('shows the rows that add up to the quoted total', async () => {
  await renderCheckout();

  expect(await screen.findByText('10 GB × €1.00')).toBeOnTheScreen();
  expect(screen.getByText('10 days × €0.20')).toBeOnTheScreen();
  expect(screen.getByText('€12.00')).toBeOnTheScreen();
});

it('names the seller', async () => {
  await renderCheckout();

  expect(screen.getByText('Sold by Farhop Ltd, 1 Example Street, Dublin')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter your e-mail address'],
  ['name@example', 'Check this address. It should look like name@example.com'],
  ['name example.com', 'Check this address. It should look like name@example.com'],
])('refuses the e-mail address "%s"', async (email, expectedMessage) => {
  const { services, createOrder } = createCheckoutServices();
  await renderCheckout(services);

  await pressPay(email);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(createOrder).not.toHaveBeenCalled();
});

it('orders with the trimmed address and the shop locale', async () => {
  const { services, createOrder } = createCheckoutServices();
  await renderCheckout(services);

  await pressPay('  name@example.com ');

  await screen.findByText('Finish paying');
  expect(createOrder).toHaveBeenCalledWith({
    quoteId: orderId,
    email: 'name@example.com',
    locale: { language: 'en', countryCode: 'IE' },
  });
});

it('stores the pending order before it opens the checkout page', async () => {
  const { services } = createCheckoutServices();
  let purchasesAtOpening: unknown;
  services.paymentBrowser.open.mockImplementation(() => {
    purchasesAtOpening = getPendingPurchases();
    return new Promise(() => undefined);
  });
  await renderCheckout(services);

  await pressPay();

  await waitFor(() => expect(purchasesAtOpening).toEqual([{ kind: 'order', id: orderId, esimId }]));
});

it('creates one order for a double tap on Pay', async () => {
  const { services, createOrder } = createCheckoutServices();
  await renderCheckout(services);

  fireEvent.press(await pressPay());

  await screen.findByText('Finish paying');
  expect(createOrder).toHaveBeenCalledTimes(1);
});

it('renews an expired quote silently when the total is the same', async () => {
  const { services, createQuote, createOrder } = createCheckoutServices();
  createOrder.mockRejectedValueOnce(new CodedError('quoteExpired', 'expired'));
  await renderCheckout(services);

  await pressPay();

  await screen.findByText('Finish paying');
  expect(createQuote).toHaveBeenCalledTimes(2);
});

it('shows the new total when the renewed quote differs', async () => {
  const { services, createQuote, createOrder } = createCheckoutServices();
  createOrder.mockRejectedValueOnce(new CodedError('quoteExpired', 'expired'));
  createQuote
    .mockImplementationOnce(createTestQuote)
    .mockReturnValue(createTestQuote({ ...TEST_PLAN, dataGb: 12 }));
  await renderCheckout(services);

  await pressPay();

  expect(await screen.findByText('The price has changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €14.00' })).toBeEnabled();
  expect(services.paymentBrowser.open).not.toHaveBeenCalled();
});

it('keeps the cart when the order cannot be created', async () => {
  const { services, createOrder } = createCheckoutServices();
  createOrder.mockRejectedValue(new ConnectionError('timeout'));
  await renderCheckout(services);

  await pressPay();

  expect(await screen.findByText('The payment didn’t start')).toBeOnTheScreen();
  expect(cart.useStore.getState()).toMatchObject(TEST_PLAN);
});

it('shows an unresolved order instead of starting another', async () => {
  const { services, createOrder } = createCheckoutServices();
  await addPendingPurchase({ kind: 'order', id: orderId, esimId });
  services.backend.purchases.set(orderId, createTestOrder({ state: 'pending' }));
  await renderCheckout(services);

  await pressPay();

  expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
  expect(createOrder).not.toHaveBeenCalled();
});

describe('after the back button leaves a paid order that followed a decline', () => {
  beforeEach(async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { services } = createCheckoutServices();
    services.backend.purchases.set(orderId, createTestOrder({ state: 'paid' }));
    await renderStack(services, { name: 'Checkout', params: { paymentNotice: 'declined' } });
    await pressPay();
    await screen.findByText('Preparing your eSIM');

    await actAsync(() => addBackListener.mock.lastCall?.[1]());
    addBackListener.mockRestore();
    await screen.findByRole('heading', { name: 'Checkout' });
  });

  it('no longer says that the traveller was not charged', () => {
    expect(screen.queryByText(/You weren’t charged/)).toBeNull();
  });

  it('leads back to the order', async () => {
    fireEvent.press(screen.getByRole('button', { name: /Your order is in progress/ }));

    expect(await screen.findByText('Preparing your eSIM')).toBeOnTheScreen();
  });
});

it('disables paying while offline', async () => {
  onlineManager.setOnline(false);

  await renderCheckout();

  expect(screen.getByRole('button', { name: 'Connect to get a price' })).toBeDisabled();
});

it('restores the typed address after a restart', async () => {
  await preferences.update({ emailDraft: 'name@exam' });

  await renderCheckout();

  expect(screen.getByDisplayValue('name@exam')).toBeOnTheScreen();
});

it('corrects a mistyped domain with one tap', async () => {
  await renderCheckout();
  typeEmail('name@gmial.com');

  fireEvent.press(await screen.findByRole('button', { name: 'Did you mean name@gmail.com?' }));

  expect(await screen.findByDisplayValue('name@gmail.com')).toBeOnTheScreen();
});

it('warns when the shop country is on the route', async () => {
  await preferences.update({ locale: { language: 'en', countryCode: 'PT' } });

  await renderCheckout();

  expect(screen.getByText('Your route includes Portugal')).toBeOnTheScreen();
});

it('says when the phone has no eSIM support', async () => {
  const { services } = createCheckoutServices();
  services.esimInstaller.getSupport.mockResolvedValue('unsupported');

  await renderCheckout(services);

  expect(await screen.findByText('This phone doesn’t support eSIM')).toBeOnTheScreen();
});

it('explains the unlock check of this platform', async () => {
  await renderCheckout();

  fireEvent.press(await screen.findByRole('button', { name: /This phone supports eSIM/ }));

  expect(
    screen.getByText(Platform.OS === 'ios' ? /Carrier Lock/ : /another provider’s SIM/),
  ).toBeOnTheScreen();
});

describe('language and country picker', () => {
  async function searchCountry(query: string) {
    await renderCheckout();
    fireEvent.press(screen.getByRole('button', { name: /Language and country/ }));
    fireEvent.changeText(await screen.findByLabelText('Search countries'), query);
  }

  it('changes the shop country', async () => {
    await searchCountry('germ');

    fireEvent.press(await screen.findByRole('radio', { name: 'Germany' }));

    expect(await screen.findByText('English · Germany')).toBeOnTheScreen();
  });

  it('says when no country matches', async () => {
    await searchCountry('qqqq');

    expect(await screen.findByText('No country matches your search.')).toBeOnTheScreen();
  });
});
