import { CatalogSchema } from '@farhop/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getTypedCollection } from './typedCollection';

export function getOperatorCollections(firestore: Firestore) {
  return {
    catalog: getTypedCollection(firestore, 'catalog', CatalogSchema).doc('current'),
  };
}
