import { randomBytes } from 'node:crypto';

import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import type { AccessTokenRecord } from '../../db/accessCollections';
import type { Writer } from '../../db/writer';
import type { Dependencies } from '../../dependencies';
import { calculateSha256 } from './calculateSha256';

const ACCESS_TOKEN_BYTE_COUNT = 32;

export function getAccessTokenReference(
  { db }: Dependencies,
  accessToken: string,
): DocumentReference<AccessTokenRecord, AccessTokenRecord> {
  return db.accessTokens.doc(calculateSha256(accessToken));
}

/** Returns a new token, which is valid once `writer` commits. Only its hash is stored. */
export function issueAccessToken(
  dependencies: Dependencies,
  writer: Writer,
  { orderId, esimId, accessLevel }: Pick<AccessTokenRecord, 'orderId' | 'esimId' | 'accessLevel'>,
): string {
  const accessToken = randomBytes(ACCESS_TOKEN_BYTE_COUNT).toString('base64url');
  writer.create(getAccessTokenReference(dependencies, accessToken), {
    orderId,
    esimId,
    accessLevel,
    boundUid: null,
    createdAt: dependencies.getNow(),
  });
  return accessToken;
}

/** Returns null if the token does not exist or is bound to a uid other than `uid`. */
export function getUsableTokenRecord(
  snapshot: DocumentSnapshot<AccessTokenRecord>,
  uid: string | null,
): AccessTokenRecord | null {
  const record = snapshot.data();
  return record && (record.boundUid === null || record.boundUid === uid) ? record : null;
}

/** For a reader who is not signed in. Returns null for an unknown, malformed or revoked token. */
export async function findAccessTokenRecord(
  dependencies: Dependencies,
  accessToken: string,
): Promise<AccessTokenRecord | null> {
  return getUsableTokenRecord(await getAccessTokenReference(dependencies, accessToken).get(), null);
}
