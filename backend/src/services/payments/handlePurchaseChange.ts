import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@farhop/core';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { StoredPurchaseSchema } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { fulfillPayment } from './fulfillPayment';

/** A carrier takes up to 30 seconds for a pending request, and the job runs only each minute. */
const POLL_INTERVAL_MS = 2 * SECOND_MS;
const MAX_POLL_COUNT = 15;

/** Makes the first provisioning attempt when a purchase becomes `paid`. */
export async function handlePurchaseChange(
  dependencies: Dependencies,
  { before, after }: { before: DocumentSnapshot; after: DocumentSnapshot },
): Promise<void> {
  if (after.get('payment.state') !== 'paid' || before.get('payment.state') === 'paid') return;

  // The event carries the document and its version, which saves reading them.
  const purchase = v.parse(StoredPurchaseSchema, after.data());
  const version = after.updateTime && { purchase, updateTime: after.updateTime };
  let result = await fulfillPayment(dependencies, purchase, version);
  for (let pollCount = 0; result === 'pending' && pollCount < MAX_POLL_COUNT; pollCount++) {
    await setTimeout(POLL_INTERVAL_MS);
    result = await fulfillPayment(dependencies, purchase);
  }
}
