import { CodedError, type Order } from '@farhop/core';
import { createTestEsim } from '@farhop/core/test/createTestEsim';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, linkTestEsim, TEST_ACCESS_TOKEN } from '../../test/fakeServices';
import { renderStack } from '../../test/renderApp';
import { actAsync } from '../../test/testEvents';
import { createTestOrder, createTestQuote, TEST_PLAN } from '../../test/testPurchases';
import { createTestTopUp, createTestTopUpQuote, TEST_TOP_UP_ID } from '../../test/testTopUps';
import { cart } from '../lib/cart';
import { readGrant, writeGrant } from '../lib/esims/esimStorage';
import { addPendingPurchase, getPendingPurchases } from '../lib/payments/pendingPurchases';

const { id: orderId, esimId } = createTestOrder();
const purchase = { kind: 'order', id: orderId, esimId } as const;
const CHECKOUT_URL = 'https://farhop.example/checkout/key';

let services: ReturnType<typeof createFakeServices>;
let voidPayment: jest.Mock;

function setPayment(payment: Partial<Order['payment']>) {
  services.backend.purchases.set(orderId, createTestOrder(payment));
}

/** Without `checkoutUrl`, this is the screen after a restart. */
function renderPayment(checkoutUrl?: string) {
  return renderStack(services, { name: 'Payment', params: { purchase, checkoutUrl } });
}

beforeEach(async () => {
  services = createFakeServices();
  voidPayment = jest.fn(() => {
    setPayment({ state: 'voided', reason: 'abandoned' });
    return { isVoided: true };
  });
  Object.assign(services.backend.functions, { voidPayment, createQuote: jest.fn(createTestQuote) });
  await writeGrant(services.secureStorage, esimId, {
    accessToken: TEST_ACCESS_TOKEN,
    orderId,
    accessLevel: 'buyer',
  });
  await Promise.all([cart.update(TEST_PLAN), addPendingPurchase(purchase)]);
  setPayment({ state: 'created' });
});

it('does not void the payment while the page is open', async () => {
  await renderPayment(CHECKOUT_URL);

  expect(await screen.findByText('Paying €12.00')).toBeOnTheScreen();
  expect(voidPayment).not.toHaveBeenCalled();
});

it('voids the payment when the page is closed before a capture', async () => {
  services.paymentBrowser.open.mockResolvedValue();

  await renderPayment(CHECKOUT_URL);

  expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
  expect(voidPayment).toHaveBeenCalledWith({ kind: 'order', id: orderId });
});

it('voids a payment that a restart interrupted before a capture', async () => {
  await renderPayment();

  expect(await screen.findByText('Payment cancelled')).toBeOnTheScreen();
});

it('keeps waiting when a capture wins the race against the void', async () => {
  voidPayment.mockImplementation(() => {
    setPayment({ state: 'capturing' });
    return { isVoided: false };
  });

  await renderPayment();

  expect(await screen.findByText('Waiting for confirmation')).toBeOnTheScreen();
  expect(screen.queryByText(/You weren’t charged/)).toBeNull();
});

it('explains a page that fails to open', async () => {
  services.paymentBrowser.open.mockRejectedValue(new Error('No browser'));

  await renderPayment(CHECKOUT_URL);

  expect(await screen.findByText('The payment page didn’t open')).toBeOnTheScreen();
});

it.each([
  ['capturing', 'Waiting for confirmation'],
  ['captured', 'Waiting for confirmation'],
  ['pending', 'Payment pending'],
  ['paid', 'Preparing your eSIM'],
  ['refunding', 'We’re refunding your €12.00'],
  ['refunded', 'We’ve refunded your €12.00'],
] as const)('resumes a %s payment at "%s"', async (state, expectedTitle) => {
  setPayment({ state });

  await renderPayment();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it.each([
  ['declined', 'declined', 'Your payment was declined'],
  ['declined', 'authenticationFailed', 'Your bank couldn’t confirm it was you'],
  ['voided', 'captureTimeout', 'The payment timed out'],
  ['voided', 'quoteExpired', 'That price is out of date'],
] as const)(
  'returns to Checkout with the cart when %s for reason %s',
  async (state, reason, expectedTitle) => {
    setPayment({ state, reason });

    await renderPayment();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Pay €12.00' })).toBeEnabled();
  },
);

it('forgets the order and its token after a decline', async () => {
  setPayment({ state: 'declined', reason: 'declined' });

  await renderPayment();

  await screen.findByRole('button', { name: 'Pay €12.00' });
  expect(getPendingPurchases()).toEqual([]);
  expect(services.secureItems.size).toBe(0);
});

it('promises the refund when delivery is slow', async () => {
  setPayment({ state: 'paid', paidAt: Date.now() - 60_000 });

  await renderPayment();

  expect(await screen.findByText(/you get your €12.00 back automatically/)).toBeOnTheScreen();
});

it('says when it cannot follow the payment', async () => {
  setPayment({ state: 'captured' });
  await renderPayment();
  await screen.findByText('Waiting for confirmation');

  act(() => services.backend.purchases.listObservers(orderId)[0]?.onDisconnect());

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

it('offers another attempt after a refund', async () => {
  setPayment({ state: 'refunded', reason: 'fulfillmentTimeout' });
  await renderPayment();

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: 'Pay €12.00' })).toBeEnabled();
});

it('leads back to an unresolved order after the screen is closed', async () => {
  setPayment({ state: 'pending' });
  await renderPayment();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(await screen.findByRole('button', { name: /Your order is in progress/ }));

  expect(await screen.findByText('Payment pending')).toBeOnTheScreen();
});

describe('when the order is fulfilled', () => {
  beforeEach(async () => {
    services.backend.esims.set(esimId, createTestEsim());
    setPayment({ state: 'fulfilled' });
    await renderPayment();
  });

  it('shows the activation code', async () => {
    expect(await screen.findByText('K2-7QX4-9MTB-41ZD')).toBeOnTheScreen();
  });

  it('empties the cart', async () => {
    await screen.findByText('Your eSIM is ready');

    expect(cart.useStore.getState().stops).toEqual([]);
  });
});

it('keeps a cart that was changed while the order was pending', async () => {
  await cart.update({ stops: [{ countryCode: 'JP', networkIds: ['jp-softbank'] }] });
  services.backend.esims.set(esimId, createTestEsim());
  setPayment({ state: 'fulfilled' });

  await renderPayment();

  await screen.findByText('Your eSIM is ready');
  expect(cart.useStore.getState().stops).toEqual([
    { countryCode: 'JP', networkIds: ['jp-softbank'] },
  ]);
});

it('forgets an order whose token is no longer stored, so that it blocks no other order', async () => {
  services.secureItems.clear();
  await renderPayment(CHECKOUT_URL);

  await actAsync(() =>
    services.backend.purchases
      .listObservers(orderId)[0]
      ?.onError(new CodedError('permissionDenied', 'denied')),
  );

  expect(getPendingPurchases()).toEqual([]);
  expect(await screen.findByRole('button', { name: /^Search/ })).toBeOnTheScreen();
});

describe('a top-up after a restart', () => {
  const topUp = { kind: 'topUp', id: TEST_TOP_UP_ID, esimId } as const;

  async function renderTopUpPayment(payment: Parameters<typeof createTestTopUp>[0]) {
    const esim = createTestEsim();
    services.backend.functions.createTopUpQuote = jest.fn((request) =>
      createTestTopUpQuote(esim, request),
    );
    services.backend.purchases.set(TEST_TOP_UP_ID, createTestTopUp(payment));
    await Promise.all([linkTestEsim(services, esim), addPendingPurchase(topUp)]);
    await renderStack(
      services,
      { name: 'MyEsim' },
      { name: 'Payment', params: { purchase: topUp } },
    );
  }

  it.each([
    ['capturing', 'Waiting for confirmation'],
    ['pending', 'Payment pending'],
    ['paid', 'Payment received'],
    ['refunded', 'We’ve refunded your €3.00'],
  ] as const)('resumes a %s payment at "%s"', async (state, expectedTitle) => {
    await renderTopUpPayment({ state });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('returns to the form and keeps the eSIM when another top-up made its quote stale', async () => {
    await renderTopUpPayment({ state: 'voided', reason: 'quoteStale' });

    expect(await screen.findByRole('button', { name: 'Pay €3.00' })).toBeEnabled();
    expect(screen.getByText('That price is out of date')).toBeOnTheScreen();
    expect(await readGrant(services.secureStorage, esimId)).not.toBeNull();
  });
});
