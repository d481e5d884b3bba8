import {
  IdSchema,
  type NotificationEvent,
  NotificationEventSchema,
  TimestampSchema,
} from '@farhop/core';
import * as v from 'valibot';

import { createStoredState } from '../storage/createStoredState';

const EventLogSchema = v.object({
  eventsByEsimId: v.record(IdSchema, v.array(NotificationEventSchema)),
  /** Events that were displayed or suppressed, and must not alert again. */
  handledEventIds: v.array(v.string()),
  /** Alerts that the operating system holds for later. */
  scheduledEvents: v.array(v.object({ id: v.string(), dueAt: TimestampSchema })),
});

export const eventLog = createStoredState('eventLog', EventLogSchema, {
  eventsByEsimId: {},
  handledEventIds: [],
  scheduledEvents: [],
});

export function markEventsHandled(eventIds: string[]): Promise<void> {
  const { handledEventIds } = eventLog.useStore.getState();
  return eventLog.update({ handledEventIds: [...new Set([...handledEventIds, ...eventIds])] });
}

/** The events of an eSIM's first download are history: they are listed, and do not alert. */
export async function saveEvents(esimId: string, events: NotificationEvent[]): Promise<void> {
  const { eventsByEsimId } = eventLog.useStore.getState();
  await Promise.all([
    esimId in eventsByEsimId ? undefined : markEventsHandled(events.map((event) => event.id)),
    eventLog.update({ eventsByEsimId: { ...eventsByEsimId, [esimId]: events } }),
  ]);
}

export function deleteEvents(esimId: string): Promise<void> {
  const { eventsByEsimId, handledEventIds } = eventLog.useStore.getState();
  const { [esimId]: deletedEvents = [], ...otherEvents } = eventsByEsimId;
  return eventLog.update({
    eventsByEsimId: otherEvents,
    handledEventIds: handledEventIds.filter(
      (eventId) => !deletedEvents.some((event) => event.id === eventId),
    ),
  });
}
