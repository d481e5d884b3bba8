import { IdSchema, NonNegativeIntegerSchema, TimestampSchema } from '@farhop/core';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { getTypedCollection, type TypedCollection } from './typedCollection';

const requestEntries = { id: v.string(), orderId: IdSchema };

/** Ids only: the recipient, the content and the access token are resolved at send time. */
const EmailRequestSchema = v.variant('kind', [
  v.object({
    ...requestEntries,
    kind: v.picklist(['order', 'newLink', 'profileReplaced', 'data10']),
  }),
  v.object({ ...requestEntries, kind: v.literal('topUpReceipt'), topUpId: IdSchema }),
  /** `topUpId` is null for the refund of the order itself. */
  v.object({ ...requestEntries, kind: v.literal('refund'), topUpId: v.nullable(IdSchema) }),
]);
export type EmailRequest = v.InferOutput<typeof EmailRequestSchema>;

/** The outbox, `emails/{request.id}`. */
const OutboxEmailSchema = v.object({
  request: EmailRequestSchema,
  state: v.optional(v.picklist(['queued', 'sent', 'skipped', 'failed']), 'queued'),
  attemptCount: v.optional(NonNegativeIntegerSchema, 0),
  /** No other attempt starts before this time. */
  leaseExpiresAt: v.optional(TimestampSchema, 0),
  /** Null once `state` is final. */
  nextAttemptAt: v.nullable(TimestampSchema),
  deleteAt: v.instance(Timestamp),
});
export type OutboxEmail = v.InferOutput<typeof OutboxEmailSchema>;

export type EmailCollections = {
  emails: TypedCollection<OutboxEmail>;
};

export function getEmailCollections(firestore: Firestore): EmailCollections {
  return { emails: getTypedCollection(firestore, 'emails', OutboxEmailSchema) };
}
