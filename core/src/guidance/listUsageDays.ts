import type { Esim } from '../schemas/esim';
import { DAY_MS } from '../units';

export type UsageDay = {
  startsAt: number;
  usedMb: number;
  period: 'past' | 'current' | 'future';
};

function getPeriod(startsAt: number, now: number): UsageDay['period'] {
  if (now < startsAt) return 'future';
  return now < startsAt + DAY_MS ? 'current' : 'past';
}

/** One item for each 24 hours from the first connection to the expiry. Empty before the former. */
export function listUsageDays(esim: Esim, now: number): UsageDay[] {
  const { firstConnectedAt, expiresAt, usageHistory } = esim;
  if (firstConnectedAt === null || expiresAt === null) return [];

  const dayCount = Math.ceil((expiresAt - firstConnectedAt) / DAY_MS);
  return Array.from({ length: dayCount }, (_item, dayIndex) => {
    const startsAt = firstConnectedAt + dayIndex * DAY_MS;
    return {
      startsAt,
      usedMb: usageHistory.find((day) => day.dayIndex === dayIndex)?.usedMb ?? 0,
      // The phone's clock can be behind the carrier's `firstConnectedAt`.
      period: getPeriod(startsAt, Math.max(now, firstConnectedAt)),
    };
  });
}
