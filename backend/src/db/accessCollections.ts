import { AccessLevelSchema, EmailSchema, IdSchema, TimestampSchema } from '@farhop/core';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { getTypedCollection, type TypedCollection } from './typedCollection';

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

/** `accessTokens/{SHA-256 of the token}`. Revoking a token deletes its document. */
const AccessTokenRecordSchema = v.object({
  orderId: IdSchema,
  esimId: IdSchema,
  accessLevel: AccessLevelSchema,
  /** If set, only this uid can use the token. */
  boundUid: v.nullable(v.string()),
  createdAt: TimestampSchema,
});
export type AccessTokenRecord = v.InferOutput<typeof AccessTokenRecordSchema>;

/** `grants/{uid}`: the eSIMs that one phone has redeemed. firestore.rules reads `esimIds`. */
const GrantSchema = v.object({
  /** In order of redemption, the most recent last. */
  esimIds: v.array(IdSchema),
  /** The subset of `esimIds` with the access level `buyer`. */
  buyerEsimIds: v.array(IdSchema),
});
export type Grant = v.InferOutput<typeof GrantSchema>;

/** `linkRequests/{SHA-256 of the e-mail address}`: the recent calls of `requestOrderLinks`. */
const LinkRequestsSchema = v.object({
  requestTimes: v.array(TimestampSchema),
  deleteAt: v.instance(Timestamp),
});

export type AccessCollections = {
  orderContacts: TypedCollection<OrderContact>;
  accessTokens: TypedCollection<AccessTokenRecord>;
  grants: TypedCollection<Grant>;
  linkRequests: TypedCollection<v.InferOutput<typeof LinkRequestsSchema>>;
};

export function getAccessCollections(firestore: Firestore): AccessCollections {
  return {
    orderContacts: getTypedCollection(firestore, 'orderContacts', OrderContactSchema),
    accessTokens: getTypedCollection(firestore, 'accessTokens', AccessTokenRecordSchema),
    grants: getTypedCollection(firestore, 'grants', GrantSchema),
    linkRequests: getTypedCollection(firestore, 'linkRequests', LinkRequestsSchema),
  };
}
