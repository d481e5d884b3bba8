import {
  buildWidgetTimeline,
  DAY_MS,
  type Localizer,
  type WidgetEntry,
  type WidgetEsim,
} from '@farhop/core';

import { loadCurrentEntry } from './loadWidget';

/** The trip in the pictures of the launcher's widget picker. */
function createExampleEsim(now: number): WidgetEsim {
  return {
    id: 'example',
    stops: [{ countryCode: 'PT' }, { countryCode: 'IT' }],
    totalMb: 10_000,
    usedMb: 3600,
    days: 14,
    installedAt: now - 5 * DAY_MS,
    firstConnectedAt: now - 5 * DAY_MS,
    expiresAt: now + 9 * DAY_MS,
    cancelledAt: null,
    measuredAt: now,
    updatedAt: now,
  };
}

/** Without an eSIM both styles draw the same widget, so the previews show an example trip. */
export async function loadPreviewEntry(localizer: Localizer): Promise<WidgetEntry> {
  const entry = await loadCurrentEntry();
  if (entry.usage) return entry;

  const now = Date.now();
  return buildWidgetTimeline(createExampleEsim(now), localizer, now)[0];
}
