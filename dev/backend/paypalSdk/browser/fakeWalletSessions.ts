import type {
  ApplePayOneTimePaymentSession,
  GooglePayOneTimePaymentSession,
} from '@paypal/paypal-js';

import { approveOrder } from './fakePayPalApi';

export function createFakeApplePaySession(): ApplePayOneTimePaymentSession {
  return {
    formatConfigForPaymentRequest: (config) => config,
    validateMerchant: ({ displayName = '' }) =>
      Promise.resolve({
        merchantSession: {
          epochTimestamp: Date.now(),
          expiresAt: Date.now(),
          merchantSessionIdentifier: 'fake-session',
          nonce: 'fake-nonce',
          merchantIdentifier: 'fake-merchant',
          domainName: location.host,
          displayName,
          signature: 'fake-signature',
          operationalAnalyticsIdentifier: '',
          retries: 0,
          pspId: '',
        },
      }),
    confirmOrder: async ({ orderId }) => {
      await approveOrder(orderId, { wallet: 'applePay' });
      const payment_source = { apple_pay: { name: 'Test Payer', card: {} } };
      return { approveApplePayPayment: { id: orderId, status: 'APPROVED', payment_source } };
    },
  };
}

export function createFakeGooglePaySession(): GooglePayOneTimePaymentSession {
  return {
    formatConfigForPaymentRequest: (config) => ({
      ...config,
      countryCode: config.merchantCountry,
      allowedPaymentMethods: [],
    }),
    confirmOrder: async ({ orderId }) => {
      await approveOrder(orderId, { wallet: 'googlePay' });
      const card = { last_digits: '1111', type: 'CREDIT', brand: 'VISA' };
      return {
        id: orderId,
        status: 'APPROVED',
        payment_source: { google_pay: { name: 'Test Payer', card } },
        links: [],
      };
    },
    initiatePayerAction: () => Promise.resolve({ liabilityShift: 'POSSIBLE' }),
    getGooglePayConfig: () => Promise.reject(new Error('The stand-in has no getGooglePayConfig')),
  };
}
