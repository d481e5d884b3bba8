import type { Firestore } from 'firebase-admin/firestore';

import { type AccessCollections, getAccessCollections } from './accessCollections';
import { type EmailCollections, getEmailCollections } from './emailCollections';
import { type EsimCollections, getEsimCollections } from './esimCollections';
import { type OperatorCollections, getOperatorCollections } from './operatorCollections';
import { type PurchaseCollections, getPurchaseCollections } from './purchaseCollections';

export type Database = { firestore: Firestore } & AccessCollections &
  EmailCollections &
  EsimCollections &
  OperatorCollections &
  PurchaseCollections;

export function createDatabase(firestore: Firestore): Database {
  return {
    firestore,
    ...getAccessCollections(firestore),
    ...getEmailCollections(firestore),
    ...getEsimCollections(firestore),
    ...getOperatorCollections(firestore),
    ...getPurchaseCollections(firestore),
  };
}
