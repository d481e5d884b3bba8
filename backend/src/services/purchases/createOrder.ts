import { randomUUID } from 'node:crypto';

import {
  type ApiRequest,
  type ApiResponse,
  CodedError,
  DAY_MS,
  type Locale,
  type PlanQuote,
} from '@farhop/core';

import type { StoredOrder } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';
import { issueAccessToken } from '../access/accessTokens';
import { createPaymentProgress } from '../payments/paymentStates';
import { requireQuote } from '../quotes/storedQuotes';
import { assertPayable } from './assertPayable';
import { issueCheckoutUrl } from './checkoutKeys';
import { generateOrderNumber } from './generateOrderNumber';

function buildOrder(quote: PlanQuote, locale: Locale, now: number): StoredOrder {
  return {
    kind: 'order',
    id: quote.id,
    esimId: randomUUID(),
    orderNumber: generateOrderNumber(),
    locale,
    createdAt: now,
    payment: { ...createPaymentProgress(quote, now), quote },
  };
}

/** Until a capture starts, a repeated call updates `email` and `locale` of the same order. */
export async function createOrder(
  dependencies: Dependencies,
  caller: Caller,
  { quoteId, email, locale }: ApiRequest<'createOrder'>,
): Promise<ApiResponse<'createOrder'>> {
  const { db, getNow } = dependencies;
  const quote = await requireQuote(dependencies, caller.uid, quoteId);
  if (quote.kind !== 'order') {
    throw new CodedError('invalidRequest', `quoteId ${quoteId} is the quote of a top-up`);
  }

  return db.firestore.runTransaction(async (transaction) => {
    const existingOrder = (await transaction.get(db.orders.doc(quoteId))).data();
    const now = getNow();
    assertPayable(quote, existingOrder?.payment.state, now);

    const order = existingOrder ? { ...existingOrder, locale } : buildOrder(quote, locale, now);
    const ids = { orderId: order.id, esimId: order.esimId };
    transaction.set(db.orders.doc(order.id), order);
    transaction.set(db.orderContacts.doc(order.id), {
      ...ids,
      email,
      isBlocked: false,
      nextRetentionCheckAt: now + DAY_MS,
    });
    return {
      ...ids,
      accessToken: issueAccessToken(dependencies, transaction, { ...ids, accessLevel: 'buyer' }),
      checkoutUrl: issueCheckoutUrl(dependencies, transaction, order),
    };
  });
}
