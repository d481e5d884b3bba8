/// <reference types="applepayjs" />
import { createWalletButton, defineButtonElement, requestApproval } from './fakeControls';

const PAYMENT: ApplePayJS.ApplePayPayment = {
  token: {
    paymentData: {},
    paymentMethod: {
      displayName: 'Visa 1111',
      network: 'visa',
      type: 'credit',
      paymentPass: {
        primaryAccountIdentifier: 'fake-account',
        primaryAccountNumberSuffix: '1111',
        activationState: 'activated',
      },
    },
    transactionIdentifier: 'fake-transaction',
  },
};

class FakeApplePaySession {
  static readonly STATUS_SUCCESS = 0;
  static readonly STATUS_FAILURE = 1;

  static canMakePayments(): boolean {
    return true;
  }

  onvalidatemerchant?: (
    event: Pick<ApplePayJS.ApplePayValidateMerchantEvent, 'validationURL'>,
  ) => void;
  onpaymentauthorized?: (event: Pick<ApplePayJS.ApplePayPaymentAuthorizedEvent, 'payment'>) => void;
  readonly #request: ApplePayJS.ApplePayPaymentRequest;

  constructor(_version: number, request: ApplePayJS.ApplePayPaymentRequest) {
    this.#request = request;
  }

  begin(): void {
    this.onvalidatemerchant?.({ validationURL: 'https://apple-pay.invalid/session' });
  }

  completeMerchantValidation(): void {
    const { total, currencyCode } = this.#request;
    void requestApproval('Apple Pay', `${total.label}: ${total.amount} ${currencyCode}`).then(
      (isApproved) => {
        if (isApproved) this.onpaymentauthorized?.({ payment: PAYMENT });
      },
    );
  }

  /** The dialog has already closed when either of these is called. */
  completePayment(): void {}
  abort(): void {}
}

defineButtonElement('apple-pay-button', (element) =>
  createWalletButton('Apple Pay', element.getAttribute('buttonstyle') === 'white'),
);
Object.assign(window, { ApplePaySession: FakeApplePaySession });
