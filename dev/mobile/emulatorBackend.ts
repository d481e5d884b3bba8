import { FUNCTIONS_REGION } from '@farhop/core';
import type { Backend } from '@farhop/mobile/src/lib/backend/backend';
import { createFirebaseBackend } from '@farhop/mobile/src/lib/backend/firebaseBackend';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import { devConfig } from './devConfig';

export function createEmulatorBackend(): Backend {
  const { projectId, host, authPort, firestorePort, functionsPort } = devConfig;
  const app = initializeApp({ projectId, apiKey: 'emulator' });

  const persistence =
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });

  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, host, firestorePort);

  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, host, functionsPort);

  return createFirebaseBackend({ auth, firestore, functions });
}
