import type { OrderContact } from '../../db/accessCollections';
import type { Actor } from '../../db/auditRecord';
import type { Writer } from '../../db/writer';
import type { Dependencies } from '../../dependencies';
import { calculateSha256 } from '../access/calculateSha256';
import { writeAuditRecord } from './writeAuditRecord';

export function eraseEmail({ db }: Dependencies, writer: Writer, contact: OrderContact): void {
  const erasedContact = { ...contact, email: null, nextRetentionCheckAt: null };
  writer.set(db.orderContacts.doc(contact.orderId), erasedContact);
}

/** Orders stay for bookkeeping, and eSIMs keep working: neither contains the address. */
export function eraseCustomer(
  dependencies: Dependencies,
  actor: Actor,
  { email }: { email: string },
): Promise<{ orderIds: string[] }> {
  const { db } = dependencies;
  return db.firestore.runTransaction(async (transaction) => {
    const contacts = await transaction.get(db.orderContacts.where('email', '==', email));
    for (const contact of contacts.docs) {
      eraseEmail(dependencies, transaction, contact.data());
      writeAuditRecord(dependencies, transaction, {
        actor,
        action: 'eraseCustomer',
        orderId: contact.id,
      });
    }
    transaction.delete(db.linkRequests.doc(calculateSha256(email)));
    return { orderIds: contacts.docs.map(({ id }) => id) };
  });
}
