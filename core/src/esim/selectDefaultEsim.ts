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

/** The eSIM to open on: the one in use, else the newest not started, else the newest. */
export function selectDefaultEsim(esims: Esim[], now: number): Esim | null {
  const getRank = (esim: Esim): number => STATUS_RANKS[getEsimStatus(esim, now)];
  const sortedEsims = [...esims].sort(
    (first, second) => getRank(first) - getRank(second) || second.createdAt - first.createdAt,
  );
  return sortedEsims[0] ?? null;
}
