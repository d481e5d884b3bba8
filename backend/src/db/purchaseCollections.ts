import { OrderSchema, TopUpSchema } from '@farhop/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getTypedCollection } from './typedCollection';

export function getPurchaseCollections(firestore: Firestore) {
  return {
    orders: getTypedCollection(firestore, 'orders', OrderSchema),
    topUps: getTypedCollection(firestore, 'topUps', TopUpSchema),
  };
}
