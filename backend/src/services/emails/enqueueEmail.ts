import { DAY_MS } from '@farhop/core';
import { type DocumentReference, type SetOptions, Timestamp } from 'firebase-admin/firestore';

import type { EmailRequest, OutboxEmail } from '../../db/emailCollections';
import type { Dependencies } from '../../dependencies';

/** A Transaction or a WriteBatch. */
type OutboxWriter = {
  set: (
    reference: DocumentReference<OutboxEmail, OutboxEmail>,
    email: Partial<OutboxEmail>,
    options: SetOptions,
  ) => unknown;
};

const OUTBOX_RETENTION_MS = 30 * DAY_MS;

/**
 * Adds an e-mail to the outbox, atomically with the other writes of `writer`. The merge preserves
 * the `state` of an existing document, so each `request.id` is sent once.
 */
export function enqueueEmail(
  { db, getNow }: Dependencies,
  writer: OutboxWriter,
  request: EmailRequest,
): void {
  const now = getNow();
  writer.set(
    db.emails.doc(request.id),
    { request, nextAttemptAt: now, deleteAt: Timestamp.fromMillis(now + OUTBOX_RETENTION_MS) },
    { merge: true },
  );
}
