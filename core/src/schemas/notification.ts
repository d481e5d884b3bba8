import * as v from 'valibot';

import { LocaleSchema } from './locale';
import { IdSchema, TimestampSchema } from './primitives';

/** In alert priority: when one update crosses several thresholds, only the first alerts. */
export const NOTIFICATION_KINDS = ['depleted', 'data10', 'data20', 'live', 'lastDay'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const NotificationEventSchema = v.object({
  id: v.string(),
  esimId: IdSchema,
  kind: v.picklist(NOTIFICATION_KINDS),
  shouldAlert: v.boolean(),
  createdAt: TimestampSchema,
});
export type NotificationEvent = v.InferOutput<typeof NotificationEventSchema>;

/** The document `devices/{uid}`, which is the only one that a phone writes. */
export const DeviceSchema = v.object({
  pushToken: v.nullable(v.string()),
  platform: v.picklist(['ios', 'android']),
  pushEnabled: v.boolean(),
  locale: LocaleSchema,
  lastReadAt: TimestampSchema,
});
export type Device = v.InferOutput<typeof DeviceSchema>;
