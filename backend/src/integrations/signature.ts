import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { MINUTE_MS } from '@farhop/core';

const REPLAY_WINDOW_MS = 5 * MINUTE_MS;
const TIMESTAMP_HEADER = 'farhop-timestamp';
const SIGNATURE_HEADER = 'farhop-signature';

type SignatureInput = { secret: string; rawBody: string; now: number };
export type SignedRequest = SignatureInput & { headers: IncomingHttpHeaders };

function calculateSignature(secret: string, timestamp: string, rawBody: string): string {
  return createHmac('sha256', secret).update(`${timestamp}.${rawBody}`).digest('hex');
}

/** The headers of a signed JSON request: a carrier callback or a push message (docs/carrier.md). */
export function createSignedHeaders({
  secret,
  rawBody,
  now,
}: SignatureInput): Record<string, string> {
  const timestamp = String(now);
  return {
    'content-type': 'application/json',
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: calculateSignature(secret, timestamp, rawBody),
  };
}

export function hasValidSignature({ secret, headers, rawBody, now }: SignedRequest): boolean {
  const timestamp = headers[TIMESTAMP_HEADER];
  const signature = headers[SIGNATURE_HEADER];
  if (typeof timestamp !== 'string' || typeof signature !== 'string') return false;

  const isRecent = Math.abs(now - Number(timestamp)) <= REPLAY_WINDOW_MS;
  const expected = Buffer.from(calculateSignature(secret, timestamp, rawBody));
  const received = Buffer.from(signature.toLowerCase());
  return isRecent && received.length === expected.length && timingSafeEqual(received, expected);
}
