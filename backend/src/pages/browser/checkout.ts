import * as v from 'valibot';

import { type CheckoutConfig, CheckoutConfigSchema } from '../checkout/checkoutContract';
import { mountApplePay } from './checkout/applePay';
import { mountCardFields } from './checkout/cardFields';
import { mountGooglePay } from './checkout/googlePay';
import { createPaymentFlow } from './checkout/paymentFlow';
import { mountPayPalButtons } from './checkout/payPalButtons';
import { loadPayPalSdk } from './checkout/payPalSdk';
import { getElement, showPanel } from './dom';

const SDK_TIMEOUT_MS = 20_000;

async function startCheckout(config: CheckoutConfig): Promise<void> {
  const flow = createPaymentFlow(config);
  // An SDK that loads after the timeout still replaces the error panel with the form.
  const timeoutId = setTimeout(() => showPanel('unavailable'), SDK_TIMEOUT_MS);
  const sdk = await loadPayPalSdk(config).finally(() => clearTimeout(timeoutId));
  if (!sdk.eligibility.isEligible('advanced_cards') && !sdk.eligibility.isEligible('paypal')) {
    throw new Error('Neither advanced_cards nor paypal is eligible');
  }

  showPanel('payable');
  const context = { ...sdk, config, flow };
  mountPayPalButtons(context);
  // A wallet whose SDK fails to load stays hidden and leaves the other methods usable.
  mountApplePay(context).catch(reportError);
  mountGooglePay(context).catch(reportError);
  await mountCardFields(context);
}

const config = v.parse(
  v.pipe(v.string(), v.parseJson(), CheckoutConfigSchema),
  getElement('[data-config]').dataset.config,
);

if (config.status === 'payable') {
  getElement('#retry').addEventListener('click', () => location.reload());
  startCheckout(config).catch(() => showPanel('unavailable'));
} else if (config.shouldReturnToApp) {
  location.assign(config.appReturnUrl);
}
