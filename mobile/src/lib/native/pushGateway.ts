import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import type { Unsubscribe } from '../backend/backend';
import { requireLocalizer } from '../localization';
import { deviceRegistration } from '../notifications/deviceSettings';
import type {
  PushAlert,
  PushGateway,
  PushMessage,
  PushPermission,
} from '../notifications/pushGateway';

const CHANNEL_ID = 'alerts';

const DataSchema = v.object({ esimId: v.string() });
const RemoteTriggerSchema = v.object({ type: v.literal('push') });

type MessageListener = (message: PushMessage) => void;

function isRemote({ request }: Notifications.Notification): boolean {
  return v.is(RemoteTriggerSchema, request.trigger);
}

function forwardMessage({ request }: Notifications.Notification, listener: MessageListener): void {
  const { data } = request.content;
  if (v.is(DataSchema, data)) listener({ eventId: request.identifier, esimId: data.esimId });
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android needs the channel before its permission prompt. Repeating this renames it after a change of language. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: requireLocalizer().t('notifications.alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitAlert(
  { eventId, esimId, title, body }: PushAlert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: eventId,
    content: { title, body, sound: true, data: { esimId } },
    trigger,
  });
}

function addOpenListener(listener: MessageListener): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap as the one that launched the app.
    Notifications.clearLastNotificationResponse();
    forwardMessage(notification, listener);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    // Runs only in the foreground, where the app displays a remote message's event itself.
    handleNotification(notification) {
      const shouldShow = !isRemote(notification);
      return Promise.resolve({
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        shouldPlaySound: shouldShow,
        shouldSetBadge: false,
      });
    },
  });

  return {
    ...deviceRegistration,
    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        if (isRemote(notification)) forwardMessage(notification, listener);
      });
      return () => subscription.remove();
    },
    onOpen: addOpenListener,
    // Android has device tokens only through Firebase Cloud Messaging.
    getDeviceToken: async () =>
      Platform.OS === 'ios'
        ? v.parse(v.string(), (await Notifications.getDevicePushTokenAsync()).data)
        : null,
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    async display(alert) {
      // A remote message for the same event can have arrived while the app was closed.
      const presented = await Notifications.getPresentedNotificationsAsync();
      if (presented.some(({ request }) => request.identifier === alert.eventId)) return;
      await submitAlert(alert, { channelId: CHANNEL_ID });
    },
    schedule: (alert, dueAt) =>
      submitAlert(alert, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: CHANNEL_ID,
      }),
    cancel: (eventId) => Notifications.cancelScheduledNotificationAsync(eventId),
  };
}
