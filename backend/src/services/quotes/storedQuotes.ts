import { randomUUID } from 'node:crypto';

import { CodedError, DAY_MS, type Quote, QUOTE_LIFETIME_MS } from '@farhop/core';
import { Timestamp } from 'firebase-admin/firestore';

import type { Dependencies } from '../../dependencies';

/** An expired quote is kept for a while, so that its use gets `quoteExpired` and not `notFound`. */
const EXPIRED_QUOTE_RETENTION_MS = 7 * DAY_MS;

export function createQuoteFields(now: number): Pick<Quote, 'id' | 'expiresAt'> {
  return { id: randomUUID(), expiresAt: now + QUOTE_LIFETIME_MS };
}

export function isQuoteExpired(quote: Quote, now: number): boolean {
  return now >= quote.expiresAt;
}

export async function saveQuote({ db }: Dependencies, uid: string, quote: Quote): Promise<void> {
  const deleteAt = Timestamp.fromMillis(quote.expiresAt + EXPIRED_QUOTE_RETENTION_MS);
  await db.quotes.doc(quote.id).create({ quote, uid, deleteAt });
}

/** A quote never changes, so it can be read outside the transaction that uses it. */
export async function requireQuote(
  { db }: Dependencies,
  uid: string,
  quoteId: string,
): Promise<Quote> {
  const storedQuote = (await db.quotes.doc(quoteId).get()).data();
  if (!storedQuote) throw new CodedError('notFound', `quoteId ${quoteId} does not exist`);
  if (storedQuote.uid !== uid) {
    throw new CodedError('permissionDenied', `quoteId ${quoteId} belongs to another user`);
  }
  return storedQuote.quote;
}
