import type {
  GooglePayButtonOptions,
  GooglePayIsReadyToPayRequest,
  GooglePayPaymentDataRequest,
  GooglePayPaymentMethodData,
} from '@paypal/paypal-js';

/** The part of Google's `PaymentsClient` that the page calls, in terms of PayPal's types. */
export type GooglePayClient = {
  isReadyToPay: (request: GooglePayIsReadyToPayRequest) => Promise<{ result: boolean }>;
  createButton: (options: GooglePayButtonOptions) => HTMLElement;
  /** Rejects with `{ statusCode: 'CANCELED' }` if the payer closes the sheet. */
  loadPaymentData: (
    request: Omit<GooglePayPaymentDataRequest, 'callbackIntents'>,
  ) => Promise<{ paymentMethodData: GooglePayPaymentMethodData }>;
};

export type GoogleNamespace = {
  payments: {
    api: {
      PaymentsClient: new (options: { environment: 'PRODUCTION' | 'TEST' }) => GooglePayClient;
    };
  };
};
