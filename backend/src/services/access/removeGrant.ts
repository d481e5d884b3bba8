import type { ApiRequest } from '@farhop/core';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { Grant } from '../../db/accessCollections';
import type { Dependencies } from '../../dependencies';

export function removeEsimFromGrant(
  transaction: Transaction,
  snapshot: DocumentSnapshot<Grant, Grant>,
  esimId: string,
): void {
  const grant = snapshot.data();
  if (!grant?.esimIds.includes(esimId)) return;

  const esimIds = grant.esimIds.filter((id) => id !== esimId);
  const buyerEsimIds = grant.buyerEsimIds.filter((id) => id !== esimId);
  if (esimIds.length === 0) transaction.delete(snapshot.ref);
  else transaction.set(snapshot.ref, { esimIds, buyerEsimIds });
}

/** Ends the caller's own access and remote alerts. Its token stays valid. Idempotent. */
export function removeGrant(
  { db }: Dependencies,
  { uid }: { uid: string },
  { esimId }: ApiRequest<'removeGrant'>,
): Promise<void> {
  return db.firestore.runTransaction(async (transaction) => {
    removeEsimFromGrant(transaction, await transaction.get(db.grants.doc(uid)), esimId);
  });
}
