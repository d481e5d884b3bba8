import { type ErrorCode, type Esim, findTopUpErrorCode, type TopUpQuote } from '@farhop/core';

/** Returns why `quote` cannot be paid for `esim` at `now`, or null if it can. */
export function findTopUpQuoteErrorCode(
  esim: Esim,
  quote: TopUpQuote,
  now: number,
): ErrorCode | null {
  if (esim.planRevision !== quote.planRevision) return 'quoteStale';
  const errorCode = findTopUpErrorCode(esim, quote, now);
  return errorCode ?? (esim.pendingTopUpId === null ? null : 'topUpInProgress');
}
