import { type ApiRequest, type ApiResponse, MAX_CLAIMED_ESIM_COUNT } from '@farhop/core';

import type { AccessTokenRecord, Grant } from '../../db/accessCollections';
import type { Dependencies } from '../../dependencies';
import { getAccessTokenReference, getUsableTokenRecord } from './accessTokens';

const EMPTY_GRANT: Grant = { esimIds: [], buyerEsimIds: [] };

/** Never lowers the access level, so a buyer can open their own companion link. */
function addToGrant(grant: Grant, { esimId, accessLevel }: AccessTokenRecord): Grant {
  const moveToEnd = (ids: string[]): string[] => [...ids.filter((id) => id !== esimId), esimId];
  return {
    esimIds: moveToEnd(grant.esimIds),
    buyerEsimIds: accessLevel === 'buyer' ? moveToEnd(grant.buyerEsimIds) : grant.buyerEsimIds,
  };
}

export async function redeemToken(
  dependencies: Dependencies,
  { uid }: { uid: string },
  { accessToken }: ApiRequest<'redeemToken'>,
): Promise<ApiResponse<'redeemToken'>> {
  const { db, auth } = dependencies;

  // The transaction keeps a concurrent revocation from leaving a grant behind.
  const redemption = await db.firestore.runTransaction(async (transaction) => {
    const [tokenSnapshot, grantSnapshot] = await Promise.all([
      transaction.get(getAccessTokenReference(dependencies, accessToken)),
      transaction.get(db.grants.doc(uid)),
    ]);
    const record = getUsableTokenRecord(tokenSnapshot, uid);
    if (!record) return null;

    const grant = addToGrant(grantSnapshot.data() ?? EMPTY_GRANT, record);
    transaction.set(grantSnapshot.ref, grant);
    return { record, grant };
  });
  if (!redemption) return { result: 'refused' };

  const { record, grant } = redemption;
  const claims = { esimIds: grant.esimIds.slice(-MAX_CLAIMED_ESIM_COUNT) };
  return {
    result: 'granted',
    customToken: await auth.createCustomToken(uid, claims),
    esimId: record.esimId,
    orderId: record.orderId,
    accessLevel: grant.buyerEsimIds.includes(record.esimId) ? 'buyer' : 'companion',
  };
}
