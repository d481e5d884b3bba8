import { type ApiRequest, type ApiResponse, CodedError } from '@farhop/core';

import type { StoredTopUp } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';
import { requireHolder } from '../access/requireHolder';
import { readEsim } from '../esims/readEsim';
import { createPaymentProgress } from '../payments/paymentStates';
import { findTopUpQuoteErrorCode } from '../quotes/findTopUpQuoteErrorCode';
import { requireQuote } from '../quotes/storedQuotes';
import { assertPayable } from './assertPayable';
import { issueCheckoutUrl } from './checkoutKeys';

/** Until a capture starts, a repeated call updates `locale` of the same top-up. */
export async function createTopUp(
  dependencies: Dependencies,
  caller: Caller,
  { quoteId, locale }: ApiRequest<'createTopUp'>,
): Promise<ApiResponse<'createTopUp'>> {
  const { db, getNow } = dependencies;
  const quote = await requireQuote(dependencies, caller.uid, quoteId);
  if (quote.kind !== 'topUp') {
    throw new CodedError('invalidRequest', `quoteId ${quoteId} is the quote of an order`);
  }
  const [esim] = await Promise.all([
    readEsim(dependencies, quote.esimId),
    requireHolder(dependencies, caller, quote.esimId),
  ]);

  return db.firestore.runTransaction(async (transaction) => {
    const existingTopUp = (await transaction.get(db.topUps.doc(quoteId))).data();
    const now = getNow();
    assertPayable(quote, existingTopUp?.payment.state, now);
    // Only an early answer: the start of the capture repeats this check and locks the eSIM.
    const errorCode = findTopUpQuoteErrorCode(esim, quote, now);
    if (errorCode) throw new CodedError(errorCode, `quoteId ${quoteId} is refused: ${errorCode}`);

    const topUp: StoredTopUp = {
      kind: 'topUp',
      id: quoteId,
      esimId: esim.id,
      orderId: esim.orderId,
      createdAt: now,
      payment: { ...createPaymentProgress(quote, now), quote },
      ...existingTopUp,
      locale,
    };
    transaction.set(db.topUps.doc(quoteId), topUp);
    return { topUpId: quoteId, checkoutUrl: issueCheckoutUrl(dependencies, transaction, topUp) };
  });
}
