import {
  type ApiRequest,
  calculatePlanPrice,
  type Catalog,
  type PlanQuote,
  resolveStops,
} from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';
import { findCachedCatalog, getCatalog } from '../catalog/getCatalog';
import { createQuoteFields, saveQuote } from './storedQuotes';

async function issueQuote(
  dependencies: Dependencies,
  caller: Caller,
  request: ApiRequest<'createQuote'>,
  catalog: Catalog,
): Promise<PlanQuote> {
  const plan = {
    stops: resolveStops(catalog, request.stops),
    dataGb: request.dataGb,
    days: request.days,
  };
  const quote: PlanQuote = {
    ...createQuoteFields(dependencies.getNow()),
    ...plan,
    kind: 'order',
    price: calculatePlanPrice(plan),
    currency: catalog.currency,
  };
  await saveQuote(dependencies, caller.uid, quote);
  return quote;
}

/**
 * Saves a quote from the cached catalog while it checks that the cache is current, which takes one
 * round trip instead of two. A quote from a stale cache is never returned, so nobody learns its id.
 */
export async function createQuote(
  dependencies: Dependencies,
  caller: Caller,
  request: ApiRequest<'createQuote'>,
): Promise<PlanQuote> {
  const cachedCatalog = findCachedCatalog(dependencies);
  const optimisticQuote = cachedCatalog && issueQuote(dependencies, caller, request, cachedCatalog);
  // A refusal counts only if the cache turns out to be current.
  const [catalog] = await Promise.all([
    getCatalog(dependencies),
    Promise.allSettled([optimisticQuote]),
  ]);
  return optimisticQuote && catalog === cachedCatalog
    ? optimisticQuote
    : issueQuote(dependencies, caller, request, catalog);
}
