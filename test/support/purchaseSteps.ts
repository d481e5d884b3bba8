import type { Caller } from '@farhop/backend/src/functions/caller';
import type { PaymentMethod } from '@farhop/backend/src/integrations/paypal/payPalClient';
import { redeemToken } from '@farhop/backend/src/services/access/redeemToken';
import { capturePayment } from '@farhop/backend/src/services/payments/capturePayment';
import { createPayPalOrder } from '@farhop/backend/src/services/payments/createPayPalOrder';
import { formatCustomId } from '@farhop/backend/src/services/payments/customId';
import { fulfillPayment } from '@farhop/backend/src/services/payments/fulfillPayment';
import { handlePayPalWebhook } from '@farhop/backend/src/services/payments/handlePayPalWebhook';
import { runPaymentJob } from '@farhop/backend/src/services/payments/runPaymentJob';
import {
  requirePurchase,
  requirePurchaseVersion,
} from '@farhop/backend/src/services/purchases/findPurchase';
import { MINUTE_MS, type PurchaseKey, type Quote } from '@farhop/core';

import { getCheckoutKey } from '../../dev/backend/payByCard';
import { TEST_CARDS } from '../../dev/backend/paypal/testCards';
import type { TestBackend } from './createTestBackend';
import { createTestCaller } from './createTestCaller';
import {
  createHolderTopUp,
  createUnpaidOrder,
  type OrderOptions,
  type TopUpRequest,
} from './unpaidPurchases';

/** What a phone knows about an order or a top-up that it has opened. */
export type Checkout = PurchaseKey & {
  customId: string;
  checkoutKey: string;
  esimId: string;
  quote: Quote;
  caller: Caller;
};

type TestCardName = keyof typeof TEST_CARDS;

function buildCheckout(
  quote: Quote,
  checkoutUrl: string,
  esimId: string,
  caller: Caller,
): Checkout {
  const key = { kind: quote.kind, id: quote.id };
  const checkoutKey = getCheckoutKey(checkoutUrl);
  return { ...key, customId: formatCustomId(key), checkoutKey, esimId, quote, caller };
}

/** Each step of a purchase on its own, so that a test can repeat, reorder or omit it. */
export function createPurchaseSteps(backend: TestBackend) {
  const { dependencies, payPal, clock } = backend;

  /** The checkout's `caller` has redeemed the order's token. */
  async function openOrder(options?: OrderOptions) {
    const { quote, checkoutUrl, esimId, uid, accessToken, email } = await createUnpaidOrder(
      backend,
      options,
    );
    const caller = createTestCaller([esimId], uid);
    await redeemToken(dependencies, caller, { accessToken });
    return { ...buildCheckout(quote, checkoutUrl, esimId, caller), accessToken, email };
  }

  async function openTopUp(
    { esimId, caller }: Pick<Checkout, 'esimId' | 'caller'>,
    additions: TopUpRequest,
  ) {
    const { quote, checkoutUrl } = await createHolderTopUp(
      backend,
      { uid: caller.uid, esimId },
      additions,
    );
    return buildCheckout(quote, checkoutUrl, esimId, caller);
  }

  /** Another phone that has opened a link to the same eSIM. */
  async function addHolder({ esimId, accessToken }: { esimId: string; accessToken: string }) {
    const caller = createTestCaller([esimId]);
    await redeemToken(dependencies, caller, { accessToken });
    return { esimId, caller };
  }

  /** Returns the id of the approved PayPal order. */
  async function approveCheckout(
    { checkoutKey }: Checkout,
    cardName: TestCardName = 'success',
    paymentMethod: PaymentMethod = 'card',
  ) {
    const { payPalOrderId, purchase } = await createPayPalOrder(dependencies, {
      checkoutKey,
      paymentMethod,
    });
    if (!payPalOrderId) throw new Error(`The payment is ${purchase.payment.state}, not payable`);
    const cardNumber = TEST_CARDS[cardName].number;
    payPal.approveOrder(
      payPalOrderId,
      paymentMethod === 'card' ? { cardNumber } : { wallet: paymentMethod },
    );
    return payPalOrderId;
  }

  async function captureCheckout({ checkoutKey }: Checkout, payPalOrderId?: string) {
    return (await capturePayment(dependencies, { checkoutKey, payPalOrderId })).payment;
  }

  async function payCheckout(checkout: Checkout, cardName?: TestCardName) {
    return captureCheckout(checkout, await approveCheckout(checkout, cardName));
  }

  async function deliverWebhooks({ customId }: Checkout, eventType?: string) {
    for (const webhook of payPal.takeWebhooks({ customId, eventType })) {
      await handlePayPalWebhook(dependencies, webhook);
    }
  }

  async function runTrigger(key: PurchaseKey) {
    const version = await requirePurchaseVersion(dependencies, key);
    await fulfillPayment(dependencies, version.purchase, version);
  }

  /** Pays, delivers the webhooks and makes the first provisioning attempt. */
  async function completeCheckout<OpenCheckout extends Checkout>(checkout: OpenCheckout) {
    await payCheckout(checkout);
    await deliverWebhooks(checkout);
    await runTrigger(checkout);
    return checkout;
  }

  async function buyEsim(options?: OrderOptions) {
    return completeCheckout(await openOrder(options));
  }

  /** Runs the payment job once a minute. */
  async function runJobForMinutes(minuteCount: number) {
    for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex++) {
      await runJobAfter(MINUTE_MS);
    }
  }

  async function runJobAfter(durationMs: number) {
    clock.advance(durationMs);
    await runPaymentJob(dependencies);
  }

  async function readPayment(key: PurchaseKey) {
    return (await requirePurchase(dependencies, key)).payment;
  }

  async function readEsim({ esimId }: { esimId: string }) {
    return (await dependencies.db.esims.doc(esimId).get()).data();
  }

  return {
    openOrder,
    openTopUp,
    addHolder,
    approveCheckout,
    captureCheckout,
    payCheckout,
    deliverWebhooks,
    runTrigger,
    completeCheckout,
    buyEsim,
    runJobForMinutes,
    runJobAfter,
    readPayment,
    readEsim,
  };
}
