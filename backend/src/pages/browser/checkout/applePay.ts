/// <reference types="applepayjs" />
import { getElement } from '../dom';
import { loadScript } from './loadScript';
import type { PaymentMethodContext } from './paymentMethodContext';

const APPLE_PAY_API_VERSION = 4;

function startApplePay({ instance, eligibility, config, flow }: PaymentMethodContext): void {
  const session = instance.createApplePayOneTimePaymentSession();
  const { merchantCountry, merchantCapabilities, supportedNetworks } =
    session.formatConfigForPaymentRequest(eligibility.getDetails('applepay').config);
  const sheet = new ApplePaySession(APPLE_PAY_API_VERSION, {
    countryCode: merchantCountry ?? '',
    currencyCode: config.currency,
    merchantCapabilities,
    supportedNetworks,
    requiredBillingContactFields: ['postalAddress'],
    total: { label: config.sellerName, amount: config.amount, type: 'final' },
  });

  sheet.onvalidatemerchant = ({ validationURL }) => {
    session.validateMerchant({ validationUrl: validationURL, displayName: config.sellerName }).then(
      ({ merchantSession }) => sheet.completeMerchantValidation(merchantSession),
      () => {
        sheet.abort();
        flow.showFailure();
      },
    );
  };

  sheet.onpaymentauthorized = ({ payment: { token, billingContact = {} } }) => {
    void flow
      .pay('applePay', async (orderId) => {
        await session.confirmOrder({ orderId, token, billingContact });
        return true;
      })
      .then((status) => {
        const isAccepted = status === 'paid' || status === 'confirming';
        sheet.completePayment({
          status: isAccepted ? ApplePaySession.STATUS_SUCCESS : ApplePaySession.STATUS_FAILURE,
        });
      });
  };

  sheet.begin();
}

export async function mountApplePay(context: PaymentMethodContext): Promise<void> {
  const { eligibility, config } = context;
  if (!eligibility.isEligible('applepay')) return;
  // Apple's payment request requires the merchant's country.
  if (!eligibility.getDetails('applepay').config.merchantCountry) return;

  await loadScript(config.applePaySdkUrl);
  if (!('ApplePaySession' in window) || !ApplePaySession.canMakePayments()) return;

  const button = document.createElement('apple-pay-button');
  const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
  button.setAttribute('buttonstyle', isDark ? 'white' : 'black');
  button.setAttribute('type', 'plain');
  button.setAttribute('locale', config.localeTag);
  button.addEventListener('click', () => startApplePay(context));
  getElement('#wallet-buttons').prepend(button);
}
