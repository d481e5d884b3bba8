import type { Esim } from '../schemas/esim';
import {
  calculateRemainingDays,
  calculateRemainingMb,
  getDataLevel,
  getEsimStatus,
} from './status';
import { calculateTopUpLimits } from './topUp';

const DEFAULT_ADD_GB = 3;
const DEFAULT_ADD_DAYS = 3;

/** Preselects what is running out, and data if nothing is. The caller applies the limits. */
export function getDefaultTopUp(esim: Esim, now: number): { addGb: number; addDays: number } {
  const needsDays = esim.expiresAt !== null && calculateRemainingDays(esim, now) <= 1;
  const needsData = !needsDays || getDataLevel(esim) !== 'normal';
  return { addGb: needsData ? DEFAULT_ADD_GB : 0, addDays: needsDays ? DEFAULT_ADD_DAYS : 0 };
}

/** Returns why no top-up can make the eSIM usable, or null if one can. */
export function findTopUpUnavailableCode(
  esim: Esim,
  now: number,
): 'esimCancelled' | 'daysLimitExceeded' | 'dataLimitExceeded' | null {
  const status = getEsimStatus(esim, now);
  const { maxAddGb, maxAddDays } = calculateTopUpLimits(esim);
  if (status === 'cancelled') return 'esimCancelled';
  if (status === 'expired' && maxAddDays === 0) return 'daysLimitExceeded';
  return calculateRemainingMb(esim) === 0 && maxAddGb === 0 ? 'dataLimitExceeded' : null;
}
