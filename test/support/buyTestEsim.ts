import { fulfillPayment } from '@farhop/backend/src/services/payments/fulfillPayment';
import { handlePayPalWebhook } from '@farhop/backend/src/services/payments/handlePayPalWebhook';
import { requirePurchaseVersion } from '@farhop/backend/src/services/purchases/findPurchase';

import { payByCard } from '../../dev/backend/payByCard';
import type { TestBackend } from './createTestBackend';
import { createUnpaidOrder, type OrderOptions } from './unpaidPurchases';

/** Pays for an order or a top-up by card, delivers its webhook and fulfills it. */
export async function payTestPurchase({ dependencies, payPal }: TestBackend, checkoutUrl: string) {
  const purchase = await payByCard(dependencies, payPal, checkoutUrl);
  for (const webhook of payPal.takeWebhooks({ customId: `${purchase.kind}:${purchase.id}` })) {
    await handlePayPalWebhook(dependencies, webhook);
  }

  const version = await requirePurchaseVersion(dependencies, purchase);
  await fulfillPayment(dependencies, version.purchase, version);
}

/** A delivered eSIM, bought through the real services. Its token is not yet redeemed. */
export async function buyTestEsim(backend: TestBackend, options?: OrderOptions) {
  const order = await createUnpaidOrder(backend, options);
  await payTestPurchase(backend, order.checkoutUrl);
  return order;
}
