import { describe, expect, it } from 'vitest';

import { createSignedHeaders } from '../signature';
import { verifyCarrierSignature } from './carrierCallback';

/** The example of docs/carrier.md. Its signature was calculated with OpenSSL. */
const REQUEST = {
  secret: 'secret',
  now: 1_800_000_000_000,
  rawBody: '{"eventId":"event-1","esimId":"7d9f3c1e-52b8-4a06-9c34-0e6f1a2b3c4d"}',
  headers: {
    'farhop-timestamp': '1800000000000',
    'farhop-signature': 'd577d7c742cb87effb79f034d13472f9d9370014d3a3ded7e7b006729acec33b',
  },
};

describe('verifyCarrierSignature', () => {
  it.each([0, 300_000])('returns a signed callback that is %i ms old', (ageMs) => {
    expect(verifyCarrierSignature({ ...REQUEST, now: REQUEST.now + ageMs })).toEqual({
      eventId: 'event-1',
      esimId: '7d9f3c1e-52b8-4a06-9c34-0e6f1a2b3c4d',
    });
  });

  it.each([
    ['another secret', { secret: 'other' }],
    ['a changed body', { rawBody: REQUEST.rawBody.replace('event-1', 'event-2') }],
    [
      'a changed timestamp',
      { headers: { ...REQUEST.headers, 'farhop-timestamp': '1800000000001' } },
    ],
    ['a truncated signature', { headers: { ...REQUEST.headers, 'farhop-signature': 'ab' } }],
    ['no headers', { headers: {} }],
    ['a timestamp over 5 minutes old', { now: REQUEST.now + 300_001 }],
    ['a timestamp over 5 minutes ahead', { now: REQUEST.now - 300_001 }],
  ])('rejects %s', (_name, overrides) => {
    expect(verifyCarrierSignature({ ...REQUEST, ...overrides })).toBeNull();
  });

  it('rejects a signed body whose esimId is not a UUID', () => {
    const request = { ...REQUEST, rawBody: '{"eventId":"event-1","esimId":"a/b"}' };
    expect(
      verifyCarrierSignature({ ...request, headers: createSignedHeaders(request) }),
    ).toBeNull();
  });
});
