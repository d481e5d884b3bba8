import * as v from 'valibot';

type PaymentSource = { cardNumber: string } | { wallet: 'paypal' | 'applePay' | 'googlePay' };

const OrderSchema = v.object({
  amount: v.object({ currency_code: v.string(), value: v.string() }),
  description: v.string(),
  returnUrl: v.string(),
  cancelUrl: v.string(),
});

const ApprovalSchema = v.object({ liabilityShift: v.nullable(v.string()) });

/** `document.currentScript` is set only while the script first runs. */
export const SDK_ORIGIN = new URL(document.currentScript?.getAttribute('src') ?? '', location.href)
  .origin;

export async function getOrder(orderId: string): Promise<v.InferOutput<typeof OrderSchema>> {
  const response = await fetch(`${SDK_ORIGIN}/orders/${orderId}`);
  return v.parse(OrderSchema, await response.json());
}

/** Rejects if the stand-in refuses the order or does not know the card. */
export async function approveOrder(
  orderId: string,
  source: PaymentSource,
): Promise<v.InferOutput<typeof ApprovalSchema>> {
  const response = await fetch(`${SDK_ORIGIN}/orders/${orderId}/approve`, {
    method: 'POST',
    body: JSON.stringify(source),
  });
  if (!response.ok)
    throw new Error(`Approval of order ${orderId} failed with status ${response.status}`);
  return v.parse(ApprovalSchema, await response.json());
}
