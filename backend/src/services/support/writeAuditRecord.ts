import type { Actor, AuditRecord } from '../../db/auditRecord';
import type { Writer } from '../../db/writer';
import type { Dependencies } from '../../dependencies';

type AuditInput = {
  actor: Actor;
  action: AuditRecord['action'];
  orderId?: string;
  detail?: string;
};

/** `writer` also holds the change, so that both commit together. */
export function writeAuditRecord(
  { db, getNow }: Pick<Dependencies, 'db' | 'getNow'>,
  writer: Writer,
  { actor, action, orderId, detail }: AuditInput,
): void {
  writer.create(db.auditRecords.doc(), {
    action,
    actorUid: actor.uid,
    actorName: actor.name,
    orderId: orderId ?? null,
    detail: detail ?? null,
    createdAt: getNow(),
  });
}

/** For a change that cannot share a Firestore transaction with its record. */
export async function commitAuditRecord(
  dependencies: Pick<Dependencies, 'db' | 'getNow'>,
  input: AuditInput,
): Promise<void> {
  const batch = dependencies.db.firestore.batch();
  writeAuditRecord(dependencies, batch, input);
  await batch.commit();
}
