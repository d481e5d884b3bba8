import type { PayPalSdkInstance } from '@farhop/backend/src/pages/browser/checkout/payPalSdk';
import type { OneTimePaymentSession } from '@paypal/paypal-js';

import { createFakeCardFieldsSession } from './fakeCardFields';
import { createButton, defineButtonElement } from './fakeControls';
import { fakeEligibility } from './fakeEligibility';
import { SDK_ORIGIN } from './fakePayPalApi';
import { createFakeApplePaySession, createFakeGooglePaySession } from './fakeWalletSessions';

function createFakeRedirectSession(): OneTimePaymentSession {
  return {
    start: async (options?: { presentationMode: string }, order?: Promise<{ orderId: string }>) => {
      if (options?.presentationMode !== 'redirect' || !order) {
        throw new Error('start needs presentationMode "redirect" and an order');
      }
      location.assign(`${SDK_ORIGIN}/approve?token=${(await order).orderId}`);
    },
    destroy: () => undefined,
    cancel: () => undefined,
  };
}

/** The methods that the checkout page calls. */
const fakeInstance = {
  findEligibleMethods: () => Promise.resolve(fakeEligibility),
  createCardFieldsOneTimePaymentSession: createFakeCardFieldsSession,
  createPayPalOneTimePaymentSession: createFakeRedirectSession,
  createPayLaterOneTimePaymentSession: createFakeRedirectSession,
  createApplePayOneTimePaymentSession: createFakeApplePaySession,
  createGooglePayOneTimePaymentSession: createFakeGooglePaySession,
} satisfies Partial<PayPalSdkInstance>;

defineButtonElement('paypal-button', () => createButton('PayPal', '#ffc439', '#003087'));
defineButtonElement('paypal-pay-later-button', () =>
  createButton('Pay Later', '#ffc439', '#003087'),
);
Object.assign(window, {
  paypal: { version: '6.0.0', createInstance: () => Promise.resolve(fakeInstance) },
});
