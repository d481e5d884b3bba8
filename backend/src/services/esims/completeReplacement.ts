import { type ApiRequest, CodedError, type EsimProfile, MINUTE_MS } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { IntegrationError } from '../../integrations/integrationError';
import { enqueueEmail } from '../emails/enqueueEmail';
import { readEsim } from './readEsim';
import { writeEsim } from './writeEsim';

export const REPLACEMENT_RETRY_DELAY_MS = MINUTE_MS;

type Replacement = ApiRequest<'replaceProfile'>;

/** The same for every attempt at one replacement, so the carrier issues one profile. */
function buildProfileId({ esimId, profileReplacementCount }: Replacement): string {
  return `${esimId}_${profileReplacementCount + 1}`;
}

/** Returns null if the carrier refuses, and throws `carrierUnavailable` if the outcome is unknown. */
async function requestProfile(
  { esimProvider, logger }: Dependencies,
  replacement: Replacement,
  isRefusalFinal: boolean,
): Promise<EsimProfile | null> {
  const { esimId } = replacement;
  try {
    return await esimProvider.replaceProfile(esimId, buildProfileId(replacement));
  } catch (error) {
    if (!(error instanceof IntegrationError)) throw error;
    logger.warn('Replacing a profile at the carrier failed', { esimId, code: error.code });
    if (isRefusalFinal && !error.isRetryable) return null;
    throw new CodedError('carrierUnavailable', `The replacement for esimId ${esimId} is pending`);
  }
}

/**
 * Stores the carrier's new profile and ends the pending replacement. Safe to call concurrently.
 * `isRefusalFinal` must be false while an earlier attempt may have disabled a profile still in use.
 */
export async function completeReplacement(
  dependencies: Dependencies,
  replacement: Replacement,
  { isRefusalFinal }: { isRefusalFinal: boolean },
): Promise<void> {
  const { db } = dependencies;
  const { esimId, profileReplacementCount } = replacement;
  const profile = await requestProfile(dependencies, replacement, isRefusalFinal);

  await db.firestore.runTransaction(async (transaction) => {
    const esim = await readEsim(dependencies, esimId, transaction);
    // Another attempt has completed this replacement.
    if (esim.profileReplacementCount !== profileReplacementCount) return;

    transaction.delete(db.pendingReplacements.doc(esimId));
    if (profile === null) return;
    writeEsim(dependencies, transaction, {
      ...esim,
      ...profile,
      profileReplacementCount: profileReplacementCount + 1,
      isProfileInstalled: false,
    });
    enqueueEmail(dependencies, transaction, {
      id: `profileReplaced_${buildProfileId(replacement)}`,
      orderId: esim.orderId,
      kind: 'profileReplaced',
    });
  });

  if (profile === null) {
    throw new CodedError('conflict', `The carrier refused a new profile for esimId ${esimId}`);
  }
}
