import type { Esim } from '../schemas/esim';
import { type EsimStatus, getEsimStatus } from './status';

/** A depleted eSIM belongs to a trip in progress, so it ranks above one that has not started. */
const STATUS_RANKS: Record<EsimStatus, number> = {
  active: 0,
  depleted: 1,
  installed: 2,
  ready: 2,
  expired: 3,
  cancelled: 3,
};

/** Those in use, then those not started, then ended ones; within each group, the newest first. */
export function sortEsimsByRelevance(esims: Esim[], now: number): Esim[] {
  const getRank = (esim: Esim): number => STATUS_RANKS[getEsimStatus(esim, now)];
  return [...esims].sort(
    (first, second) => getRank(first) - getRank(second) || second.createdAt - first.createdAt,
  );
}

/** The eSIM to open on. */
export function selectDefaultEsim(esims: Esim[], now: number): Esim | null {
  return sortEsimsByRelevance(esims, now)[0] ?? null;
}
