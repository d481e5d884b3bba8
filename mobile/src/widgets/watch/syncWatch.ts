import type { Localizer, WidgetTimeline } from '@farhop/core';

import { getDeviceModule } from '../../../modules/farhop-device';
import { loadFlagFile } from '../loadFlagFile';
import { buildWatchPayload } from './watchPayload';

export async function syncWatch(timeline: WidgetTimeline, localizer: Localizer): Promise<void> {
  const countryCodes = timeline[0].usage?.countryCodes ?? [];
  const flagFiles = await Promise.all(countryCodes.map(loadFlagFile));
  const flagImages = await Promise.all(flagFiles.map((file) => file.base64()));
  const payload = buildWatchPayload(timeline, localizer, flagImages);
  await getDeviceModule().sendToWatch(JSON.stringify(payload));
}
