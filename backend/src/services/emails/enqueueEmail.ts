import { DAY_MS } from '@farhop/core';
import { Timestamp } from 'firebase-admin/firestore';

import type { EmailRequest } from '../../db/emailCollections';
import type { Writer } from '../../db/writer';
import type { Dependencies } from '../../dependencies';

const OUTBOX_RETENTION_MS = 30 * DAY_MS;

/**
 * Adds an e-mail to the outbox, atomically with the other writes of `writer`. The merge preserves
 * the `state` of an existing document, so each `request.id` is sent once.
 */
export function enqueueEmail(
  { db, getNow }: Dependencies,
  writer: Writer,
  request: EmailRequest,
): void {
  const now = getNow();
  writer.set(
    db.emails.doc(request.id),
    { request, nextAttemptAt: now, deleteAt: Timestamp.fromMillis(now + OUTBOX_RETENTION_MS) },
    { merge: true },
  );
}
