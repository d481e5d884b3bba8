import { type Catalog, CatalogSchema } from '@farhop/core';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { type AuditRecord, AuditRecordSchema } from './auditRecord';
import { type CatalogVersion, CatalogVersionSchema } from './catalogVersion';
import { getTypedCollection, type TypedCollection } from './typedCollection';

export type OperatorCollections = {
  catalog: DocumentReference<Catalog, Catalog>;
  catalogVersions: TypedCollection<CatalogVersion>;
  auditRecords: TypedCollection<AuditRecord>;
};

export function getOperatorCollections(firestore: Firestore): OperatorCollections {
  return {
    catalog: getTypedCollection(firestore, 'catalog', CatalogSchema).doc('current'),
    catalogVersions: getTypedCollection(firestore, 'catalogVersions', CatalogVersionSchema),
    auditRecords: getTypedCollection(firestore, 'auditRecords', AuditRecordSchema),
  };
}
