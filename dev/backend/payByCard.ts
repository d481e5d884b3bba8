import type { StoredPurchase } from '@farhop/backend/src/db/purchaseCollections';
import type { Dependencies } from '@farhop/backend/src/dependencies';
import { capturePayment } from '@farhop/backend/src/services/payments/capturePayment';
import { createPayPalOrder } from '@farhop/backend/src/services/payments/createPayPalOrder';

import type { FakePayPal } from './paypal/startFakePayPal';
import { TEST_CARDS } from './paypal/testCards';

export function getCheckoutKey(checkoutUrl: string): string {
  return checkoutUrl.slice(checkoutUrl.lastIndexOf('/') + 1);
}

/** Does what the checkout page does for a card that is accepted. */
export async function payByCard(
  dependencies: Dependencies,
  payPal: FakePayPal,
  checkoutUrl: string,
): Promise<StoredPurchase> {
  const checkoutKey = getCheckoutKey(checkoutUrl);
  const { payPalOrderId, purchase } = await createPayPalOrder(dependencies, {
    checkoutKey,
    paymentMethod: 'card',
  });
  if (!payPalOrderId)
    throw new Error(`A payment in state ${purchase.payment.state} is not payable`);

  payPal.approveOrder(payPalOrderId, { cardNumber: TEST_CARDS.success.number });
  return capturePayment(dependencies, { checkoutKey, payPalOrderId });
}
