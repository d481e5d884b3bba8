import {
  type ApiRequest,
  calculateEsimTopUpPrice,
  CodedError,
  resolveStops,
  type TopUpQuote,
} from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';
import { requireHolder } from '../access/requireHolder';
import { getCatalog } from '../catalog/getCatalog';
import { syncUsage } from '../esims/syncUsage';
import { findTopUpQuoteErrorCode } from './findTopUpQuoteErrorCode';
import { createQuoteFields, saveQuote } from './storedQuotes';

export async function createTopUpQuote(
  dependencies: Dependencies,
  caller: Caller,
  { esimId, addGb, addDays, addStops }: ApiRequest<'createTopUpQuote'>,
): Promise<TopUpQuote> {
  const [catalog] = await Promise.all([
    getCatalog(dependencies),
    requireHolder(dependencies, caller, esimId),
  ]);
  const additions = { addGb, addDays, addStops: resolveStops(catalog, addStops) };
  // The price depends on the remaining data, so a stale balance would overcharge.
  const esim = await syncUsage(dependencies, esimId);

  const now = dependencies.getNow();
  const quote: TopUpQuote = {
    ...createQuoteFields(now),
    ...additions,
    kind: 'topUp',
    esimId,
    planRevision: esim.planRevision,
    price: calculateEsimTopUpPrice(esim, catalog, additions, now),
    currency: esim.currency,
  };
  const errorCode = findTopUpQuoteErrorCode(esim, quote, now);
  if (errorCode) {
    throw new CodedError(
      errorCode,
      `esimId ${esimId} cannot take addGb ${addGb}, addDays ${addDays} and ${addStops.length} addStops: ${errorCode}`,
    );
  }
  await saveQuote(dependencies, caller.uid, quote);
  return quote;
}
