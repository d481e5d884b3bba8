import { DeviceSchema, EsimSchema, NotificationEventSchema } from '@farhop/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getTypedCollection } from './typedCollection';

export function getEsimCollections(firestore: Firestore) {
  return {
    esims: getTypedCollection(firestore, 'esims', EsimSchema),
    notificationEvents: getTypedCollection(
      firestore,
      'notificationEvents',
      NotificationEventSchema,
    ),
    devices: getTypedCollection(firestore, 'devices', DeviceSchema),
  };
}
