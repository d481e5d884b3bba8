import {
  type Device,
  DeviceSchema,
  type Esim,
  EsimSchema,
  LocaleSchema,
  NonNegativeIntegerSchema,
  type NotificationEvent,
  NotificationEventSchema,
  TimestampSchema,
} from '@farhop/core';
import type { Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { getTypedCollection, type TypedCollection } from './typedCollection';

/** `usageSyncs/{esimId}`: separate from the eSIM, so that rescheduling sends nothing to phones. */
const UsageSyncSchema = v.object({ nextSyncAt: TimestampSchema });

/** `pendingReplacements/{esimId}`: a profile replacement whose outcome at the carrier is unknown. */
const PendingReplacementSchema = v.object({
  /** The eSIM's value before the replacement. */
  profileReplacementCount: NonNegativeIntegerSchema,
  nextAttemptAt: TimestampSchema,
});

/** `pendingAlerts/{eventId}`: an event whose e-mail or remote push is not yet handed over. */
const PendingAlertSchema = v.object({
  event: NotificationEventSchema,
  nextAttemptAt: TimestampSchema,
});

/** A phone writes its own document, so it can name a language that this deployment lacks. */
const StoredDeviceSchema = v.object({
  ...DeviceSchema.entries,
  locale: v.fallback(LocaleSchema, { language: 'en', countryCode: 'GB' }),
});

export type EsimCollections = {
  esims: TypedCollection<Esim>;
  usageSyncs: TypedCollection<v.InferOutput<typeof UsageSyncSchema>>;
  pendingReplacements: TypedCollection<v.InferOutput<typeof PendingReplacementSchema>>;
  notificationEvents: TypedCollection<NotificationEvent>;
  pendingAlerts: TypedCollection<v.InferOutput<typeof PendingAlertSchema>>;
  devices: TypedCollection<Device>;
};

export function getEsimCollections(firestore: Firestore): EsimCollections {
  return {
    esims: getTypedCollection(firestore, 'esims', EsimSchema),
    usageSyncs: getTypedCollection(firestore, 'usageSyncs', UsageSyncSchema),
    pendingReplacements: getTypedCollection(
      firestore,
      'pendingReplacements',
      PendingReplacementSchema,
    ),
    notificationEvents: getTypedCollection(
      firestore,
      'notificationEvents',
      NotificationEventSchema,
    ),
    pendingAlerts: getTypedCollection(firestore, 'pendingAlerts', PendingAlertSchema),
    devices: getTypedCollection(firestore, 'devices', StoredDeviceSchema),
  };
}
