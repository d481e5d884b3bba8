import type { Esim } from '../schemas/esim';
import { DAY_MS } from '../units';

export type EsimStatus = 'ready' | 'installed' | 'active' | 'depleted' | 'expired' | 'cancelled';

/** `low` is at most 20 % remaining and `critical` at most 10 %. */
export type DataLevel = 'normal' | 'low' | 'critical';

type Balance = Pick<Esim, 'totalMb' | 'usedMb'>;
type Validity = Pick<Esim, 'days' | 'expiresAt'>;
type StatusFacts = Balance &
  Validity &
  Pick<Esim, 'installedAt' | 'firstConnectedAt' | 'cancelledAt'>;

export function calculateRemainingMb({ totalMb, usedMb }: Balance): number {
  return Math.max(0, totalMb - usedMb);
}

/** Before the first connection, all purchased days remain. */
export function calculateRemainingDays({ days, expiresAt }: Validity, now: number): number {
  if (expiresAt === null) return days;
  // The upper bound covers a clock that is behind the carrier's `firstConnectedAt`.
  return Math.min(days, Math.max(0, Math.ceil((expiresAt - now) / DAY_MS)));
}

export function getDataLevel(balance: Balance): DataLevel {
  const remainingMb = calculateRemainingMb(balance);
  if (remainingMb * 10 <= balance.totalMb) return 'critical';
  if (remainingMb * 5 <= balance.totalMb) return 'low';
  return 'normal';
}

export function getEsimStatus(esim: StatusFacts, now: number): EsimStatus {
  if (esim.cancelledAt !== null) return 'cancelled';
  if (esim.expiresAt !== null && now >= esim.expiresAt) return 'expired';
  if (esim.usedMb >= esim.totalMb) return 'depleted';
  if (esim.firstConnectedAt !== null) return 'active';
  return esim.installedAt === null ? 'ready' : 'installed';
}

export function hasEsimEnded(esim: StatusFacts, now: number): boolean {
  const status = getEsimStatus(esim, now);
  return status === 'expired' || status === 'cancelled';
}
