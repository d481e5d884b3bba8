import {
  type Esim,
  formatNotification,
  getNextLastDayEvent,
  hasEsimEnded,
  type NotificationKind,
} from '@farhop/core';

import { getLinkedEsims, listSnapshotEsims } from '../esims/linkedEsims';
import { requireLocalizer } from '../localization';
import type { Services } from '../services';
import { deviceSettings } from './deviceSettings';
import { eventLog, markEventsHandled } from './eventLog';
import type { PushAlert, PushGateway } from './pushGateway';

function buildAlert(esim: Esim, eventId: string, kind: NotificationKind): PushAlert {
  return { eventId, esimId: esim.id, ...formatNotification(requireLocalizer(), kind, esim) };
}

/** Schedules each eSIM's last-day alert, which then needs no connection and no running app. */
async function scheduleLastDayAlerts(
  pushGateway: PushGateway,
  esims: Esim[],
  now: number,
): Promise<void> {
  const { scheduledEvents: previousEvents } = eventLog.useStore.getState();
  const upcoming = esims.flatMap((esim) => {
    const event = getNextLastDayEvent(esim, now);
    return event ? { event, alert: buildAlert(esim, event.id, 'lastDay') } : [];
  });
  // A due alert is left to the operating system, which can deliver it some minutes late.
  const dueIds = previousEvents.filter(({ dueAt }) => dueAt <= now).map(({ id }) => id);
  const obsoleteEvents = previousEvents.filter(
    ({ id, dueAt }) => dueAt > now && !upcoming.some(({ event }) => event.id === id),
  );

  await Promise.all([
    markEventsHandled(dueIds),
    eventLog.update({ scheduledEvents: upcoming.map(({ event }) => event) }),
    ...obsoleteEvents.map(({ id }) => pushGateway.cancel(id)),
    ...upcoming.map(({ event, alert }) => pushGateway.schedule(alert, event.dueAt)),
  ]);
}

/** Marks the new events as handled before its first `await`, so concurrent calls display each once. */
async function displayNewEvents(
  pushGateway: PushGateway,
  esims: Esim[],
  now: number,
): Promise<void> {
  const { eventsByEsimId, handledEventIds } = eventLog.useStore.getState();
  const newEvents = Object.values(eventsByEsimId)
    .flat()
    .filter((event) => !handledEventIds.includes(event.id))
    .sort((first, second) => first.createdAt - second.createdAt);
  await markEventsHandled(newEvents.map((event) => event.id));

  for (const { id, esimId, kind, shouldAlert } of newEvents) {
    const esim = esims.find((candidate) => candidate.id === esimId);
    if (shouldAlert && esim && !hasEsimEnded(esim, now))
      await pushGateway.display(buildAlert(esim, id, kind));
  }
}

/** Brings the phone's alerts up to date with the stored eSIMs and events. It is idempotent. */
export async function syncAlerts({ pushGateway }: Services): Promise<void> {
  const isPermitted = (await pushGateway.getPermission()) === 'granted';
  const canAlert = isPermitted && deviceSettings.useStore.getState().pushEnabled;
  const esims = canAlert ? listSnapshotEsims(getLinkedEsims()) : [];

  await scheduleLastDayAlerts(pushGateway, esims, Date.now());
  await displayNewEvents(pushGateway, esims, Date.now());
}
