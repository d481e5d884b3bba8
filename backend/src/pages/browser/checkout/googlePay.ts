import * as v from 'valibot';

import { getElement } from '../dom';
import type { GoogleNamespace } from './googlePayTypes';
import { loadScript } from './loadScript';
import type { PaymentMethodContext } from './paymentMethodContext';

declare const google: GoogleNamespace;

const CancellationSchema = v.object({ statusCode: v.literal('CANCELED') });

export async function mountGooglePay({
  instance,
  eligibility,
  config,
  flow,
}: PaymentMethodContext): Promise<void> {
  if (!eligibility.isEligible('googlepay')) return;
  await loadScript(config.googlePaySdkUrl);

  const session = instance.createGooglePayOneTimePaymentSession();
  const { allowedPaymentMethods, apiVersion, apiVersionMinor, countryCode, merchantInfo } =
    session.formatConfigForPaymentRequest(eligibility.getDetails('googlepay').config);
  const baseRequest = { allowedPaymentMethods, apiVersion, apiVersionMinor };
  const client = new google.payments.api.PaymentsClient({
    environment: config.isLive ? 'PRODUCTION' : 'TEST',
  });
  if (!(await client.isReadyToPay(baseRequest)).result) return;

  // Without `callbackIntents` the sheet closes first, so it cannot cover the 3-D Secure challenge.
  async function startGooglePay(): Promise<void> {
    const { paymentMethodData } = await client.loadPaymentData({
      ...baseRequest,
      merchantInfo,
      transactionInfo: {
        countryCode,
        currencyCode: config.currency,
        totalPrice: config.amount,
        totalPriceStatus: 'FINAL',
      },
    });
    await flow.pay('googlePay', async (orderId) => {
      const { status } = await session.confirmOrder({ orderId, paymentMethodData });
      if (status === 'PAYER_ACTION_REQUIRED') await session.initiatePayerAction({ orderId });
      return true;
    });
  }

  const button = client.createButton({
    buttonType: 'plain',
    buttonSizeMode: 'fill',
    buttonColor: matchMedia('(prefers-color-scheme: dark)').matches ? 'white' : 'black',
    buttonLocale: config.language,
    onClick: () => {
      startGooglePay().catch((error: unknown) => {
        if (!v.is(CancellationSchema, error)) flow.showFailure();
      });
    },
  });
  getElement('#wallet-buttons').append(button);
}
