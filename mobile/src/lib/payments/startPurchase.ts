import type { Quote } from '@farhop/core';

import { requestAsHolder } from '../esims/esimAccess';
import { writeGrant } from '../esims/esimStorage';
import { hasErrorCode } from '../failures';
import { requireLocalizer } from '../localization';
import { preferences } from '../preferences';
import { queryClient } from '../queryClient';
import type { Services } from '../services';
import { addPendingPurchase, type PendingPurchase } from './pendingPurchases';
import { createQuoteQuery, invalidateQuotes, type QuoteRequest } from './quoteQuery';

export type StartedPurchase = { purchase: PendingPurchase; checkoutUrl: string };

export type PurchaseInput = {
  request: QuoteRequest;
  /** The total on the Pay button. */
  displayedTotalCents: number;
  /** Orders only. */
  email?: string;
};

async function createPurchase(
  services: Services,
  quote: Quote,
  email = '',
): Promise<StartedPurchase> {
  const { locale } = requireLocalizer();
  if (quote.kind === 'topUp') {
    const { topUpId, checkoutUrl } = await requestAsHolder(services, quote.esimId, (backend) =>
      backend.callFunction('createTopUp', { quoteId: quote.id, locale }),
    );
    return { purchase: { kind: 'topUp', id: topUpId, esimId: quote.esimId }, checkoutUrl };
  }

  const backend = await services.loadBackend();
  const order = await backend.callFunction('createOrder', { quoteId: quote.id, email, locale });
  const { orderId, esimId, accessToken, checkoutUrl } = order;
  await writeGrant(services.secureStorage, esimId, { accessToken, orderId, accessLevel: 'buyer' });
  // From its first order on, the shop's locale no longer follows the phone's.
  await preferences.update({ locale });
  return { purchase: { kind: 'order', id: orderId, esimId }, checkoutUrl };
}

async function purchaseAtDisplayedTotal(
  services: Services,
  input: PurchaseInput,
): Promise<StartedPurchase | null> {
  const quoteQuery = createQuoteQuery(services, input.request);
  const quote = await queryClient.fetchQuery({ ...quoteQuery, networkMode: 'always' });
  if (quote.price.totalCents !== input.displayedTotalCents) return null;

  try {
    const started = await createPurchase(services, quote, input.email);
    // Stored before the page opens, so that the app can resume after it is killed.
    await addPendingPurchase(started.purchase);
    return started;
  } finally {
    await invalidateQuotes('none');
  }
}

/**
 * Creates the order or top-up, and renews its quote silently if necessary.
 * Resolves with null if the renewed total differs from the displayed one.
 */
export async function startPurchase(
  services: Services,
  input: PurchaseInput,
): Promise<StartedPurchase | null> {
  try {
    return await purchaseAtDisplayedTotal(services, input);
  } catch (error) {
    if (!hasErrorCode(error, 'quoteExpired', 'quoteStale', 'notFound')) throw error;
    return purchaseAtDisplayedTotal(services, input);
  }
}
