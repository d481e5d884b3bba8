import { DAY_MS, type Esim, HOUR_MS, type PaymentState } from '@farhop/core';

import type { StoredOrder } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { eraseEmail } from '../support/eraseCustomer';

const FINAL_STATES: PaymentState[] = ['declined', 'voided', 'refunded'];

/** When the order stops needing its e-mail address. Null while that time is unknown. */
function getEndedAt({ payment }: StoredOrder, esim: Esim | undefined): number | null {
  if (FINAL_STATES.includes(payment.state)) return payment.stateChangedAt;
  return payment.state === 'fulfilled' ? (esim?.expiresAt ?? null) : null;
}

/** Erases the address once its retention period is over, or else schedules the next check. */
export function applyEmailRetention(dependencies: Dependencies, orderId: string): Promise<void> {
  const { db, settings, getNow } = dependencies;
  const contactReference = db.orderContacts.doc(orderId);
  return db.firestore.runTransaction(async (transaction) => {
    const contact = (await transaction.get(contactReference)).data();
    if (!contact) return;
    const [orderSnapshot, esimSnapshot] = await Promise.all([
      transaction.get(db.orders.doc(orderId)),
      transaction.get(db.esims.doc(contact.esimId)),
    ]);
    const order = orderSnapshot.data();
    const now = getNow();
    const retentionMs = settings.emailRetentionDays * DAY_MS;
    const endedAt = order ? getEndedAt(order, esimSnapshot.data()) : 0;
    if (endedAt !== null && endedAt + retentionMs <= now) {
      eraseEmail(dependencies, transaction, contact);
      return;
    }

    // A refund can end the order before its expiry, but no earlier than now.
    const dueAt = Math.min(endedAt ?? now, now) + retentionMs;
    const nextRetentionCheckAt = Math.max(dueAt, now + HOUR_MS);
    transaction.set(contactReference, { ...contact, nextRetentionCheckAt });
  });
}
