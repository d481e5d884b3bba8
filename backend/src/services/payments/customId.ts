import { type PurchaseKey, PurchaseKeySchema } from '@farhop/core';
import * as v from 'valibot';

/** PayPal's `custom_id`, which comes back in every capture and event. */
export function formatCustomId({ kind, id }: PurchaseKey): string {
  return `${kind}:${id}`;
}

/** Null for a payment that another product of the same PayPal account created. */
export function parseCustomId(customId: string | null): PurchaseKey | null {
  const [kind, id] = customId?.split(':') ?? [];
  const key = { kind, id };
  return v.is(PurchaseKeySchema, key) ? key : null;
}
