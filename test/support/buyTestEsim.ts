import { fulfillPayment } from '@farhop/backend/src/services/payments/fulfillPayment';
import { handlePayPalWebhook } from '@farhop/backend/src/services/payments/handlePayPalWebhook';

import { payByCard } from '../../dev/backend/payByCard';
import type { TestBackend } from './createTestBackend';
import { createUnpaidOrder, type OrderOptions } from './unpaidPurchases';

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
export async function buyTestEsim(backend: TestBackend, options?: OrderOptions) {
  const order = await createUnpaidOrder(backend, options);
  await payTestPurchase(backend, order.checkoutUrl);
  return order;
}
