import { deviceRegistration } from '../src/lib/notifications/deviceSettings';
import type {
  PushAlert,
  PushGateway,
  PushMessage,
  PushPermission,
} from '../src/lib/notifications/pushGateway';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

export function createMockPushGateway() {
  const messages = createEmitter<PushMessage>();
  const taps = createEmitter<PushMessage>();
  const gateway = {
    ...deviceRegistration,
    onMessage: messages.addListener,
    onOpen: jest.fn(taps.addListener),
    getDeviceToken: jest.fn(() => Promise.resolve<string | null>(null)),
    getPermission: jest.fn(() => Promise.resolve<PushPermission>('granted')),
    requestPermission: jest.fn(() => Promise.resolve<PushPermission>('granted')),
    openSettings: jest.fn(() => Promise.resolve()),
    display: jest.fn((_alert: PushAlert) => Promise.resolve()),
    schedule: jest.fn((_alert: PushAlert, _dueAt: number) => Promise.resolve()),
    cancel: jest.fn((_eventId: string) => Promise.resolve()),
  } satisfies PushGateway;
  return { ...gateway, emitMessage: messages.emit, emitTap: taps.emit };
}
