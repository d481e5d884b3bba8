import { calculateRemainingDays, type Esim, getEsimStatus } from '@farhop/core';

import type { StoredOrder } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { summarizePurchase } from './summarizePurchase';
import type { EsimSummary, OrderDetails } from './supportSchemas';

function summarizeEsim(esim: Esim, now: number): EsimSummary {
  return {
    id: esim.id,
    iccid: esim.iccid,
    status: getEsimStatus(esim, now),
    stops: esim.stops.map(({ countryCode, networks }) => ({
      countryCode,
      networkNames: networks.map(({ name }) => name),
    })),
    totalMb: esim.totalMb,
    usedMb: esim.usedMb,
    remainingDays: calculateRemainingDays(esim, now),
    installedAt: esim.installedAt,
    firstConnectedAt: esim.firstConnectedAt,
    expiresAt: esim.expiresAt,
    cancelledAt: esim.cancelledAt,
    profileReplacementCount: esim.profileReplacementCount,
  };
}

function sortOldestFirst<Item extends { createdAt: number }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => first.createdAt - second.createdAt);
}

export async function readOrderDetails(
  { db, getNow }: Dependencies,
  order: StoredOrder,
): Promise<OrderDetails> {
  const [contactSnapshot, esimSnapshot, topUps, emails, auditRecords] = await Promise.all([
    db.orderContacts.doc(order.id).get(),
    db.esims.doc(order.esimId).get(),
    db.topUps.where('orderId', '==', order.id).get(),
    db.emails.where('request.orderId', '==', order.id).get(),
    db.auditRecords.where('orderId', '==', order.id).get(),
  ]);
  const contact = contactSnapshot.data();
  const esim = esimSnapshot.data();
  return {
    ...summarizePurchase(order),
    orderNumber: order.orderNumber,
    email: contact?.email ?? null,
    isBlocked: contact?.isBlocked ?? false,
    esim: esim ? summarizeEsim(esim, getNow()) : null,
    topUps: sortOldestFirst(topUps.docs.map((snapshot) => summarizePurchase(snapshot.data()))),
    emails: sortOldestFirst(
      emails.docs.map((snapshot) => {
        const { request, state } = snapshot.data();
        return { kind: request.kind, state, createdAt: snapshot.createTime.toMillis() };
      }),
    ),
    auditRecords: sortOldestFirst(auditRecords.docs.map((snapshot) => snapshot.data())),
  };
}
