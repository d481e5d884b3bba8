import { MAX_PROFILE_REPLACEMENT_COUNT } from '../limits';
import type { Esim } from '../schemas/esim';
import { getEsimStatus } from './status';

/** Returns why the profile cannot be replaced at `now`, or null if it can. */
export function findReplacementErrorCode(
  esim: Esim,
  now: number,
): 'esimCancelled' | 'esimExpired' | 'replacementLimitExceeded' | null {
  const status = getEsimStatus(esim, now);
  if (status === 'cancelled') return 'esimCancelled';
  if (status === 'expired') return 'esimExpired';
  if (esim.profileReplacementCount >= MAX_PROFILE_REPLACEMENT_COUNT)
    return 'replacementLimitExceeded';
  return null;
}

/** Returns why the buyer cannot cancel at `now`, or null. The carrier can still refuse. */
export function findCancellationErrorCode(
  esim: Esim,
  now: number,
): 'alreadyInstalled' | 'cancellationDeadlinePassed' | null {
  if (esim.installedAt !== null) return 'alreadyInstalled';
  return now >= esim.cancellationDeadlineAt ? 'cancellationDeadlinePassed' : null;
}
