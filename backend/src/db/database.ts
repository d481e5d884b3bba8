import type { Firestore } from 'firebase-admin/firestore';

import { getAccessCollections } from './accessCollections';
import { getEmailCollections } from './emailCollections';
import { getEsimCollections } from './esimCollections';
import { getOperatorCollections } from './operatorCollections';
import { getPurchaseCollections } from './purchaseCollections';

export function createDatabase(firestore: Firestore) {
  return {
    firestore,
    ...getAccessCollections(firestore),
    ...getEmailCollections(firestore),
    ...getEsimCollections(firestore),
    ...getOperatorCollections(firestore),
    ...getPurchaseCollections(firestore),
  };
}

export type Database = ReturnType<typeof createDatabase>;
