import { randomUUID } from 'node:crypto';

import { fulfillPayment } from '@farhop/backend/src/services/payments/fulfillPayment';
import { handlePayPalWebhook } from '@farhop/backend/src/services/payments/handlePayPalWebhook';
import { createOrder } from '@farhop/backend/src/services/purchases/createOrder';
import { createQuote } from '@farhop/backend/src/services/quotes/createQuote';
import type { ApiRequest, Locale } from '@farhop/core';

import { payByCard } from '../../dev/backend/payByCard';
import type { TestBackend } from './createTestBackend';
import { TEST_PLAN } from './testCatalog';

type PurchaseOptions = {
  uid?: string;
  email?: string;
  locale?: Locale;
  plan?: ApiRequest<'createQuote'>;
};

/** Pays for an order or a top-up by card, delivers its webhook and fulfills it. */
export async function payTestPurchase({ dependencies, payPal }: TestBackend, checkoutUrl: string) {
  const purchase = await payByCard(dependencies, payPal, checkoutUrl);
  for (const webhook of payPal.takeWebhooks({ customId: `${purchase.kind}:${purchase.id}` })) {
    await handlePayPalWebhook(dependencies, webhook);
  }

  const paidPurchase = await dependencies.db.purchases[purchase.kind].doc(purchase.id).get();
  await fulfillPayment(dependencies, paidPurchase.data() ?? purchase);
}

/** A delivered eSIM, bought through the real services. Its token is not yet redeemed. */
export async function buyTestEsim(
  backend: TestBackend,
  {
    uid = randomUUID(),
    email = `${uid}@example.com`,
    locale = { language: 'en', countryCode: 'GB' },
    plan = TEST_PLAN,
  }: PurchaseOptions = {},
) {
  const caller = { uid, esimIds: [], isOperator: false };
  const quote = await createQuote(backend.dependencies, caller, plan);
  const order = await createOrder(backend.dependencies, caller, {
    quoteId: quote.id,
    email,
    locale,
  });
  await payTestPurchase(backend, order.checkoutUrl);
  return { ...order, uid, email };
}
