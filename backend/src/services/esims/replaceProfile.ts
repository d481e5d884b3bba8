import { type ApiRequest, CodedError, type Esim, findReplacementErrorCode } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { type EsimCaller, requireHolder } from '../access/requireHolder';
import { completeReplacement, REPLACEMENT_RETRY_DELAY_MS } from './completeReplacement';
import { readEsim } from './readEsim';

function assertReplaceable(esim: Esim, profileReplacementCount: number, now: number): void {
  if (profileReplacementCount > esim.profileReplacementCount) {
    throw new CodedError(
      'invalidRequest',
      `profileReplacementCount must be at most ${esim.profileReplacementCount}, received ${profileReplacementCount}`,
    );
  }
  const errorCode = findReplacementErrorCode(esim, now);
  if (errorCode) {
    throw new CodedError(
      errorCode,
      `The profile of esimId ${esim.id} cannot be replaced: ${errorCode}`,
    );
  }
}

/**
 * Records the replacement before it calls the carrier. The carrier can disable the old profile and
 * then time out, so the usage job completes a replacement that the caller does not retry.
 */
export async function replaceProfile(
  dependencies: Dependencies,
  caller: EsimCaller,
  { esimId, profileReplacementCount }: ApiRequest<'replaceProfile'>,
): Promise<void> {
  const { db, getNow } = dependencies;
  const pendingReference = db.pendingReplacements.doc(esimId);

  const attempt = await db.firestore.runTransaction(async (transaction) => {
    await requireHolder(dependencies, caller, esimId, 'buyer', transaction);
    const [esim, pendingSnapshot] = await Promise.all([
      readEsim(dependencies, esimId, transaction),
      transaction.get(pendingReference),
    ]);
    // A retry of a replacement that has completed.
    if (profileReplacementCount < esim.profileReplacementCount) return null;

    assertReplaceable(esim, profileReplacementCount, getNow());
    transaction.set(pendingReference, {
      profileReplacementCount,
      nextAttemptAt: getNow() + REPLACEMENT_RETRY_DELAY_MS,
    });
    return { isRefusalFinal: !pendingSnapshot.exists };
  });

  if (attempt)
    await completeReplacement(dependencies, { esimId, profileReplacementCount }, attempt);
}
