import type { Quote } from '@farhop/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { ConnectionError } from '../lib/backend/connectionError';
import { createQuoteQuery, type QuoteRequest } from '../lib/payments/quoteQuery';
import { useIsOnline } from './useIsOnline';

const DEBOUNCE_MS = 300;

export type QuoteState = {
  /** The server's quote for exactly this request. Show the local preview while it is undefined. */
  quote: Quote | undefined;
  /** No connection, or one that hangs. */
  isOffline: boolean;
  error: Error | null;
  refetch: () => void;
};

/** Quotes a plan or a top-up. A burst of changes to `request` makes one call. */
export function useQuote(request: QuoteRequest, { isEnabled = true } = {}): QuoteState {
  const requestKey = JSON.stringify(request);
  const [settledKey, setSettledKey] = useState(requestKey);
  useEffect(() => {
    if (settledKey === requestKey) return;
    const timer = setTimeout(() => setSettledKey(requestKey), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [settledKey, requestKey]);

  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    ...createQuoteQuery(useServices(), request),
    enabled: isEnabled && settledKey === requestKey,
  });
  return {
    quote: data,
    isOffline: !isOnline || error instanceof ConnectionError,
    error,
    refetch: () => void refetch(),
  };
}
