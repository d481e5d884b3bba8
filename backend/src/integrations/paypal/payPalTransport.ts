import { MINUTE_MS, SECOND_MS } from '@farhop/core';
import type * as v from 'valibot';

import { parseJsonOrNull } from '../parseJson';
import {
  createResponseError,
  DEFAULT_TIMEOUT_MS,
  type HttpResponse,
  isSuccessResponse,
  parseResponseBody,
  sendRequest,
} from '../sendRequest';
import { AccessTokenSchema, ErrorCodeSchema } from './payPalResponses';

export type PayPalTransportOptions = {
  /** `https://api-m.paypal.com`, or `https://api-m.sandbox.paypal.com`. */
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  timeoutMs?: number;
  getNow?: () => number;
};

type PayPalRequest = { method: 'GET' | 'POST'; path: string; body?: string; requestId?: string };
export type CallPayPal = (request: PayPalRequest) => Promise<HttpResponse>;

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;

export function findErrorCode(response: HttpResponse): string | null {
  return parseJsonOrNull(ErrorCodeSchema, response.bodyText);
}

/** Returns the validated body of a 2xx response, and throws PayPal's error code for any other. */
export function parsePayPalResponse<Output>(
  operation: string,
  schema: v.GenericSchema<unknown, Output>,
  response: HttpResponse,
): Output {
  if (isSuccessResponse(response)) return parseResponseBody(schema, response);
  throw createResponseError(`PayPal ${operation}`, response, {
    code: findErrorCode(response) ?? undefined,
    // 409 is PREVIOUS_REQUEST_IN_PROGRESS.
    isRetryable: response.status === 409 ? true : undefined,
  });
}

/** Sends authenticated requests. It caches the OAuth token and renews it once on a 401. */
export function createPayPalTransport({
  baseUrl,
  clientId,
  clientSecret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  getNow = Date.now,
}: PayPalTransportOptions): CallPayPal {
  let cachedToken: { value: string; expiresAt: number } | null = null;
  let pendingToken: Promise<string> | null = null;

  async function fetchToken(): Promise<string> {
    const response = await sendRequest(new URL('/v1/oauth2/token', baseUrl).href, {
      method: 'POST',
      headers: {
        authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: 'grant_type=client_credentials',
      timeoutMs,
    });
    const token = parsePayPalResponse('createToken', AccessTokenSchema, response);
    const expiresAt = getNow() + token.expires_in * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS;
    cachedToken = { value: token.access_token, expiresAt };
    return token.access_token;
  }

  /** Concurrent callers share one token request. */
  function renewToken(): Promise<string> {
    pendingToken ??= fetchToken().finally(() => {
      pendingToken = null;
    });
    return pendingToken;
  }

  function sendWithToken(
    token: string,
    { method, path, body, requestId }: PayPalRequest,
  ): Promise<HttpResponse> {
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      prefer: 'return=representation',
      ...(requestId !== undefined && { 'paypal-request-id': requestId }),
    };
    return sendRequest(new URL(path, baseUrl).href, { method, headers, body, timeoutMs });
  }

  return async (request) => {
    const token =
      cachedToken && getNow() < cachedToken.expiresAt ? cachedToken.value : await renewToken();
    const response = await sendWithToken(token, request);
    return response.status === 401 ? sendWithToken(await renewToken(), request) : response;
  };
}
