import { FUNCTIONS_REGION } from '@farhop/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Backend } from './backend';
import { createFirebaseBackend } from './firebaseBackend';

/**
 * React Native has no `online` event, so Firestore would stay offline for the rest of its backoff,
 * up to a minute after the phone has reconnected. The SDK runs these two calls in order.
 */
function restartOnReconnection(firestore: Firestore): void {
  onlineManager.subscribe((isOnline) => {
    if (isOnline) void Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
  });
}

export function createProductionBackend(options: FirebaseOptions): Backend {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  const firestore = getFirestore(app);
  restartOnReconnection(firestore);
  return createFirebaseBackend({
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore,
    functions: getFunctions(app, FUNCTIONS_REGION),
  });
}
