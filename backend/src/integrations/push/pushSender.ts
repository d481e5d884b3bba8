import type { Device, NotificationKind } from '@farhop/core';

export type PushMessage = {
  eventId: string;
  esimId: string;
  kind: NotificationKind;
  recipients: { pushToken: string; platform: Device['platform']; title: string; body: string }[];
};

/** `sendPush` throws `IntegrationError` on failure. */
export type PushSender = { sendPush: (message: PushMessage) => Promise<void> };
