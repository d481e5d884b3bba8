import { getDataLevel, hasEsimEnded, loadLocalizer } from '@farhop/core';

import type { EmailRequest } from '../../db/emailCollections';
import type { Dependencies } from '../../dependencies';
import { buildEsimContent, buildRefundContent, type EmailContent } from '../../emails/emailContent';

/** Describes the order as it is now. Returns null if the e-mail has become obsolete. */
export async function loadEmailContent(
  { db, getNow }: Dependencies,
  request: EmailRequest,
): Promise<EmailContent | null> {
  const order = (await db.orders.doc(request.orderId).get()).data();
  if (!order) return null;

  const topUpId = 'topUpId' in request ? request.topUpId : null;
  const purchase = topUpId === null ? order : (await db.topUps.doc(topUpId).get()).data();
  if (!purchase) return null;

  // The recipient is the buyer, whose language can differ from that of a companion's top-up.
  const localizer = await loadLocalizer(order.locale);
  if (request.kind === 'refund') return buildRefundContent(localizer, purchase, order.orderNumber);

  const esim = (await db.esims.doc(order.esimId).get()).data();
  if (!esim || esim.cancelledAt !== null) return null;
  const isRunningLow = getDataLevel(esim) === 'critical' && !hasEsimEnded(esim, getNow());
  if (request.kind === 'data10' && !isRunningLow) return null;
  return buildEsimContent(localizer, request.kind, esim, purchase);
}
