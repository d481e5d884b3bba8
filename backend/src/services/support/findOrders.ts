import { CodedError, EmailSchema, IdSchema } from '@farhop/core';
import pMap from 'p-map';
import * as v from 'valibot';

import type { Dependencies } from '../../dependencies';
import { readOrderDetails } from './readOrderDetails';
import type { OrderDetails } from './supportSchemas';

const MAX_ORDER_COUNT = 50;

/** Phones show an ICCID in groups, and some pad it with an F. */
const ICCID_PATTERN = /^(\d{19,20})F?$/;
const ORDER_NUMBER_PATTERN = /^(?:FH)?([0-9A-Z]{5})([0-9A-Z]{5})$/;
const CAPTURE_ID_PATTERN = /^[0-9A-Z]{17}$/;

async function findOrderIdsById({ db }: Dependencies, id: string): Promise<string[]> {
  const [topUp, esim] = await Promise.all([db.topUps.doc(id).get(), db.esims.doc(id).get()]);
  return [topUp.data()?.orderId ?? esim.data()?.orderId ?? id];
}

async function findOrderIdsByCapture({ db }: Dependencies, captureId: string): Promise<string[]> {
  const [orders, topUps] = await Promise.all([
    db.orders.where('payment.captureId', '==', captureId).get(),
    db.topUps.where('payment.captureId', '==', captureId).get(),
  ]);
  return [...orders.docs.map(({ id }) => id), ...topUps.docs.map((topUp) => topUp.data().orderId)];
}

async function findOrderIds(dependencies: Dependencies, query: string): Promise<string[]> {
  const { db } = dependencies;
  // A mail client copies an address as `Name <address>` or `mailto:address`.
  const email = v.safeParse(EmailSchema, query.replace(/^.*<|>$|^mailto:/gi, ''));
  if (email.success) {
    const { docs } = await db.orderContacts.where('email', '==', email.output).get();
    return docs.map(({ id }) => id);
  }
  const id = v.safeParse(IdSchema, query.toLowerCase());
  if (id.success) return findOrderIdsById(dependencies, id.output);

  const compactQuery = query.toUpperCase().replace(/[\s#-]/g, '');
  const iccid = ICCID_PATTERN.exec(compactQuery)?.[1];
  if (iccid) {
    const { docs } = await db.esims.where('iccid', '==', iccid).get();
    return docs.map((esim) => esim.data().orderId);
  }
  if (ORDER_NUMBER_PATTERN.test(compactQuery)) {
    const orderNumber = compactQuery.replace(ORDER_NUMBER_PATTERN, 'FH-$1-$2');
    const { docs } = await db.orders.where('orderNumber', '==', orderNumber).get();
    return docs.map(({ id }) => id);
  }
  if (CAPTURE_ID_PATTERN.test(compactQuery)) {
    return findOrderIdsByCapture(dependencies, compactQuery);
  }
  throw new CodedError(
    'invalidRequest',
    'query must be an e-mail address, order number, order id, ICCID or PayPal transaction id',
  );
}

/** Returns the newest matches first. `matchCount` includes those beyond the limit. */
export async function findOrders(
  dependencies: Dependencies,
  { query }: { query: string },
): Promise<{ orders: OrderDetails[]; matchCount: number }> {
  const orderIds = await findOrderIds(dependencies, query);
  const snapshots = await Promise.all(orderIds.map((id) => dependencies.db.orders.doc(id).get()));
  const matches = snapshots
    .flatMap((snapshot) => snapshot.data() ?? [])
    .sort((first, second) => second.createdAt - first.createdAt);
  const orders = await pMap(
    matches.slice(0, MAX_ORDER_COUNT),
    (order) => readOrderDetails(dependencies, order),
    { concurrency: 10 },
  );
  return { orders, matchCount: matches.length };
}
