import type { Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../../dependencies';
import { writeEsim } from '../esims/writeEsim';
import { removeEsimFromGrant } from './removeGrant';

type Revocation = {
  esimId: string;
  /** The one phone that keeps its grant, and the id of the token document that it keeps. */
  exemption?: { uid: string; tokenId: string };
};

export type RevocationResult = { revokedTokenCount: number; revokedGrantCount: number };

/** Reads and then writes, so the caller's own reads must come before it. */
export async function revokeAccessTokensInTransaction(
  dependencies: Dependencies,
  transaction: Transaction,
  { esimId, exemption }: Revocation,
): Promise<RevocationResult> {
  const { db } = dependencies;
  const [tokens, grants, esimSnapshot] = await Promise.all([
    transaction.get(db.accessTokens.where('esimId', '==', esimId)),
    transaction.get(db.grants.where('esimIds', 'array-contains', esimId)),
    transaction.get(db.esims.doc(esimId)),
  ]);

  const revokedTokens = tokens.docs.filter(({ id }) => id !== exemption?.tokenId);
  for (const token of revokedTokens) transaction.delete(token.ref);

  const revokedGrants = grants.docs.filter(({ id }) => id !== exemption?.uid);
  for (const grant of revokedGrants) removeEsimFromGrant(transaction, grant, esimId);

  // A change to the eSIM has the rules evaluated again for its open listeners, which then fail.
  const esim = esimSnapshot.data();
  if (esim) writeEsim(dependencies, transaction, esim);

  return { revokedTokenCount: revokedTokens.length, revokedGrantCount: revokedGrants.length };
}

/** Ends every link to the eSIM, also on the phones that have already redeemed one. */
export function revokeAccessTokens(
  dependencies: Dependencies,
  { esimId }: { esimId: string },
): Promise<RevocationResult> {
  return dependencies.db.firestore.runTransaction((transaction) =>
    revokeAccessTokensInTransaction(dependencies, transaction, { esimId }),
  );
}
