import { randomUUID } from 'node:crypto';

import { HOUR_MS, SECOND_MS } from '@farhop/core';

import { FAKE_PAYPAL_CREDENTIALS } from '../fakeCredentials';
import type { FakeRequest, JsonResponse } from '../startHttpServer';

const TOKEN_LIFETIME_MS = 9 * HOUR_MS;

export type AccessTokens = {
  createToken: (request: FakeRequest) => JsonResponse;
  isAuthenticated: (request: FakeRequest) => boolean;
  expireAccessTokens: () => void;
};

export function createAccessTokens(getNow: () => number): AccessTokens {
  const expiryByAuthorization = new Map<string, number>();

  return {
    createToken({ headers, rawBody }) {
      const { clientId, clientSecret } = FAKE_PAYPAL_CREDENTIALS;
      if (headers.authorization !== `Basic ${btoa(`${clientId}:${clientSecret}`)}`) {
        return { status: 401, body: { error: 'invalid_client' } };
      }
      if (new URLSearchParams(rawBody).get('grant_type') !== 'client_credentials') {
        return { status: 400, body: { error: 'unsupported_grant_type' } };
      }
      const token = randomUUID();
      expiryByAuthorization.set(`Bearer ${token}`, getNow() + TOKEN_LIFETIME_MS);
      return {
        status: 200,
        body: {
          access_token: token,
          token_type: 'Bearer',
          expires_in: TOKEN_LIFETIME_MS / SECOND_MS,
        },
      };
    },
    isAuthenticated: ({ headers }) =>
      getNow() < (expiryByAuthorization.get(headers.authorization ?? '') ?? 0),
    expireAccessTokens: () => expiryByAuthorization.clear(),
  };
}
