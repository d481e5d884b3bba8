import { AccessLevelSchema, type Esim, EsimSchema, IdSchema, TimestampSchema } from '@farhop/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { SecureStorage } from '../services';
import { readRecord, writeRecord } from '../storage/versionedRecord';

const SNAPSHOT_KEY_PREFIX = 'esim.';

const GrantSchema = v.object({
  accessToken: v.string(),
  orderId: IdSchema,
  accessLevel: AccessLevelSchema,
});
export type Grant = v.InferOutput<typeof GrantSchema>;

const SecretFieldsSchema = v.pick(EsimSchema, ['qrPayload', 'activationCode']);
const PublicSnapshotSchema = v.object({
  esim: v.omit(EsimSchema, ['qrPayload', 'activationCode']),
  fetchedAt: TimestampSchema,
});

export type EsimSnapshot = { esim: Esim; fetchedAt: number };

const getSnapshotKey = (esimId: string): string => SNAPSHOT_KEY_PREFIX + esimId;
const getGrantKey = (esimId: string): string => `grant.${esimId}`;
const getSecretFieldsKey = (esimId: string): string => `profile.${esimId}`;

/** Each eSIM has keys of its own and there is no index, so a corrupt record affects only itself. */
export async function listStoredEsimIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return keys
    .filter((key) => key.startsWith(SNAPSHOT_KEY_PREFIX))
    .map((key) => key.slice(SNAPSHOT_KEY_PREFIX.length));
}

export function readGrant(secureStorage: SecureStorage, esimId: string): Promise<Grant | null> {
  return readRecord(secureStorage, getGrantKey(esimId), GrantSchema);
}

export function writeGrant(
  secureStorage: SecureStorage,
  esimId: string,
  grant: Grant,
): Promise<void> {
  return writeRecord(secureStorage, getGrantKey(esimId), grant);
}

export async function readSnapshot(
  secureStorage: SecureStorage,
  esimId: string,
): Promise<EsimSnapshot | null> {
  const [snapshot, secretFields] = await Promise.all([
    readRecord(AsyncStorage, getSnapshotKey(esimId), PublicSnapshotSchema),
    readRecord(secureStorage, getSecretFieldsKey(esimId), SecretFieldsSchema),
  ]);
  if (!snapshot || !secretFields) return null;
  return { esim: { ...snapshot.esim, ...secretFields }, fetchedAt: snapshot.fetchedAt };
}

export async function writeSnapshot(
  secureStorage: SecureStorage,
  { esim, fetchedAt }: EsimSnapshot,
): Promise<void> {
  const { qrPayload, activationCode, ...publicFields } = esim;
  await writeRecord(secureStorage, getSecretFieldsKey(esim.id), { qrPayload, activationCode });
  await writeRecord(AsyncStorage, getSnapshotKey(esim.id), { esim: publicFields, fetchedAt });
}

export async function deleteStoredEsim(
  secureStorage: SecureStorage,
  esimId: string,
): Promise<void> {
  await Promise.all([
    AsyncStorage.removeItem(getSnapshotKey(esimId)),
    secureStorage.removeItem(getSecretFieldsKey(esimId)),
    secureStorage.removeItem(getGrantKey(esimId)),
  ]);
}
