import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { loadPreferredLocalizer } from '../localization';
import { createPushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(() => Promise.resolve([])),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(() => Promise.resolve({ granted: true })),
  getDevicePushTokenAsync: jest.fn(() => Promise.resolve({ type: 'ios', data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

// Untyped, so that a test can pass only the fields that the gateway reads.
const library = jest.requireMock('expo-notifications');
const ALERT = { eventId: 'event-1', esimId: 'esim-1', title: 'Title', body: 'Body' };
const MESSAGE = { eventId: 'event-1', esimId: 'esim-1' };

function createNotification(trigger: object | null) {
  return { request: { identifier: 'event-1', trigger, content: { data: { esimId: 'esim-1' } } } };
}

beforeAll(loadPreferredLocalizer);

it('displays an alert with the event id as its identifier', async () => {
  await createPushGateway().display(ALERT);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'event-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { esimId: 'esim-1' } },
    trigger: { channelId: 'alerts' },
  });
});

it('skips an alert that a remote message has already presented', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValueOnce([
    createNotification({ type: 'push' }),
  ]);

  await createPushGateway().display(ALERT);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('schedules an alert for an absolute time', async () => {
  await createPushGateway().schedule(ALERT, 5000);

  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    type: 'date',
    date: 5000,
    channelId: 'alerts',
  });
});

it('creates a channel for the permission prompt on Android only', async () => {
  await createPushGateway().requestPermission();

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['alerts', { name: 'Alerts', importance: 6 }]] }),
  );
});

it('has a device token on iOS only', async () => {
  await expect(createPushGateway().getDeviceToken()).resolves.toBe(
    Platform.select({ ios: 'device-token', android: null }),
  );
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValueOnce(status);

  await expect(createPushGateway().getPermission()).resolves.toBe(expectedPermission);
});

it.each([
  [null, true],
  [{ type: 'push' }, false],
])(
  'in the foreground, answers the trigger %j with shouldShowBanner %s',
  async (trigger, shouldShowBanner) => {
    createPushGateway();
    const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];

    await expect(handleNotification(createNotification(trigger))).resolves.toMatchObject({
      shouldShowBanner,
    });
  },
);

it('reports remote messages and not its own alerts', () => {
  const listener = jest.fn();
  createPushGateway().onMessage(listener);
  const [receive] = library.addNotificationReceivedListener.mock.calls[0];

  receive(createNotification(null));
  receive(createNotification({ type: 'push' }));

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification(null),
  });

  createPushGateway().onOpen(listener);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
