import {
  OrderSchema,
  PlanQuoteSchema,
  PurchaseKeySchema,
  QuoteSchema,
  TopUpQuoteSchema,
  TopUpSchema,
} from '@farhop/core';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { PaymentProgressSchema } from './paymentSchema';
import { getTypedCollection, type TypedCollection } from './typedCollection';

const StoredOrderSchema = v.object({
  ...OrderSchema.entries,
  payment: v.object({ ...PaymentProgressSchema.entries, quote: PlanQuoteSchema }),
});
export type StoredOrder = v.InferOutput<typeof StoredOrderSchema>;

const StoredTopUpSchema = v.object({
  ...TopUpSchema.entries,
  payment: v.object({ ...PaymentProgressSchema.entries, quote: TopUpQuoteSchema }),
});
export type StoredTopUp = v.InferOutput<typeof StoredTopUpSchema>;

export const StoredPurchaseSchema = v.variant('kind', [StoredOrderSchema, StoredTopUpSchema]);
export type StoredPurchase = v.InferOutput<typeof StoredPurchaseSchema>;

/** `quotes/{quoteId}`: only the user `uid` can make a purchase from it. */
const StoredQuoteSchema = v.object({
  quote: QuoteSchema,
  uid: v.string(),
  deleteAt: v.instance(Timestamp),
});

/** `checkoutKeys/{checkoutKey}`: separate from the purchase, which every holder can read. */
const CheckoutKeySchema = v.object({
  purchaseKey: PurchaseKeySchema,
  deleteAt: v.instance(Timestamp),
});

export type PurchaseCollections = {
  orders: TypedCollection<StoredOrder>;
  topUps: TypedCollection<StoredTopUp>;
  /** The same two collections, for code that handles either kind. */
  purchases: Record<StoredPurchase['kind'], TypedCollection<StoredPurchase>>;
  quotes: TypedCollection<v.InferOutput<typeof StoredQuoteSchema>>;
  checkoutKeys: TypedCollection<v.InferOutput<typeof CheckoutKeySchema>>;
};

export function getPurchaseCollections(firestore: Firestore): PurchaseCollections {
  return {
    orders: getTypedCollection(firestore, 'orders', StoredOrderSchema),
    topUps: getTypedCollection(firestore, 'topUps', StoredTopUpSchema),
    purchases: {
      order: getTypedCollection(firestore, 'orders', StoredPurchaseSchema),
      topUp: getTypedCollection(firestore, 'topUps', StoredPurchaseSchema),
    },
    quotes: getTypedCollection(firestore, 'quotes', StoredQuoteSchema),
    checkoutKeys: getTypedCollection(firestore, 'checkoutKeys', CheckoutKeySchema),
  };
}
