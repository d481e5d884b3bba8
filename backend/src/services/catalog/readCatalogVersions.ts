import type { Catalog } from '@farhop/core';
import * as v from 'valibot';

import { type CatalogSummary, CatalogSummarySchema } from '../../db/catalogVersion';
import type { Dependencies } from '../../dependencies';

const MAX_LISTED_VERSION_COUNT = 100;

/** A null `version` means the current catalog. */
export async function findCatalogVersion(
  { db }: Dependencies,
  version: number | null,
): Promise<Catalog | null> {
  const reference = version === null ? db.catalog : db.catalogVersions.doc(String(version));
  return (await reference.get()).data() ?? null;
}

/** Newest first. The price lists themselves are not transferred. */
export async function listCatalogVersions({ db }: Dependencies): Promise<CatalogSummary[]> {
  const { docs } = await db.catalogVersions
    .orderBy('version', 'desc')
    .limit(MAX_LISTED_VERSION_COUNT)
    .select(...Object.keys(CatalogSummarySchema.entries))
    .withConverter(null)
    .get();
  return docs.map((snapshot) => v.parse(CatalogSummarySchema, snapshot.data()));
}
