import { buildOrderLink, MINUTE_MS } from '@farhop/core';

import type { EmailRequest } from '../../db/emailCollections';
import type { Dependencies } from '../../dependencies';
import { issueAccessToken } from '../access/accessTokens';

export type ClaimedEmail = {
  request: EmailRequest;
  attemptCount: number;
  recipient: string;
  /** Null for receipts and refunds, which give no access to the eSIM. */
  orderLink: string | null;
};

/** Longer than the SMTP timeout. After a crash, the job takes over when the lease expires. */
const LEASE_DURATION_MS = 2 * MINUTE_MS;

/**
 * Starts an attempt, or returns null if there is nothing to send now. The token is issued in the
 * transaction that reads the contact, so a concurrent revocation either blocks or revokes it.
 */
export function claimEmail(
  dependencies: Dependencies,
  emailId: string,
): Promise<ClaimedEmail | null> {
  const { db, settings, getNow } = dependencies;
  const reference = db.emails.doc(emailId);

  return db.firestore.runTransaction(async (transaction) => {
    const email = (await transaction.get(reference)).data();
    const now = getNow();
    if (!email || email.nextAttemptAt === null || email.nextAttemptAt > now) return null;
    if (email.state !== 'queued') {
      // `enqueueEmail` was called again with the id of a finished e-mail.
      transaction.update(reference, { nextAttemptAt: null });
      return null;
    }
    if (email.leaseExpiresAt > now) return null;

    const { request } = email;
    const contact = (await transaction.get(db.orderContacts.doc(request.orderId))).data();
    const hasLink = request.kind !== 'topUpReceipt' && request.kind !== 'refund';
    if (!contact?.email || (hasLink && contact.isBlocked)) {
      transaction.update(reference, { state: 'skipped', nextAttemptAt: null });
      return null;
    }

    const attemptCount = email.attemptCount + 1;
    const leaseExpiresAt = now + LEASE_DURATION_MS;
    transaction.update(reference, { attemptCount, leaseExpiresAt, nextAttemptAt: leaseExpiresAt });

    const { orderId, esimId } = contact;
    const orderLink = hasLink
      ? buildOrderLink(
          settings.webOrigin,
          issueAccessToken(dependencies, transaction, { orderId, esimId, accessLevel: 'buyer' }),
        )
      : null;
    return { request, attemptCount, recipient: contact.email, orderLink };
  });
}
