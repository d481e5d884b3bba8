import type { Page } from '@playwright/test';

import { DAY_MS } from '../../../core/src/units';
import { runControlAction } from '../support/fixtures';
import { holdRequest } from '../support/holdRequest';
import { tapButtons } from '../support/manageSteps';
import { findOrder } from '../support/purchaseSteps';
import { launchApp, setOnline } from './previewState';
import type { Scenario } from './scenario';
import { SAMPLE_CART } from './seedDocuments';

const UNCHARGED_PAYMENTS = [
  { state: 'declined', reason: 'declined', title: 'Your payment was declined' },
  { state: 'declined', reason: 'authenticationFailed', title: 'Your bank couldn’t confirm' },
  { state: 'voided', reason: 'abandoned', title: 'Payment cancelled' },
  { state: 'voided', reason: 'captureTimeout', title: 'The payment timed out' },
  { state: 'voided', reason: 'quoteExpired', title: 'That price is out of date' },
];

const CATALOG_REFUSAL = {
  status: 400,
  json: { error: { status: 'FAILED_PRECONDITION', details: { code: 'catalogUnavailable' } } },
};

async function launchCheckout(page: Page) {
  // The payment browser stays open for as long as its popup does.
  await page.addInitScript('window.open = () => ({ closed: false })');
  await launchApp(page, { cart: SAMPLE_CART });
  await tapButtons(page, 'Choose data', 'Continue');
}

async function submitOrder(page: Page, email: string) {
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
  await tapButtons(page, /^Pay €/);
}

const checkoutWarnings: Scenario = async ({ page, visit }) => {
  const preferences = {
    locale: { language: 'en', countryCode: 'FR' },
    emailDraft: '',
    nicknames: {},
    hasUnseenRevocation: false,
  };
  await launchApp(page, { cart: SAMPLE_CART, preferences }, '/?esimSupport=unsupported');
  await tapButtons(page, 'Choose data', 'Continue', /^Pay /);
  await visit('checkout-email-missing', 'Enter your e-mail address');
  await page.getByRole('textbox', { name: /^E-mail/ }).fill('name@gmail');
  await visit('checkout-email-invalid', 'Check this address');
  await page.getByRole('textbox', { name: /^E-mail/ }).fill('name@gmial.com');
  await visit('checkout-warnings', 'Did you mean name@gmail.com?');
  await tapButtons(page, /^This phone/);
  await visit('phone-check', 'Check your phone');
};

const payment: Scenario = async ({ page, firestore, email, visit }) => {
  await launchCheckout(page);
  await submitOrder(page, email);
  await visit('payment-browser-open', /^Paying €/);

  const { orderId, esimId } = await findOrder(firestore, email);
  await runControlAction('addCarrierFault', { esimId, method: 'create', mode: 'unavailable' });
  const setPaymentState = (state: string, reason: string | null = null) =>
    firestore.doc(`orders/${orderId}`).update({
      'payment.state': state,
      'payment.reason': reason,
      'payment.paidAt': Date.now() - 60_000,
      'payment.nextAttemptAt': Date.now() + DAY_MS,
    });

  await setPaymentState('captured');
  await visit('payment-confirming', 'Waiting for confirmation');
  await setOnline(page, false);
  await visit('payment-offline', 'You’re offline');
  await setOnline(page, true);
  await setPaymentState('pending');
  await visit('payment-pending', 'Payment pending');
  await tapButtons(page, 'Close');
  await visit('shop-order-in-progress', 'Your order is in progress');
  await tapButtons(page, /^Your order is in progress/);
  await setPaymentState('paid');
  await visit('payment-preparing', 'This is taking longer than usual');
  await setPaymentState('refunding', 'fulfillmentTimeout');
  await visit('payment-refunding', 'We’re refunding');
  await setPaymentState('refunded', 'fulfillmentTimeout');
  await visit('payment-refunded', 'We’ve refunded');
};

const paymentFailures: Scenario = async ({ page, firestore, email, visit }) => {
  await launchCheckout(page);
  for (const [attemptIndex, { state, reason, title }] of UNCHARGED_PAYMENTS.entries()) {
    // `findOrder` needs one address for each order.
    const orderEmail = `${attemptIndex}.${email}`;
    await submitOrder(page, orderEmail);
    await page.getByText(/^Paying €/).waitFor();
    const { orderId } = await findOrder(firestore, orderEmail);
    await firestore
      .doc(`orders/${orderId}`)
      .update({ 'payment.state': state, 'payment.reason': reason });
    await visit(`checkout-${reason}`, title);
  }

  await page.evaluate('window.open = () => null');
  const waitForVoidRoute = await holdRequest(page, '**/voidPayment');
  await submitOrder(page, email);
  await visit('payment-checking', 'Checking your payment');
  await (await waitForVoidRoute()).continue();
  await visit('checkout-browserFailed', 'The payment page didn’t open');

  await page.route('**/createOrder', (route) => route.abort());
  await submitOrder(page, email);
  await visit('checkout-notStarted', 'The payment didn’t start');

  await page.route('**/createQuote', async (route) => {
    const { result } = await (await route.fetch()).json();
    result.price.daysCents += 100;
    result.price.totalCents += 100;
    await route.fulfill({ json: { result } });
  });
  await submitOrder(page, email);
  await visit('checkout-priceChanged', 'The price has changed');
};

const quoteFailures: Scenario = async ({ page, visit }) => {
  await page.route('**/createQuote', (route) => route.fulfill(CATALOG_REFUSAL));
  const waitForQuoteRoute = await holdRequest(page, '**/createQuote');
  await launchCheckout(page);
  await visit('checkout-loading', 'E-mail for your eSIM link');
  await (await waitForQuoteRoute()).fallback();
  await visit('checkout-quote-failed', 'We couldn’t get your price');
  await tapButtons(page, 'Back');
  await visit('plan-quote-failed', 'Prices aren’t available');
};

export const PAYMENT_SCENARIOS = { checkoutWarnings, payment, paymentFailures, quoteFailures };
