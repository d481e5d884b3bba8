import { FUNCTIONS_REGION } from '@farhop/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { Backend } from './backend';
import { createFirebaseBackend } from './firebaseBackend';

export function createProductionBackend(options: FirebaseOptions): Backend {
  const app = initializeApp(options, { automaticDataCollectionEnabled: false });
  return createFirebaseBackend({
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  });
}
