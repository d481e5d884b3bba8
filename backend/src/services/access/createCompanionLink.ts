import { type ApiRequest, type ApiResponse, buildOrderLink } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { readEsim } from '../esims/readEsim';
import { issueAccessToken } from './accessTokens';
import { type EsimCaller, requireHolder } from './requireHolder';

export async function createCompanionLink(
  dependencies: Dependencies,
  caller: EsimCaller,
  { esimId }: ApiRequest<'createCompanionLink'>,
): Promise<ApiResponse<'createCompanionLink'>> {
  const accessToken = await dependencies.db.firestore.runTransaction(async (transaction) => {
    await requireHolder(dependencies, caller, esimId, 'buyer', transaction);
    const { orderId } = await readEsim(dependencies, esimId, transaction);
    return issueAccessToken(dependencies, transaction, {
      orderId,
      esimId,
      accessLevel: 'companion',
    });
  });
  return { url: buildOrderLink(dependencies.settings.webOrigin, accessToken) };
}
