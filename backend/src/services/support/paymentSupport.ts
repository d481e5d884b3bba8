import { CodedError, type PurchaseKey } from '@farhop/core';

import type { Actor } from '../../db/auditRecord';
import type { Dependencies } from '../../dependencies';
import { dismissIncidents, listPaymentsForReview } from '../payments/paymentReview';
import { refundOrder } from '../payments/refundOrder';
import { summarizePurchase } from './summarizePurchase';
import { hasCompletedCapture, type PurchaseSummary } from './supportSchemas';
import { commitAuditRecord } from './writeAuditRecord';

/** Returns the order and its charged top-ups. The payment job finishes any that is `refunding`. */
export async function refundOrderAsOperator(
  dependencies: Dependencies,
  actor: Actor,
  { orderId }: { orderId: string },
): Promise<{ purchases: PurchaseSummary[] }> {
  const order = await refundOrder(dependencies, { orderId, reason: 'cancelledByOperator' });
  await commitAuditRecord(dependencies, { actor, action: 'refundOrder', orderId });
  const topUps = await dependencies.db.topUps.where('orderId', '==', orderId).get();
  const purchases = [order, ...topUps.docs.map((topUp) => topUp.data())].map(summarizePurchase);
  return { purchases: purchases.filter(hasCompletedCapture) };
}

export async function listUnresolvedPayments(
  dependencies: Dependencies,
): Promise<{ payments: (PurchaseSummary & { reviewReasons: string[] })[] }> {
  const payments = await listPaymentsForReview(dependencies);
  return {
    payments: payments.map(({ purchase, reasons }) => ({
      ...summarizePurchase(purchase),
      reviewReasons: reasons,
    })),
  };
}

export async function dismissIncidentsAsOperator(
  dependencies: Dependencies,
  actor: Actor,
  key: PurchaseKey,
): Promise<Record<string, never>> {
  const purchase = (await dependencies.db.purchases[key.kind].doc(key.id).get()).data();
  if (!purchase || purchase.payment.incidents.length === 0) {
    throw new CodedError('notFound', `${key.kind} ${key.id} has no incident`);
  }
  const { orderId, incidents } = summarizePurchase(purchase);
  await dismissIncidents(dependencies, key);
  await commitAuditRecord(dependencies, {
    actor,
    action: 'dismissIncidents',
    orderId,
    detail: `${key.kind} ${key.id}: ${incidents.join(', ')}`,
  });
  return {};
}
