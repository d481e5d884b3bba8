import { EmailSchema, IdSchema, TimestampSchema } from '@farhop/core';
import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { getTypedCollection } from './typedCollection';

/** `orderContacts/{orderId}`: separate from the order, because companions can read the order. */
const OrderContactSchema = v.object({
  orderId: IdSchema,
  esimId: IdSchema,
  /** Null once erased. */
  email: v.nullable(EmailSchema),
  /** No link is e-mailed for a blocked order. */
  isBlocked: v.boolean(),
  /** When the retention job next checks whether to erase `email`. Null once erased. */
  nextRetentionCheckAt: v.nullable(TimestampSchema),
});
export type OrderContact = v.InferOutput<typeof OrderContactSchema>;

export function getAccessCollections(firestore: Firestore) {
  return {
    orderContacts: getTypedCollection(firestore, 'orderContacts', OrderContactSchema),
  };
}
