import { DAY_MS } from '../../../core/src/units';
import { runControlAction } from '../support/fixtures';
import { tapButtons } from '../support/manageSteps';
import { findOrder } from '../support/purchaseSteps';
import { launchApp } from './previewState';
import type { Scenario } from './scenario';
import { SAMPLE_CART } from './seedDocuments';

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
  await page.getByRole('textbox', { name: /^E-mail/ }).fill('name@gmial.com');
  await visit('checkout-warnings', 'Did you mean name@gmail.com?');
  await tapButtons(page, /^This phone/);
  await visit('phone-check', 'Check your phone');
};

const payment: Scenario = async ({ page, firestore, email, visit }) => {
  // The payment browser stays open for as long as its popup does.
  await page.addInitScript('window.open = () => ({ closed: false })');
  await launchApp(page, { cart: SAMPLE_CART });
  await tapButtons(page, 'Choose data', 'Continue');
  await page.getByRole('textbox', { name: /^E-mail/ }).fill(email);
  await tapButtons(page, /^Pay €/);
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
  await setPaymentState('pending');
  await visit('payment-pending', 'Payment pending');
  await tapButtons(page, 'Close');
  await visit('shop-order-in-progress', 'Your order is in progress');
  await tapButtons(page, /^Your order is in progress/);
  await setPaymentState('paid');
  await visit('payment-preparing', 'This is taking longer than usual');
  await setPaymentState('refunded', 'fulfillmentTimeout');
  await visit('payment-refunded', 'We’ve refunded');
  await setPaymentState('declined', 'declined');
  await visit('checkout-declined', /^Pay €/);
};

export const PAYMENT_SCENARIOS = { checkoutWarnings, payment };
