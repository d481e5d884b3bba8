import type { Esim } from '../schemas/esim';
import {
  NOTIFICATION_KINDS,
  type NotificationEvent,
  type NotificationKind,
} from '../schemas/notification';
import { DAY_MS } from '../units';
import { calculateRemainingMb, getDataLevel, hasEsimEnded } from './status';

function calculateLastDayStart({ expiresAt }: Esim): number | null {
  return expiresAt === null ? null : expiresAt - DAY_MS;
}

function isThresholdCrossed(esim: Esim, kind: NotificationKind, now: number): boolean {
  switch (kind) {
    case 'live':
      return esim.firstConnectedAt !== null;
    case 'data20':
      return getDataLevel(esim) !== 'normal';
    case 'data10':
      return getDataLevel(esim) === 'critical';
    case 'depleted':
      return calculateRemainingMb(esim) === 0;
    case 'lastDay':
      return now >= (calculateLastDayStart(esim) ?? Infinity);
  }
}

function buildEventId(esim: Esim, kind: NotificationKind): string {
  return `${esim.id}_${kind}_${esim.thresholds[kind].rearmCount}`;
}

/** Marks each armed threshold that is crossed at `now` as fired, and returns one event for each. */
export function fireThresholds(
  esim: Esim,
  now: number,
): { esim: Esim; events: NotificationEvent[] } {
  const thresholds = { ...esim.thresholds };
  const events: NotificationEvent[] = [];
  for (const kind of NOTIFICATION_KINDS) {
    if (thresholds[kind].hasFired || !isThresholdCrossed(esim, kind, now)) continue;
    thresholds[kind] = { ...thresholds[kind], hasFired: true };
    events.push({
      id: buildEventId(esim, kind),
      esimId: esim.id,
      kind,
      shouldAlert: events.length === 0 && !hasEsimEnded(esim, now),
      createdAt: now,
    });
  }
  return { esim: { ...esim, thresholds }, events };
}

/**
 * Arms each fired threshold that is no longer crossed. Only a top-up calls this, so that clock skew
 * between servers cannot re-arm `lastDay`.
 */
export function rearmThresholds(esim: Esim, now: number): Esim {
  const thresholds = { ...esim.thresholds };
  for (const kind of NOTIFICATION_KINDS) {
    if (!thresholds[kind].hasFired || isThresholdCrossed(esim, kind, now)) continue;
    thresholds[kind] = { hasFired: false, rearmCount: thresholds[kind].rearmCount + 1 };
  }
  return { ...esim, thresholds };
}

/** The `lastDay` event that the server will write after `now`, or null if none is upcoming. */
export function getNextLastDayEvent(esim: Esim, now: number): { id: string; dueAt: number } | null {
  const dueAt = calculateLastDayStart(esim);
  if (dueAt === null || dueAt <= now) return null;
  if (esim.thresholds.lastDay.hasFired || hasEsimEnded(esim, now)) return null;
  return { id: buildEventId(esim, 'lastDay'), dueAt };
}
