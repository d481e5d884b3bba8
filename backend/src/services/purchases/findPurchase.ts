import { CodedError, type PurchaseKey } from '@farhop/core';
import type { Timestamp } from 'firebase-admin/firestore';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';

/** A purchase with the time of its document's last write. */
export type PurchaseVersion = { purchase: StoredPurchase; updateTime: Timestamp };

export async function findPurchase(
  { db }: Dependencies,
  { kind, id }: PurchaseKey,
): Promise<StoredPurchase | null> {
  return (await db.purchases[kind].doc(id).get()).data() ?? null;
}

export async function requirePurchaseVersion(
  { db }: Dependencies,
  { kind, id }: PurchaseKey,
): Promise<PurchaseVersion> {
  const snapshot = await db.purchases[kind].doc(id).get();
  const purchase = snapshot.data();
  if (!purchase || !snapshot.updateTime) {
    throw new CodedError('notFound', `${kind} ${id} does not exist`);
  }
  return { purchase, updateTime: snapshot.updateTime };
}

export async function requirePurchase(
  dependencies: Dependencies,
  key: PurchaseKey,
): Promise<StoredPurchase> {
  return (await requirePurchaseVersion(dependencies, key)).purchase;
}
