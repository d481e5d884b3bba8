import { buildWidgetTimeline, type Localizer, type WidgetTimeline } from '@farhop/core';

import { createTaskQueue } from '../lib/createTaskQueue';
import type { WidgetPublisher } from '../lib/services';
import { syncWatch } from './watch/syncWatch';

type UpdateWidgets = (timeline: WidgetTimeline, localizer: Localizer) => Promise<void>;

export function createWidgetPublisher(updateWidgets: UpdateWidgets): WidgetPublisher {
  // Publications run in order, so that a slow one cannot restore a revoked eSIM.
  const enqueuePublication = createTaskQueue();

  return {
    publish: (esim, localizer) =>
      enqueuePublication(async () => {
        const timeline = buildWidgetTimeline(esim, localizer, Date.now());
        await updateWidgets(timeline, localizer);
        await syncWatch(timeline, localizer);
      }),
  };
}
