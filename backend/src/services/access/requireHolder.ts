import { type AccessLevel, CodedError } from '@farhop/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { Grant } from '../../db/accessCollections';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';

export type EsimCaller = Pick<Caller, 'uid' | 'esimIds'>;

function getAccessLevel(grant: Grant | undefined, esimId: string): AccessLevel | null {
  if (!grant?.esimIds.includes(esimId)) return null;
  return grant.buyerEsimIds.includes(esimId) ? 'buyer' : 'companion';
}

/**
 * Throws `permissionDenied` unless `esimId` is in both the caller's claim and the caller's grant,
 * at `minAccessLevel` or above. With `transaction`, a concurrent revocation aborts the commit.
 */
export async function requireHolder(
  { db }: Dependencies,
  caller: EsimCaller,
  esimId: string,
  minAccessLevel: AccessLevel = 'companion',
  transaction?: Transaction,
): Promise<void> {
  const grantReference = db.grants.doc(caller.uid);
  const grantSnapshot = await (transaction?.get(grantReference) ?? grantReference.get());
  const accessLevel = getAccessLevel(grantSnapshot.data(), esimId);

  if (accessLevel === null || !caller.esimIds.includes(esimId)) {
    throw new CodedError('permissionDenied', `The caller is not a holder of esimId ${esimId}`);
  }
  if (minAccessLevel === 'buyer' && accessLevel !== 'buyer') {
    throw new CodedError(
      'permissionDenied',
      `accessLevel for esimId ${esimId} must be buyer, received ${accessLevel}`,
    );
  }
}
