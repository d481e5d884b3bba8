import type {
  EligiblePaymentMethodsOutput,
  PayPalV6Namespace,
  SdkInstance,
} from '@paypal/paypal-js';

import type { CheckoutConfig } from '../../checkout/checkoutContract';
import { loadScript } from './loadScript';

declare const paypal: PayPalV6Namespace;

const COMPONENTS = [
  'card-fields',
  'paypal-payments',
  'applepay-payments',
  'googlepay-payments',
] as const;

export type PayPalSdkInstance = SdkInstance<typeof COMPONENTS>;

export type PayPalSdk = { instance: PayPalSdkInstance; eligibility: EligiblePaymentMethodsOutput };

export async function loadPayPalSdk(config: CheckoutConfig): Promise<PayPalSdk> {
  await loadScript(config.payPalSdkUrl);
  const instance = await paypal.createInstance({
    clientId: config.payPalClientId,
    components: COMPONENTS,
    locale: config.localeTag,
    pageType: 'checkout',
  });
  const eligibility = await instance.findEligibleMethods({
    amount: config.amount,
    currencyCode: config.currency,
    paymentFlow: 'ONE_TIME_PAYMENT',
  });
  return { instance, eligibility };
}
