import { CatalogSchema } from '@farhop/core';
import type { Firestore } from 'firebase-admin/firestore';

import { CatalogVersionSchema } from '../services/catalog/catalogVersion';
import { AuditRecordSchema } from '../services/support/auditRecord';
import { getTypedCollection } from './typedCollection';

export function getOperatorCollections(firestore: Firestore) {
  return {
    catalog: getTypedCollection(firestore, 'catalog', CatalogSchema).doc('current'),
    catalogVersions: getTypedCollection(firestore, 'catalogVersions', CatalogVersionSchema),
    auditRecords: getTypedCollection(firestore, 'auditRecords', AuditRecordSchema),
  };
}
