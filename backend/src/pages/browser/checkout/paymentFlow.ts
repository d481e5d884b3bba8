import * as v from 'valibot';

import type { PaymentMethod } from '../../../integrations/paypal/payPalClient';
import {
  type CheckoutConfig,
  type CheckoutResponse,
  CheckoutResponseSchema,
  type CheckoutStatus,
} from '../../checkout/checkoutContract';
import { getElement, postJson, showPanel } from '../dom';

/** Resolves to false if the payer cancelled or left for PayPal's page. Rejects on failure. */
type ApproveOrder = (payPalOrderId: string) => Promise<boolean>;

export type PaymentFlow = {
  /** Creates the PayPal order, has it approved and captures it. Never rejects. */
  pay: (paymentMethod: PaymentMethod, approveOrder: ApproveOrder) => Promise<CheckoutStatus>;
  showFailure: () => void;
};

const REQUEST_TIMEOUT_MS = 45_000;
/** Every control except the Pay button, which shows the progress. */
const CONTROL_SELECTOR = '.field, .method-buttons, .text-button';

export function createPaymentFlow(config: CheckoutConfig): PaymentFlow {
  const paymentPanel = getElement('[data-panel="payable"]');
  const failureAlert = getElement('#payment-failure');
  let isPaying = false;
  let hasResult = false;

  // The server decides between expired and paid, since another page can have paid meanwhile.
  setTimeout(() => {
    if (!isPaying && !hasResult) location.reload();
  }, config.expiresInMs);

  async function callEndpoint(name: string, body: object): Promise<CheckoutResponse> {
    const response = await postJson(`${config.checkoutPath}/${name}`, body, REQUEST_TIMEOUT_MS);
    return v.parse(CheckoutResponseSchema, response);
  }

  function showFailure(): void {
    failureAlert.hidden = false;
    failureAlert.scrollIntoView({ block: 'nearest' });
  }

  function setPaying(value: boolean): void {
    isPaying = value;
    paymentPanel.setAttribute('aria-busy', String(value));
    for (const control of paymentPanel.querySelectorAll(CONTROL_SELECTOR)) {
      control.toggleAttribute('inert', value);
    }
  }

  async function runExclusively(attempt: () => Promise<CheckoutStatus>): Promise<CheckoutStatus> {
    if (isPaying) return 'payable';
    setPaying(true);
    failureAlert.hidden = true;

    const status = await attempt().catch((): CheckoutStatus => {
      showFailure();
      return 'payable';
    });

    setPaying(false);
    if (status !== 'payable') {
      hasResult = true;
      showPanel(status);
      location.assign(config.appReturnUrl);
    }
    return status;
  }

  async function captureOrder(payPalOrderId: string): Promise<CheckoutStatus> {
    // Without a response the capture can still have succeeded. The app reads the real outcome.
    const { status } = await callEndpoint('capture', { payPalOrderId }).catch(
      (): CheckoutResponse => ({ status: 'confirming' }),
    );
    if (status === 'payable') showFailure();
    return status;
  }

  return {
    pay: (paymentMethod, approveOrder) =>
      runExclusively(async () => {
        const { status, payPalOrderId } = await callEndpoint('paypal-order', { paymentMethod });
        if (payPalOrderId === undefined) return status;
        return (await approveOrder(payPalOrderId)) ? captureOrder(payPalOrderId) : 'payable';
      }),
    showFailure,
  };
}
