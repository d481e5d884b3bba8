import type { ErrorCode } from '../errors';
import { MAX_DATA_GB, MAX_DAYS, MAX_STOP_COUNT } from '../limits';
import { calculateTopUpPrice } from '../pricing/calculatePrice';
import { repriceStops } from '../pricing/resolveStops';
import type { Catalog } from '../schemas/catalog';
import type { Esim } from '../schemas/esim';
import type { Price } from '../schemas/quote';
import type { Stop } from '../schemas/route';
import { DAY_MS, MB_PER_GB } from '../units';
import { calculateRemainingDays, calculateRemainingMb, getEsimStatus } from './status';
import { rearmThresholds } from './thresholds';

export type TopUpAdditions = { addGb: number; addDays: number; addStops: Stop[] };

export type TopUpLimits = { maxAddGb: number; maxAddDays: number; maxAddStopCount: number };

export function calculateTopUpLimits(esim: Esim): TopUpLimits {
  return {
    maxAddGb: MAX_DATA_GB - esim.totalMb / MB_PER_GB,
    maxAddDays: MAX_DAYS - esim.days,
    maxAddStopCount: MAX_STOP_COUNT - esim.stops.length,
  };
}

/** Returns the first rule that `additions` breaks, or null if the top-up is allowed. */
export function findTopUpErrorCode(
  esim: Esim,
  { addGb, addDays, addStops }: TopUpAdditions,
  now: number,
): ErrorCode | null {
  const status = getEsimStatus(esim, now);
  const limits = calculateTopUpLimits(esim);
  const isOnRoute = ({ countryCode }: Stop): boolean =>
    esim.stops.some((stop) => stop.countryCode === countryCode);

  if (status === 'cancelled') return 'esimCancelled';
  if (addGb === 0 && addDays === 0 && addStops.length === 0) return 'emptyTopUp';
  if (addGb > limits.maxAddGb) return 'dataLimitExceeded';
  if (addDays > limits.maxAddDays) return 'daysLimitExceeded';
  if (addStops.length > limits.maxAddStopCount) return 'stopLimitExceeded';
  if (addStops.some(isOnRoute)) return 'duplicateCountry';
  if (status === 'expired' && addDays === 0) return 'daysRequired';
  return null;
}

/** Prices `additions` against the eSIM's balance at `now` and the catalog's current prices. */
export function calculateEsimTopUpPrice(
  esim: Esim,
  catalog: Catalog,
  { addGb, addDays, addStops }: TopUpAdditions,
  now: number,
): Price {
  const currentStops = repriceStops(catalog, esim.stops);
  return calculateTopUpPrice({
    currentStops,
    updatedStops: [...currentStops, ...addStops],
    remainingMb: calculateRemainingMb(esim),
    remainingDays: calculateRemainingDays(esim, now),
    addGb,
    addDays,
  });
}

/** Days added to an expired eSIM start at `now`, so that none of them lies in the past. */
function extendExpiry(expiresAt: number | null, addDays: number, now: number): number | null {
  if (expiresAt === null || addDays === 0) return expiresAt;
  return Math.max(expiresAt, now) + addDays * DAY_MS;
}

export function applyTopUp(
  esim: Esim,
  { addGb, addDays, addStops }: TopUpAdditions,
  now: number,
): Esim {
  const toppedUpEsim = {
    ...esim,
    stops: [...esim.stops, ...addStops],
    totalMb: esim.totalMb + addGb * MB_PER_GB,
    days: esim.days + addDays,
    expiresAt: extendExpiry(esim.expiresAt, addDays, now),
    planRevision: esim.planRevision + 1,
    pendingTopUpId: null,
  };
  // `now` is the time of payment, and `lastDay` can have fired since then.
  return rearmThresholds(toppedUpEsim, Math.max(now, esim.updatedAt));
}
