import { type ApiRequest, calculatePlanPrice, type PlanQuote, resolveStops } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';
import { getCatalog } from '../catalog/getCatalog';
import { createQuoteFields, saveQuote } from './storedQuotes';

export async function createQuote(
  dependencies: Dependencies,
  caller: Caller,
  request: ApiRequest<'createQuote'>,
): Promise<PlanQuote> {
  const catalog = await getCatalog(dependencies);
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
