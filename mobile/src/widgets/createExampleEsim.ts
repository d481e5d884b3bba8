import { DAY_MS, type WidgetEsim } from '@farhop/core';

/** The trip in the pictures of the launcher's widget picker. */
export function createExampleEsim(now: number): WidgetEsim {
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
