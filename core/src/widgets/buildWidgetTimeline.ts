import { calculateRemainingDays, hasEsimEnded } from '../esim/status';
import type { Localizer } from '../i18n';
import { DAY_MS } from '../units';
import { buildEmptyWidgetEntry, buildWidgetEntry, formatUpdatedLabel } from './buildWidgetEntry';
import type { WidgetEntry, WidgetEsim, WidgetTimeline } from './widgetEntry';

/** The times after `now` at which days left decreases. The last one is the expiry. */
function listCountdownTimes(esim: WidgetEsim, now: number): number[] {
  const { expiresAt } = esim;
  if (expiresAt === null || hasEsimEnded(esim, now)) return [];
  const remainingDays = calculateRemainingDays(esim, now);
  return Array.from(
    { length: remainingDays },
    (_, index) => expiresAt - (remainingDays - 1 - index) * DAY_MS,
  );
}

/** Includes the future entries, so that days count down and the eSIM expires with the app closed. */
export function buildWidgetTimeline(
  esim: WidgetEsim | null,
  localizer: Localizer,
  now: number,
): WidgetTimeline {
  if (esim === null) return [buildEmptyWidgetEntry(localizer, now)];
  // Formatted once, because each formatted date constructs an `Intl.DateTimeFormat`.
  const updatedLabel = formatUpdatedLabel(esim, localizer);
  const buildEntry = (startsAt: number): WidgetEntry =>
    buildWidgetEntry(esim, localizer, startsAt, updatedLabel);
  return [buildEntry(now), ...listCountdownTimes(esim, now).map(buildEntry)];
}

export function findCurrentWidgetEntry(timeline: WidgetTimeline, now: number): WidgetEntry {
  return timeline.filter((entry) => entry.startsAt <= now).at(-1) ?? timeline[0];
}
