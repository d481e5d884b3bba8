import { buildWidgetTimeline, type Localizer, type WidgetEntry } from '@farhop/core';

import { createExampleEsim } from '../createExampleEsim';
import { loadCurrentEntry } from './loadWidget';

/** Without an eSIM both styles draw the same widget, so the previews show an example trip. */
export async function loadPreviewEntry(localizer: Localizer): Promise<WidgetEntry> {
  const entry = await loadCurrentEntry();
  if (entry.usage) return entry;

  const now = Date.now();
  return buildWidgetTimeline(createExampleEsim(now), localizer, now)[0];
}
