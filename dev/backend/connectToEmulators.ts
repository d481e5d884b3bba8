import { createDatabase } from '@farhop/backend/src/db/database';
import type { Dependencies } from '@farhop/backend/src/dependencies';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

export type EmulatorConnection = Pick<Dependencies, 'db' | 'auth'> & { close: () => Promise<void> };

/** Uses FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, and contacts no other host. */
export function connectToEmulators(projectId: string, appName?: string): EmulatorConnection {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set');
  }
  // Otherwise google-auth-library asks the cloud metadata server for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
  delete process.env.K_SERVICE;

  const serviceAccountId = `emulator@${projectId}.iam.gserviceaccount.com`;
  const app = initializeApp({ projectId, serviceAccountId }, appName);
  return { db: createDatabase(getFirestore(app)), auth: getAuth(app), close: () => deleteApp(app) };
}
