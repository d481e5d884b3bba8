import { FieldPath } from 'firebase-admin/firestore';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { summarizePurchase } from './summarizePurchase';
import { hasCompletedCapture, type LedgerEntry, type LedgerRequest } from './supportSchemas';

const DEFAULT_PAGE_SIZE = 500;

type LedgerPage = { entries: LedgerEntry[]; cursor: LedgerRequest['cursor'] };

function getBookedAt({ payment }: StoredPurchase, entryType: LedgerEntry['entryType']): number {
  return (entryType === 'sale' ? payment.captureStartedAt : null) ?? payment.stateChangedAt;
}

async function readOrderNumber({ db }: Dependencies, purchase: StoredPurchase): Promise<string> {
  const order =
    purchase.kind === 'order' ? purchase : (await db.orders.doc(purchase.orderId).get()).data();
  return order?.orderNumber ?? '';
}

/** One page of sales or refunds. A refund belongs to the period in which it completed. */
export async function exportOrders(
  dependencies: Dependencies,
  { kind, entryType, startAt, endAt, cursor }: LedgerRequest,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<LedgerPage> {
  const collection = dependencies.db.purchases[kind];
  const timeField = entryType === 'sale' ? 'payment.captureStartedAt' : 'payment.stateChangedAt';
  const query = (
    entryType === 'sale' ? collection : collection.where('payment.state', '==', 'refunded')
  )
    .where(timeField, '>=', startAt)
    .where(timeField, '<', endAt)
    .orderBy(timeField)
    .orderBy(FieldPath.documentId())
    .limit(pageSize);
  const { docs } = await (cursor ? query.startAfter(cursor.bookedAt, cursor.id) : query).get();

  const entries = await Promise.all(
    docs.map(async (snapshot) => {
      const purchase = snapshot.data();
      return {
        ...summarizePurchase(purchase),
        entryType,
        bookedAt: getBookedAt(purchase, entryType),
        orderNumber: await readOrderNumber(dependencies, purchase),
      };
    }),
  );
  const lastEntry = entries.length === pageSize ? entries.at(-1) : undefined;
  return {
    entries: entries.filter(hasCompletedCapture),
    cursor: lastEntry ? { bookedAt: lastEntry.bookedAt, id: lastEntry.id } : null,
  };
}
