import {
  buildWidgetTimeline,
  DAY_MS,
  loadLocalizer,
  type Localizer,
  type WidgetEntry,
  type WidgetEsim,
} from '@farhop/core';
import { createExampleEsim } from '@farhop/mobile/src/widgets/createExampleEsim';

const NOW = Date.UTC(2027, 0, 10, 9, 38);
const ACTIVE_ESIM = createExampleEsim(NOW);

type SampleEntries = { active: WidgetEntry } & Record<string, WidgetEntry>;

export async function buildSampleEntries(): Promise<SampleEntries> {
  const localizer = await loadLocalizer({ language: 'en', countryCode: 'IE' });
  const greek = await loadLocalizer({ language: 'el', countryCode: 'GR' });
  const hebrew = await loadLocalizer({ language: 'he', countryCode: 'IL' });
  const buildEntry = (
    changes: Partial<WidgetEsim>,
    entryLocalizer: Localizer = localizer,
  ): WidgetEntry => buildWidgetTimeline({ ...ACTIVE_ESIM, ...changes }, entryLocalizer, NOW)[0];

  return {
    active: buildEntry({}),
    notStarted: buildEntry({
      stops: [{ countryCode: 'JP' }],
      usedMb: 0,
      firstConnectedAt: null,
      expiresAt: null,
    }),
    low: buildEntry({ usedMb: 8200, expiresAt: NOW + 4 * DAY_MS }),
    critical: buildEntry({ usedMb: 9550, expiresAt: NOW + DAY_MS }),
    usedUp: buildEntry({ usedMb: 10_000 }),
    expired: buildEntry({ expiresAt: NOW }),
    longText: buildEntry({
      stops: [{ countryCode: 'BA' }, { countryCode: 'VC' }],
      totalMb: 100_000,
      usedMb: 11_200,
      days: 90,
      expiresAt: NOW + 88 * DAY_MS,
    }),
    longCaptions: buildEntry({ totalMb: 100_000 }, greek),
    rightToLeft: buildEntry({}, hebrew),
    noEsim: buildWidgetTimeline(null, localizer, NOW)[0],
  };
}
