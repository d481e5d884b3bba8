import { CodedError, type PurchaseKey } from '@farhop/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';

export async function findPurchase(
  { db }: Dependencies,
  { kind, id }: PurchaseKey,
  transaction?: Transaction,
): Promise<StoredPurchase | null> {
  const reference = db.purchases[kind].doc(id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() ?? null;
}

export async function requirePurchase(
  dependencies: Dependencies,
  key: PurchaseKey,
  transaction?: Transaction,
): Promise<StoredPurchase> {
  const purchase = await findPurchase(dependencies, key, transaction);
  if (!purchase) throw new CodedError('notFound', `${key.kind} ${key.id} does not exist`);
  return purchase;
}
