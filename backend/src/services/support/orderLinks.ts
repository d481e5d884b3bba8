import { randomUUID } from 'node:crypto';

import { CodedError, DAY_MS } from '@farhop/core';
import type { Transaction } from 'firebase-admin/firestore';

import type { OrderContact } from '../../db/accessCollections';
import type { Actor } from '../../db/auditRecord';
import type { Dependencies } from '../../dependencies';
import { enqueueNewLinkEmail } from '../access/enqueueNewLinkEmail';
import {
  revokeAccessTokensInTransaction,
  type RevocationResult,
} from '../access/revokeAccessTokens';
import { enqueueEmail } from '../emails/enqueueEmail';
import { writeAuditRecord } from './writeAuditRecord';

async function readContact(
  { db }: Dependencies,
  transaction: Transaction,
  orderId: string,
): Promise<OrderContact> {
  const contact = (await transaction.get(db.orderContacts.doc(orderId))).data();
  if (!contact) throw new CodedError('notFound', `orderId ${orderId} does not exist`);
  return contact;
}

/** Also blocks the order: otherwise whoever reads the mailbox could request a new link. */
export function revokeLinks(
  dependencies: Dependencies,
  actor: Actor,
  { orderId }: { orderId: string },
): Promise<RevocationResult> {
  const { db } = dependencies;
  return db.firestore.runTransaction(async (transaction) => {
    const contact = await readContact(dependencies, transaction, orderId);
    const result = await revokeAccessTokensInTransaction(dependencies, transaction, contact);
    transaction.set(db.orderContacts.doc(orderId), { ...contact, isBlocked: true });
    writeAuditRecord(dependencies, transaction, { actor, action: 'revokeLinks', orderId });
    return result;
  });
}

function getUnblockedEmail({ orderId, email, isBlocked }: OrderContact): string {
  if (email !== null && !isBlocked) return email;
  const cause = isBlocked ? 'is blocked' : 'has no e-mail address';
  throw new CodedError('conflict', `orderId ${orderId} ${cause}: pass an address with --to`);
}

/** A non-null `email` replaces the address, revokes every earlier link and unblocks the order. */
export function resendLink(
  dependencies: Dependencies,
  actor: Actor,
  { orderId, email }: { orderId: string; email: string | null },
): Promise<{ email: string; hasRevokedLinks: boolean }> {
  const { db, getNow } = dependencies;
  return db.firestore.runTransaction(async (transaction) => {
    const contact = await readContact(dependencies, transaction, orderId);
    const esim = (await transaction.get(db.esims.doc(contact.esimId))).data();
    if (!esim || esim.cancelledAt !== null) {
      throw new CodedError('conflict', `orderId ${orderId} has no delivered, uncancelled eSIM`);
    }

    if (email === null) {
      const currentEmail = getUnblockedEmail(contact);
      enqueueNewLinkEmail(dependencies, transaction, orderId);
      writeAuditRecord(dependencies, transaction, { actor, action: 'resendLink', orderId });
      return { email: currentEmail, hasRevokedLinks: false };
    }

    await revokeAccessTokensInTransaction(dependencies, transaction, contact);
    transaction.set(db.orderContacts.doc(orderId), {
      ...contact,
      email,
      isBlocked: false,
      nextRetentionCheckAt: contact.nextRetentionCheckAt ?? getNow() + DAY_MS,
    });
    // The corrected address has received neither the QR code nor the receipt.
    enqueueEmail(dependencies, transaction, {
      id: `order_${randomUUID()}`,
      orderId,
      kind: 'order',
    });
    writeAuditRecord(dependencies, transaction, { actor, action: 'replaceEmail', orderId });
    return { email, hasRevokedLinks: true };
  });
}
