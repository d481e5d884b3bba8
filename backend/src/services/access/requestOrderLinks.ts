import { type ApiRequest, CodedError, hasEsimEnded, HOUR_MS } from '@farhop/core';
import { Timestamp } from 'firebase-admin/firestore';

import type { Dependencies } from '../../dependencies';
import { calculateSha256 } from './calculateSha256';
import { enqueueNewLinkEmail } from './enqueueNewLinkEmail';

const MAX_REQUEST_COUNT = 3;
const REQUEST_WINDOW_MS = HOUR_MS;

async function findCurrentOrderIds({ db, getNow }: Dependencies, email: string): Promise<string[]> {
  const contacts = await db.orderContacts.where('email', '==', email).get();
  const esimSnapshots = await Promise.all(
    contacts.docs
      .map((snapshot) => snapshot.data())
      .filter(({ isBlocked }) => !isBlocked)
      .map(({ esimId }) => db.esims.doc(esimId).get()),
  );
  return esimSnapshots.flatMap((snapshot) => {
    const esim = snapshot.data();
    return esim && !hasEsimEnded(esim, getNow()) ? [esim.orderId] : [];
  });
}

/** The result and the rate limit are the same whether or not `email` has orders. */
export async function requestOrderLinks(
  dependencies: Dependencies,
  { email }: ApiRequest<'requestOrderLinks'>,
): Promise<void> {
  const { db, getNow } = dependencies;
  const orderIds = await findCurrentOrderIds(dependencies, email);
  const requestsReference = db.linkRequests.doc(calculateSha256(email));

  await db.firestore.runTransaction(async (transaction) => {
    const now = getNow();
    const storedTimes = (await transaction.get(requestsReference)).data()?.requestTimes ?? [];
    const recentTimes = storedTimes.filter((time) => now - time < REQUEST_WINDOW_MS);
    if (recentTimes.length >= MAX_REQUEST_COUNT) {
      throw new CodedError(
        'rateLimited',
        `email allows ${MAX_REQUEST_COUNT} requests in ${REQUEST_WINDOW_MS} ms`,
      );
    }

    transaction.set(requestsReference, {
      requestTimes: [...recentTimes, now],
      deleteAt: Timestamp.fromMillis(now + REQUEST_WINDOW_MS),
    });
    for (const orderId of orderIds) enqueueNewLinkEmail(dependencies, transaction, orderId);
  });
}
