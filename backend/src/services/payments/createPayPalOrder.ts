import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { PaymentMethod } from '../../integrations/paypal/payPalClient';
import { buildCheckoutUrl, requirePurchaseByCheckoutKey } from '../purchases/checkoutKeys';
import { isQuoteExpired } from '../quotes/storedQuotes';
import { formatCustomId } from './customId';
import { updatePayment } from './updatePayment';
import { voidExpiredPayment } from './voidPayment';

const PRODUCT_NAME = 'Farhop eSIM';

/** `payPalOrderId` is null if the purchase cannot be paid; its payment state tells why. */
export async function createPayPalOrder(
  dependencies: Dependencies,
  { checkoutKey, paymentMethod }: { checkoutKey: string; paymentMethod: PaymentMethod },
): Promise<{ payPalOrderId: string | null; purchase: StoredPurchase }> {
  const purchase = await requirePurchaseByCheckoutKey(dependencies, checkoutKey);
  const { state, quote } = purchase.payment;
  if (state !== 'created') return { payPalOrderId: null, purchase };
  if (isQuoteExpired(quote, dependencies.getNow())) {
    return { payPalOrderId: null, purchase: await voidExpiredPayment(dependencies, purchase) };
  }

  const checkoutUrl = buildCheckoutUrl(dependencies.settings, checkoutKey);
  const { id: payPalOrderId } = await dependencies.payPal.createOrder({
    requestId: `${purchase.id}-${paymentMethod}`,
    customId: formatCustomId(purchase),
    // PayPal refuses a second capture with the same invoice id, whichever PayPal order it is on.
    invoiceId: purchase.id,
    description:
      purchase.kind === 'order' ? `${PRODUCT_NAME} ${purchase.orderNumber}` : PRODUCT_NAME,
    amountCents: quote.price.totalCents,
    currency: quote.currency,
    paymentMethod,
    returnUrl: `${checkoutUrl}?paypal=return`,
    cancelUrl: checkoutUrl,
  });

  const updatedPurchase = await updatePayment(dependencies, purchase, ({ payment }) => ({
    payPalOrderIds: [...payment.payPalOrderIds.filter((id) => id !== payPalOrderId), payPalOrderId],
  }));
  const isPayable = updatedPurchase.payment.state === 'created';
  return { payPalOrderId: isPayable ? payPalOrderId : null, purchase: updatedPurchase };
}
