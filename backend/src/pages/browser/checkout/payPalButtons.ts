import type { OneTimePaymentSession } from '@paypal/paypal-js';

import { getElement } from '../dom';
import type { PaymentFlow } from './paymentFlow';
import type { PaymentMethodContext } from './paymentMethodContext';

function mountButton(button: HTMLElement, session: OneTimePaymentSession, flow: PaymentFlow): void {
  button.addEventListener('click', () => {
    void flow.pay('paypal', async (orderId) => {
      // Popups hang in in-app browsers. The server captures when PayPal redirects back.
      await session.start(
        { presentationMode: 'redirect', autoRedirect: { enabled: true } },
        Promise.resolve({ orderId }),
      );
      return false;
    });
  });
  getElement('#paypal-buttons').append(button);
}

export function mountPayPalButtons({ instance, eligibility, flow }: PaymentMethodContext): void {
  const sessionOptions = { onError: flow.showFailure };

  if (eligibility.isEligible('paypal')) {
    mountButton(
      document.createElement('paypal-button'),
      instance.createPayPalOneTimePaymentSession(sessionOptions),
      flow,
    );
  }
  if (eligibility.isEligible('paylater')) {
    const { countryCode, productCode } = eligibility.getDetails('paylater');
    const button = document.createElement('paypal-pay-later-button');
    button.countryCode = countryCode;
    button.productCode = productCode;
    mountButton(button, instance.createPayLaterOneTimePaymentSession(sessionOptions), flow);
  }
}
