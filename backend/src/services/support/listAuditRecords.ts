import type { AuditRecord } from '../../db/auditRecord';
import type { Dependencies } from '../../dependencies';

export async function listAuditRecords(
  { db }: Dependencies,
  { limit }: { limit: number },
): Promise<{ records: AuditRecord[] }> {
  const { docs } = await db.auditRecords.orderBy('createdAt', 'desc').limit(limit).get();
  return { records: docs.map((snapshot) => snapshot.data()) };
}
