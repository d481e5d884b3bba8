import { CodedError, type PaymentState, type Quote } from '@farhop/core';

import { UNCHARGED_STATES } from '../payments/paymentStates';
import { isQuoteExpired } from '../quotes/storedQuotes';

/** `state` is that of the purchase already made from `quote`, if there is one. */
export function assertPayable(quote: Quote, state: PaymentState | undefined, now: number): void {
  if (state !== undefined && state !== 'created') {
    // `quoteExpired` makes the app take a new quote, which is safe only if nothing was charged.
    const errorCode = UNCHARGED_STATES.includes(state) ? 'quoteExpired' : 'paymentAlreadyStarted';
    throw new CodedError(errorCode, `The payment of quoteId ${quote.id} is ${state}`);
  }
  if (isQuoteExpired(quote, now)) {
    throw new CodedError('quoteExpired', `quoteId ${quote.id} expired at ${quote.expiresAt}`);
  }
}
