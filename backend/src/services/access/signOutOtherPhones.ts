import { type ApiRequest, CodedError } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { getAccessTokenReference, getUsableTokenRecord } from './accessTokens';
import { enqueueNewLinkEmail } from './enqueueNewLinkEmail';
import { type EsimCaller, requireHolder } from './requireHolder';
import { revokeAccessTokensInTransaction } from './revokeAccessTokens';

export async function signOutOtherPhones(
  dependencies: Dependencies,
  caller: EsimCaller,
  { esimId, accessToken }: ApiRequest<'signOutOtherPhones'>,
): Promise<void> {
  const { uid } = caller;
  const tokenReference = getAccessTokenReference(dependencies, accessToken);

  await dependencies.db.firestore.runTransaction(async (transaction) => {
    await requireHolder(dependencies, caller, esimId, 'buyer', transaction);
    const record = getUsableTokenRecord(await transaction.get(tokenReference), uid);
    if (record?.esimId !== esimId) {
      throw new CodedError('invalidRequest', `accessToken is not a token of esimId ${esimId}`);
    }

    await revokeAccessTokensInTransaction(dependencies, transaction, {
      esimId,
      exemption: { uid, tokenId: tokenReference.id },
    });
    // Another phone can hold the same token, from the same e-mail, and would redeem it again.
    transaction.update(tokenReference, { boundUid: uid });
    enqueueNewLinkEmail(dependencies, transaction, record.orderId);
  });
}
