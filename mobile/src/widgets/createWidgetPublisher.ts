import { buildWidgetTimeline, type Localizer, type WidgetTimeline } from '@farhop/core';

import type { WidgetPublisher } from '../lib/services';
import { syncWatch } from './watch/syncWatch';

type UpdateWidgets = (timeline: WidgetTimeline, localizer: Localizer) => Promise<void>;

export function createWidgetPublisher(updateWidgets: UpdateWidgets): WidgetPublisher {
  let previousPublication: Promise<unknown> = Promise.resolve();

  return {
    publish(esim, localizer) {
      // Publications run in order, so that a slow one cannot restore a revoked eSIM.
      const publication = previousPublication.then(async () => {
        const timeline = buildWidgetTimeline(esim, localizer, Date.now());
        await updateWidgets(timeline, localizer);
        await syncWatch(timeline, localizer);
      });
      previousPublication = publication.catch(() => undefined);
      return publication;
    },
  };
}
