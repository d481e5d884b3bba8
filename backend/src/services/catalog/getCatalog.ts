import { CodedError, type Catalog } from '@farhop/core';
import type { Timestamp } from 'firebase-admin/firestore';

import type { Database } from '../../db/database';
import type { Dependencies } from '../../dependencies';

const cacheByDatabase = new WeakMap<Database, { catalog: Catalog; updateTime: Timestamp }>();

/** The last result of `getCatalog` in this process, which can be stale. */
export function findCachedCatalog({ db }: Pick<Dependencies, 'db'>): Catalog | null {
  return cacheByDatabase.get(db)?.catalog ?? null;
}

/**
 * Never stale: each call asks Firestore when the document last changed, and transfers and
 * validates the whole price list only if it has.
 */
export async function getCatalog({ db }: Pick<Dependencies, 'db'>): Promise<Catalog> {
  const cached = cacheByDatabase.get(db);
  if (cached) {
    const [header] = await db.firestore.getAll(db.catalog, { fieldMask: ['version'] });
    if (header?.updateTime?.isEqual(cached.updateTime)) return cached.catalog;
  }

  const snapshot = await db.catalog.get();
  const catalog = snapshot.data();
  if (!catalog || !snapshot.updateTime) {
    throw new CodedError('catalogUnavailable', 'catalog/current does not exist: run import-prices');
  }
  cacheByDatabase.set(db, { catalog, updateTime: snapshot.updateTime });
  return catalog;
}
