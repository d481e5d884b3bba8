import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@farhop/core';

import { postDelivery, type SignedDelivery } from '../startHttpServer';
import { signWebhook } from './events';
import type { EventRecord, PayPalContext } from './payPalState';

const MAX_ATTEMPT_COUNT = 25;

/** As at PayPal, the checkout page's own capture comes before the approval event. */
const APPROVAL_EVENT_DELAY_MS = 2 * SECOND_MS;

export type FakeWebhook = SignedDelivery &
  Pick<EventRecord, 'eventId' | 'eventType' | 'customId' | 'payPalOrderId'>;

export type WebhookQueue = {
  /** With a URL, each event is posted and retried until a 2xx. With null, events are held. */
  setWebhookUrl: (url: string | null) => void;
  /** Removes and returns held events, so that a test can deliver, duplicate, delay or drop them. */
  takeWebhooks: (filter?: { customId?: string; eventType?: string }) => FakeWebhook[];
  deliverQueuedEvents: () => void;
  stopDelivery: () => void;
};

export function createWebhookQueue(context: PayPalContext): WebhookQueue {
  let webhookUrl: string | null = null;
  const inFlightEvents = new Set<EventRecord>();
  const attemptCounts = new WeakMap<EventRecord, number>();

  function buildWebhook({
    eventId,
    eventType,
    customId,
    payPalOrderId,
    rawBody,
  }: EventRecord): FakeWebhook {
    return {
      eventId,
      eventType,
      customId,
      payPalOrderId,
      rawBody,
      headers: signWebhook(rawBody, context.getNow()),
    };
  }

  function getQueuedEvents(): EventRecord[] {
    return context.state.events.filter((event) => event.isQueued && !inFlightEvents.has(event));
  }

  async function deliverEvent(event: EventRecord, url: string): Promise<void> {
    const attemptCount = (attemptCounts.get(event) ?? 0) + 1;
    attemptCounts.set(event, attemptCount);
    inFlightEvents.add(event);
    if (event.eventType === 'CHECKOUT.ORDER.APPROVED') await setTimeout(APPROVAL_EVENT_DELAY_MS);
    const isDelivered = await postDelivery(buildWebhook(event), url).then(
      (status) => status < 300,
      () => false,
    );
    inFlightEvents.delete(event);
    event.isQueued = !isDelivered && attemptCount < MAX_ATTEMPT_COUNT;
  }

  function deliverQueuedEvents(): void {
    if (webhookUrl === null) return;
    for (const event of getQueuedEvents()) void deliverEvent(event, webhookUrl);
  }

  const retryTimer = setInterval(deliverQueuedEvents, SECOND_MS).unref();

  return {
    setWebhookUrl(url) {
      webhookUrl = url;
      deliverQueuedEvents();
    },
    takeWebhooks(filter = {}) {
      const events = getQueuedEvents().filter(
        ({ customId, eventType }) =>
          (filter.customId ?? customId) === customId &&
          (filter.eventType ?? eventType) === eventType,
      );
      for (const event of events) event.isQueued = false;
      return events.map(buildWebhook);
    },
    deliverQueuedEvents,
    stopDelivery: () => clearInterval(retryTimer),
  };
}
