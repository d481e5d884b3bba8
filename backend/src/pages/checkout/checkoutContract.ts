import * as v from 'valibot';

/** Every status but `payable` has a result panel on the page. */
export const RESULT_STATUSES = [
  'paid',
  'confirming',
  'declined',
  'expired',
  'cancelled',
  'refunded',
] as const;
export type ResultStatus = (typeof RESULT_STATUSES)[number];

const CheckoutStatusSchema = v.picklist(['payable', ...RESULT_STATUSES]);
export type CheckoutStatus = v.InferOutput<typeof CheckoutStatusSchema>;

/** The response of both JSON endpoints. Only `paypal-order` returns a `payPalOrderId`. */
export const CheckoutResponseSchema = v.object({
  status: CheckoutStatusSchema,
  payPalOrderId: v.optional(v.string()),
});
export type CheckoutResponse = v.InferOutput<typeof CheckoutResponseSchema>;

/** What the server passes to the page's script, in the attribute `data-config`. */
export const CheckoutConfigSchema = v.object({
  status: CheckoutStatusSchema,
  checkoutPath: v.string(),
  appReturnUrl: v.string(),
  /** True on the page that PayPal redirects to after the approval. */
  shouldReturnToApp: v.boolean(),
  /** A duration, because the phone's clock can be wrong. */
  expiresInMs: v.number(),
  /** A decimal string, such as "19.00". */
  amount: v.string(),
  currency: v.string(),
  language: v.string(),
  localeTag: v.string(),
  sellerName: v.string(),
  payPalClientId: v.string(),
  payPalSdkUrl: v.string(),
  applePaySdkUrl: v.string(),
  googlePaySdkUrl: v.string(),
  isLive: v.boolean(),
});
export type CheckoutConfig = v.InferOutput<typeof CheckoutConfigSchema>;
