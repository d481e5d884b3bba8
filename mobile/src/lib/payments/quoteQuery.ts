import { type ApiRequest, MINUTE_MS, type Quote, QUOTE_LIFETIME_MS } from '@farhop/core';
import type { UseQueryOptions } from '@tanstack/react-query';

import { CATALOG_QUERY_KEY } from '../catalog';
import { requestAsHolder } from '../esims/esimAccess';
import { hasErrorCode } from '../failures';
import { queryClient } from '../queryClient';
import type { Services } from '../services';

export type QuoteRequest = ApiRequest<'createQuote'> | ApiRequest<'createTopUpQuote'>;

/** A quote is renewed early enough to leave time for paying on the checkout page. */
const QUOTE_STALE_TIME_MS = QUOTE_LIFETIME_MS - 10 * MINUTE_MS;

async function requestQuote(services: Services, request: QuoteRequest): Promise<Quote> {
  if ('esimId' in request) {
    return requestAsHolder(services, request.esimId, (backend) =>
      backend.callFunction('createTopUpQuote', request),
    );
  }
  return (await services.loadBackend()).callFunction('createQuote', request);
}

async function fetchQuote(services: Services, request: QuoteRequest): Promise<Quote> {
  try {
    return await requestQuote(services, request);
  } catch (error) {
    if (hasErrorCode(error, 'unknownCountry', 'unknownNetwork')) {
      void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY });
    }
    throw error;
  }
}

/** The request is the cache key, so a late reply never replaces the quote of a newer request. */
export function createQuoteQuery(
  services: Services,
  request: QuoteRequest,
): UseQueryOptions<Quote> {
  return {
    queryKey: ['quote', request],
    queryFn: () => fetchQuote(services, request),
    staleTime: QUOTE_STALE_TIME_MS,
  };
}

/** Marks every quote as stale. The next payment attempt then takes a new one. */
export function invalidateQuotes(refetchType: 'active' | 'none'): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['quote'], refetchType });
}
