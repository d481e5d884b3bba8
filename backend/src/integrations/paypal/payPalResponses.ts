import { CENTS_PER_UNIT } from '@farhop/core';
import * as v from 'valibot';

import type { Money, PayPalCapture, PayPalOrder } from './payPalClient';

/** A reversal can carry a negative value; the event type already tells the direction. */
export const MoneySchema = v.pipe(
  v.object({
    currency_code: v.string(),
    value: v.pipe(v.string(), v.regex(/^-?\d+(\.\d{1,2})?$/)),
  }),
  v.transform(({ currency_code, value }): Money => ({
    amountCents: Math.round(Math.abs(Number(value)) * CENTS_PER_UNIT),
    currency: currency_code,
  })),
);

export const CaptureSchema = v.pipe(
  v.object({
    id: v.string(),
    status: v.picklist([
      'COMPLETED',
      'PENDING',
      'DECLINED',
      'DENIED',
      'FAILED',
      'PARTIALLY_REFUNDED',
      'REFUNDED',
    ]),
    amount: MoneySchema,
    custom_id: v.nullish(v.string(), null),
  }),
  v.transform(({ id, status, amount, custom_id }): PayPalCapture => ({
    id,
    // DENIED is the older name of DECLINED, as in the event PAYMENT.CAPTURE.DENIED.
    status: status === 'DENIED' ? 'DECLINED' : status,
    ...amount,
    customId: custom_id,
  })),
);

export const RefundSchema = v.object({
  id: v.string(),
  status: v.picklist(['COMPLETED', 'PENDING', 'FAILED', 'CANCELLED']),
});

const AuthenticationResultSchema = v.object({
  liability_shift: v.optional(v.string()),
  three_d_secure: v.optional(v.object({ enrollment_status: v.optional(v.string()) })),
});
const CardSchema = v.object({ authentication_result: v.optional(AuthenticationResultSchema) });

/** The card is not enrolled (N), or the 3-D Secure system is unavailable (U) or bypassed (B). */
const EXEMPT_ENROLLMENT_STATUSES = ['N', 'U', 'B'];

function hasFailedAuthentication(card: v.InferOutput<typeof CardSchema> | undefined): boolean {
  const result = card?.authentication_result;
  if (result?.liability_shift === 'UNKNOWN') return true;
  if (result?.liability_shift !== 'NO') return false;
  return !EXEMPT_ENROLLMENT_STATUSES.includes(result.three_d_secure?.enrollment_status ?? '');
}

const PurchaseUnitSchema = v.object({
  custom_id: v.optional(v.string()),
  payments: v.optional(v.object({ captures: v.optional(v.array(CaptureSchema)) })),
});

export const OrderSchema = v.pipe(
  v.object({
    id: v.string(),
    status: v.picklist([
      'CREATED',
      'SAVED',
      'APPROVED',
      'PAYER_ACTION_REQUIRED',
      'COMPLETED',
      'VOIDED',
    ]),
    purchase_units: v.optional(v.array(PurchaseUnitSchema), []),
    payment_source: v.optional(
      v.object({
        card: v.optional(CardSchema),
        google_pay: v.optional(v.object({ card: v.optional(CardSchema) })),
      }),
    ),
  }),
  v.transform(({ id, status, purchase_units: [unit], payment_source: source }): PayPalOrder => {
    const captures = unit?.payments?.captures ?? [];
    // If PayPal lists several attempts, the one that can move money decides the outcome.
    const capture =
      captures.find((item) => item.status !== 'DECLINED' && item.status !== 'FAILED') ??
      captures[0];
    return {
      id,
      status,
      customId: unit?.custom_id ?? capture?.customId ?? null,
      hasFailedAuthentication: hasFailedAuthentication(source?.card ?? source?.google_pay?.card),
      capture: capture ?? null,
    };
  }),
);

export const AccessTokenSchema = v.object({ access_token: v.string(), expires_in: v.number() });

export const VerificationSchema = v.object({
  verification_status: v.picklist(['SUCCESS', 'FAILURE']),
});

/** The most specific code of an error body. The OAuth endpoint reports `error` instead of `name`. */
export const ErrorCodeSchema = v.pipe(
  v.object({
    details: v.optional(v.array(v.object({ issue: v.string() })), []),
    name: v.optional(v.string()),
    error: v.optional(v.string()),
  }),
  v.transform(({ details, name, error }) => details[0]?.issue ?? name ?? error ?? null),
);
