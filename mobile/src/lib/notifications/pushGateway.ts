import type { NotificationText } from '@farhop/core';

import type { Unsubscribe } from '../backend/backend';

/** `undetermined` also covers a refusal after which the system lets the app ask again. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type PushMessage = { eventId: string; esimId: string };
export type PushAlert = PushMessage & NotificationText;

export type PushGateway = {
  /** Puts the native device token in the device document. */
  register: (token: string) => Promise<void>;
  /** The traveller's toggle, which is independent of the permission. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Reports each remote message that arrives while the app is open. */
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
  /** Reports each tapped alert, including the one that launched the app. */
  onOpen: (listener: (message: PushMessage) => void) => Unsubscribe;
  /** Null where a token would need a push vendor. */
  getDeviceToken: () => Promise<string | null>;
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSettings: () => Promise<void>;
  display: (alert: PushAlert) => Promise<void>;
  /** Replaces a scheduled alert with the same `eventId`. */
  schedule: (alert: PushAlert, dueAt: number) => Promise<void>;
  cancel: (eventId: string) => Promise<void>;
};
