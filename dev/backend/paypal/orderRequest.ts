import { CENTS_PER_UNIT, CurrencySchema } from '@farhop/core';
import * as v from 'valibot';

import { FakePayPalError } from './fakePayPalError';

function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.nonEmpty(), v.maxCodePoints(maxLength));
}

const UrlSchema = v.pipe(v.string(), v.url());
const redirectEntries = { return_url: UrlSchema, cancel_url: UrlSchema };

const CardSourceSchema = v.strictObject({
  attributes: v.strictObject({
    verification: v.strictObject({ method: v.picklist(['SCA_ALWAYS', 'SCA_WHEN_REQUIRED']) }),
  }),
  experience_context: v.strictObject(redirectEntries),
});

const PayPalSourceSchema = v.strictObject({
  experience_context: v.strictObject({
    ...redirectEntries,
    shipping_preference: v.picklist(['GET_FROM_FILE', 'NO_SHIPPING', 'SET_PROVIDED_ADDRESS']),
    user_action: v.picklist(['CONTINUE', 'PAY_NOW']),
    payment_method_preference: v.picklist(['UNRESTRICTED', 'IMMEDIATE_PAYMENT_REQUIRED']),
  }),
});

/** Stricter than PayPal: it rejects unknown fields, and requires those that the shop relies on. */
export const OrderRequestSchema = v.strictObject({
  intent: v.literal('CAPTURE'),
  purchase_units: v.strictTuple([
    v.strictObject({
      amount: v.strictObject({
        currency_code: CurrencySchema,
        value: v.pipe(v.string(), v.decimal()),
      }),
      custom_id: createTextSchema(255),
      invoice_id: createTextSchema(127),
      description: v.optional(createTextSchema(127)),
    }),
  ]),
  payment_source: v.optional(
    v.strictObject({
      card: v.optional(CardSourceSchema),
      paypal: v.optional(PayPalSourceSchema),
    }),
  ),
});
export type OrderRequest = v.InferOutput<typeof OrderRequestSchema>;

export function parseAmountCents(value: string): number {
  if (/\.\d{3}/.test(value)) throw new FakePayPalError(422, 'DECIMAL_PRECISION');
  if (Number(value) <= 0) throw new FakePayPalError(422, 'CANNOT_BE_ZERO_OR_NEGATIVE');
  return Math.round(Number(value) * CENTS_PER_UNIT);
}
