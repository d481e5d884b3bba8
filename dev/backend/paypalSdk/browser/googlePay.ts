import type {
  GoogleNamespace,
  GooglePayClient,
} from '@farhop/backend/src/pages/browser/checkout/googlePayTypes';
import type { GooglePayPaymentMethodData } from '@paypal/paypal-js';

import { createWalletButton, requestApproval } from './fakeControls';

const PAYMENT_METHOD_DATA: GooglePayPaymentMethodData = {
  type: 'CARD',
  description: 'Visa 1111',
  tokenizationData: { type: 'PAYMENT_GATEWAY', token: 'fake-token' },
  info: {
    cardDetails: '1111',
    cardNetwork: 'VISA',
    assuranceDetails: { accountVerified: true, cardHolderAuthenticated: true },
  },
};

class FakePaymentsClient implements GooglePayClient {
  isReadyToPay: GooglePayClient['isReadyToPay'] = () => Promise.resolve({ result: true });

  createButton: GooglePayClient['createButton'] = ({ buttonColor, onClick }) =>
    Object.assign(createWalletButton('Google Pay', buttonColor === 'white'), { onclick: onClick });

  loadPaymentData: GooglePayClient['loadPaymentData'] = async ({ transactionInfo }) => {
    const { totalPrice, currencyCode } = transactionInfo;
    if (await requestApproval('Google Pay', `${totalPrice} ${currencyCode}`)) {
      return { paymentMethodData: PAYMENT_METHOD_DATA };
    }
    throw Object.assign(new Error('The payer closed the sheet'), { statusCode: 'CANCELED' });
  };
}

const google: GoogleNamespace = { payments: { api: { PaymentsClient: FakePaymentsClient } } };
Object.assign(window, { google });
