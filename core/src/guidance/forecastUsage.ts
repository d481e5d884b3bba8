import { calculateRemainingMb, getEsimStatus } from '../esim/status';
import { calculateTopUpLimits } from '../esim/topUp';
import type { Esim } from '../schemas/esim';
import { DAY_MS, MB_PER_GB } from '../units';

export type UsageForecast =
  | { kind: 'lasts' }
  | {
      kind: 'runsOut';
      runsOutAt: number;
      /** Covers the rest of the trip, as far as the limit allows. 0 if no GB can be added. */
      suggestedAddGb: number;
    };

/** A shorter period has no night in it, so its rate is too high. */
const MIN_OBSERVED_MS = DAY_MS;
/** Less than this is background traffic, which says nothing about how the eSIM will be used. */
const MIN_OBSERVED_MB = 10;
/** The rate follows the latest full days and the current one, since habits change on a trip. */
const RECENT_DAY_COUNT = 3;

type Observation = { durationMs: number; usedMb: number };

function observeRecentUsage(esim: Esim, elapsedMs: number): Observation {
  const firstDayIndex = Math.max(0, Math.floor(elapsedMs / DAY_MS) - RECENT_DAY_COUNT);
  return {
    durationMs: elapsedMs - firstDayIndex * DAY_MS,
    usedMb: esim.usageHistory
      .filter(({ dayIndex }) => dayIndex >= firstDayIndex)
      .reduce((sum, { usedMb }) => sum + usedMb, 0),
  };
}

/** Returns null unless the eSIM is active and has enough measured usage. */
export function forecastUsage(esim: Esim, now: number): UsageForecast | null {
  const { firstConnectedAt, measuredAt, expiresAt } = esim;
  if (firstConnectedAt === null || measuredAt === null || expiresAt === null) return null;
  if (getEsimStatus(esim, now) !== 'active') return null;

  const { durationMs, usedMb } = observeRecentUsage(esim, measuredAt - firstConnectedAt);
  if (durationMs < MIN_OBSERVED_MS || usedMb < MIN_OBSERVED_MB) return null;

  const remainingMb = calculateRemainingMb(esim);
  const missingMb = (usedMb * (expiresAt - measuredAt)) / durationMs - remainingMb;
  if (missingMb <= 0) return { kind: 'lasts' };

  return {
    kind: 'runsOut',
    runsOutAt: Math.max(now, measuredAt + Math.round((remainingMb * durationMs) / usedMb)),
    suggestedAddGb: Math.min(Math.ceil(missingMb / MB_PER_GB), calculateTopUpLimits(esim).maxAddGb),
  };
}
