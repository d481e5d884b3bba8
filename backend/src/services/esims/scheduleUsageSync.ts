import {
  type DataLevel,
  type Esim,
  getDataLevel,
  getEsimStatus,
  getNextLastDayEvent,
  HOUR_MS,
  MINUTE_MS,
} from '@farhop/core';

import type { Writer } from '../../db/writer';
import type { Dependencies } from '../../dependencies';

// Carrier callbacks bring most changes; these intervals bound the delay when one is lost.
const IDLE_INTERVALS_MS = { ready: 6 * HOUR_MS, installed: HOUR_MS, depleted: 6 * HOUR_MS };
const ACTIVE_INTERVALS_MS: Record<DataLevel, number> = {
  normal: 30 * MINUTE_MS,
  low: 10 * MINUTE_MS,
  critical: 5 * MINUTE_MS,
};

/** Never later than the start of the last day or the expiry. Null once the eSIM has ended. */
function calculateNextSyncAt(esim: Esim, now: number): number | null {
  const status = getEsimStatus(esim, now);
  if (status === 'expired' || status === 'cancelled') return null;

  const intervalMs =
    status === 'active' ? ACTIVE_INTERVALS_MS[getDataLevel(esim)] : IDLE_INTERVALS_MS[status];
  const nextDeadline = getNextLastDayEvent(esim, now)?.dueAt ?? esim.expiresAt ?? Infinity;
  return Math.min(now + intervalMs, nextDeadline);
}

export function scheduleUsageSync(
  { db }: Dependencies,
  writer: Writer,
  esim: Esim,
  now: number,
): void {
  const reference = db.usageSyncs.doc(esim.id);
  const nextSyncAt = calculateNextSyncAt(esim, now);
  if (nextSyncAt === null) writer.delete(reference);
  else writer.set(reference, { nextSyncAt });
}
