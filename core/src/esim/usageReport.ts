import type { DailyUsage, Esim } from '../schemas/esim';
import { DAY_MS } from '../units';

/** The carrier's view of an eSIM at `measuredAt`. */
export type UsageReport = {
  /** Cumulative. */
  usedMb: number;
  /** First installation of any of the eSIM's profiles. */
  installedAt: number | null;
  /** ICCID of the current profile if that profile is installed. */
  installedIccid: string | null;
  firstConnectedAt: number | null;
  measuredAt: number;
  currentCountryCode: string | null;
};

function addDailyUsage(history: DailyUsage[], { dayIndex, usedMb }: DailyUsage): DailyUsage[] {
  const previousMb = history.find((day) => day.dayIndex === dayIndex)?.usedMb ?? 0;
  return [
    ...history.filter((day) => day.dayIndex < dayIndex),
    { dayIndex, usedMb: previousMb + usedMb },
    ...history.filter((day) => day.dayIndex > dayIndex),
  ];
}

function applyInstallation(esim: Esim, report: UsageReport): Esim {
  return {
    ...esim,
    installedAt: esim.installedAt ?? report.installedAt,
    // A QR code works once, so only a replacement profile resets this.
    isProfileInstalled: esim.isProfileInstalled || report.installedIccid === esim.iccid,
  };
}

function applyConnection(esim: Esim, report: UsageReport): Esim {
  const firstConnectedAt =
    esim.firstConnectedAt ??
    report.firstConnectedAt ??
    (report.usedMb > 0 ? report.measuredAt : null);
  if (firstConnectedAt === null) return esim;

  const expiresAt = esim.expiresAt ?? firstConnectedAt + esim.days * DAY_MS;
  // Meters lag, so usage measured after the expiry belongs to the last day.
  const usedAt = Math.min(report.measuredAt, expiresAt - 1);
  const dayIndex = Math.max(0, Math.floor((usedAt - firstConnectedAt) / DAY_MS));
  const addedMb = Math.max(0, report.usedMb - esim.usedMb);
  return {
    ...esim,
    installedAt: esim.installedAt ?? firstConnectedAt,
    firstConnectedAt,
    expiresAt,
    usedMb: esim.usedMb + addedMb,
    usageHistory:
      addedMb === 0
        ? esim.usageHistory
        : addDailyUsage(esim.usageHistory, { dayIndex, usedMb: addedMb }),
  };
}

function applyMeasurement(esim: Esim, { measuredAt, currentCountryCode }: UsageReport): Esim {
  if (esim.measuredAt !== null && measuredAt < esim.measuredAt) return esim;
  return { ...esim, measuredAt, currentCountryCode };
}

/** Reports can be late, repeated or out of order, so none of them reverts a stored fact. */
export function applyUsageReport(esim: Esim, report: UsageReport): Esim {
  return applyMeasurement(applyConnection(applyInstallation(esim, report), report), report);
}
