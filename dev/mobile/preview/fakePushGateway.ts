import { deviceRegistration } from '@farhop/mobile/src/lib/notifications/deviceSettings';
import type {
  PushAlert,
  PushGateway,
  PushPermission,
} from '@farhop/mobile/src/lib/notifications/pushGateway';
import { focusManager } from '@tanstack/react-query';
import * as v from 'valibot';

import { addWindowListener } from './addWindowListener';
import { showAlertBanner } from './showAlertBanner';

const PERMISSION_KEY = 'fakePushPermission';
/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const PermissionSchema = v.fallback(
  v.picklist(['granted', 'undetermined', 'denied']),
  'undetermined',
);
const MessageSchema = v.object({ eventId: v.string(), esimId: v.string() });
const AlertSchema = v.object({ ...MessageSchema.entries, title: v.string(), body: v.string() });

const timersByEventId = new Map<string, ReturnType<typeof setTimeout>>();

function storePermission(permission: PushPermission): Promise<PushPermission> {
  localStorage.setItem(PERMISSION_KEY, permission);
  return Promise.resolve(permission);
}

function displayAlert(alert: PushAlert): void {
  showAlertBanner(alert, () =>
    window.dispatchEvent(new CustomEvent('farhop:pushOpen', { detail: alert })),
  );
}

// `?pushPermission=granted` or `denied` in the preview's address sets the permission.
const requestedPermission = new URLSearchParams(window.location.search).get('pushPermission');
if (requestedPermission) void storePermission(v.parse(PermissionSchema, requestedPermission));

// `dispatchEvent(new CustomEvent('farhop:push', { detail: { eventId, esimId, title, body } }))` emits a remote push.
addWindowListener('farhop:push', AlertSchema, displayAlert);

export const fakePushGateway: PushGateway = {
  ...deviceRegistration,
  onMessage: (listener) => addWindowListener('farhop:push', MessageSchema, listener),
  onOpen: (listener) => addWindowListener('farhop:pushOpen', MessageSchema, listener),
  getDeviceToken: () => Promise.resolve('fake-device-token'),
  getPermission: () =>
    Promise.resolve(v.parse(PermissionSchema, localStorage.getItem(PERMISSION_KEY))),
  requestPermission: () =>
    storePermission(
      window.confirm('Allow Farhop to send you notifications?') ? 'granted' : 'denied',
    ),
  async openSettings() {
    if (window.confirm('A phone opens its settings now. Turn notifications on there?'))
      await storePermission('granted');
    focusManager.onFocus();
  },
  display: (alert) => Promise.resolve(displayAlert(alert)),
  schedule(alert, dueAt) {
    clearTimeout(timersByEventId.get(alert.eventId));
    timersByEventId.set(
      alert.eventId,
      setTimeout(() => displayAlert(alert), Math.min(dueAt - Date.now(), MAX_TIMEOUT_MS)),
    );
    return Promise.resolve();
  },
  cancel: (eventId) => Promise.resolve(clearTimeout(timersByEventId.get(eventId))),
};
