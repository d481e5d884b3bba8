import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork, onSnapshot } from 'firebase/firestore';

import { createProductionBackend } from './productionBackend';

jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence: jest.fn(),
  initializeAuth: () => ({ authStateReady: jest.fn(), currentUser: { uid: 'uid' } }),
}));
jest.mock('firebase/firestore', () => ({
  getFirestore: jest.fn(),
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
  doc: jest.fn(),
  onSnapshot: jest.fn(),
}));

const backend = createProductionBackend({ projectId: 'demo-farhop' });

it('restarts the connection of Firestore when the phone is online again', () => {
  onlineManager.setOnline(false);

  onlineManager.setOnline(true);

  expect(disableNetwork).toHaveBeenCalledTimes(1);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

it('reports a watched document that fails validation to the observer', async () => {
  const snapshot = { metadata: { fromCache: false }, exists: () => true, data: () => ({}) };
  const observer = { onValue: jest.fn(), onDisconnect: jest.fn(), onError: jest.fn() };
  backend.watchEsim('esimId', observer);
  await waitFor(() => expect(onSnapshot).toHaveBeenCalled());

  jest.requireMock('firebase/firestore').onSnapshot.mock.lastCall[2].next(snapshot);

  expect(observer.onError).toHaveBeenCalledWith(expect.objectContaining({ name: 'ValiError' }));
});
