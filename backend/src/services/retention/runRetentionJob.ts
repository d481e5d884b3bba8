import { DAY_MS, MINUTE_MS, type PurchaseKey } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { processDueDocuments } from '../processDueDocuments';
import { applyEmailRetention } from './applyEmailRetention';
import { deleteAbandonedPurchase } from './deleteAbandonedPurchase';

/** Long enough for support to answer "was I charged?". */
const ABANDONED_PURCHASE_RETENTION_MS = 7 * DAY_MS;
const STEP_TIME_BUDGET_MS = 2 * MINUTE_MS;

function deleteAbandonedPurchases(
  dependencies: Dependencies,
  kind: PurchaseKey['kind'],
): Promise<void> {
  const { db, logger, getNow } = dependencies;
  // Against a clock set back by the retention period, `createdAt` is the due time.
  const getCutoffTime = (): number => getNow() - ABANDONED_PURCHASE_RETENTION_MS;
  return processDueDocuments(
    { logger, getNow: getCutoffTime },
    {
      query: db.purchases[kind].where('payment.captureStartedAt', '==', null),
      dueTimeField: 'createdAt',
      processDocument: ({ id }) => deleteAbandonedPurchase(dependencies, { kind, id }),
      timeBudgetMs: STEP_TIME_BUDGET_MS,
    },
  );
}

/** Expired quotes are not handled here: a TTL policy deletes them. */
export async function runRetentionJob(dependencies: Dependencies): Promise<void> {
  await deleteAbandonedPurchases(dependencies, 'order');
  await deleteAbandonedPurchases(dependencies, 'topUp');
  await processDueDocuments(dependencies, {
    query: dependencies.db.orderContacts,
    dueTimeField: 'nextRetentionCheckAt',
    processDocument: ({ id }) => applyEmailRetention(dependencies, id),
    timeBudgetMs: STEP_TIME_BUDGET_MS,
  });
}
