import type { Esim, NotificationEvent } from '@farhop/core';

import { listSnapshotEsims } from '../lib/esims/linkedEsims';
import { eventLog } from '../lib/notifications/eventLog';
import { useLinkedEsims } from './useLinkedEsims';

export type EsimEvent = { event: NotificationEvent; esim: Esim };

/** The stored events of the linked eSIMs, newest first. Of simultaneous ones, the alert is first. */
export function useEvents(): EsimEvent[] {
  const eventsByEsimId = eventLog.useStore((state) => state.eventsByEsimId);
  return listSnapshotEsims(useLinkedEsims())
    .flatMap((esim) => (eventsByEsimId[esim.id] ?? []).map((event) => ({ event, esim })))
    .sort(
      ({ event: first }, { event: second }) =>
        second.createdAt - first.createdAt ||
        Number(second.shouldAlert) - Number(first.shouldAlert),
    );
}
