import { SECOND_MS } from '@farhop/core';
import * as v from 'valibot';

import { IntegrationError } from './integrationError';
import { parseServiceData } from './parseJson';

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

export type HttpResponse = { status: number; headers: Headers; bodyText: string };

/** Reads the whole response within `timeoutMs`. Any status resolves; no response throws. */
export async function sendRequest(
  url: string,
  { timeoutMs, ...init }: RequestInit & { timeoutMs: number },
): Promise<HttpResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal, redirect: 'error' });
    return { status: response.status, headers: response.headers, bodyText: await response.text() };
  } catch {
    const code = signal.aborted ? 'timeout' : 'network';
    throw new IntegrationError(`${init.method ?? 'GET'} ${new URL(url).pathname} failed: ${code}`, {
      code,
      isRetryable: true,
    });
  }
}

export function parseResponseBody<Output>(
  schema: v.GenericSchema<unknown, Output>,
  response: HttpResponse,
): Output {
  const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
  return parseServiceData(jsonSchema, response.bodyText, `Response with status ${response.status}`);
}

export function isSuccessResponse({ status }: HttpResponse): boolean {
  return status >= 200 && status < 300;
}

/** `serviceError` is what the response body reports; the HTTP status fills in the rest. */
export function createResponseError(
  operation: string,
  { status, headers }: HttpResponse,
  serviceError: { code?: string; isRetryable?: boolean } = {},
): IntegrationError {
  const {
    code = `http${status}`,
    isRetryable = status === 408 || status === 429 || status >= 500,
  } = serviceError;
  const retryAfterSeconds = Number(headers.get('retry-after'));
  return new IntegrationError(`${operation} failed with status ${status}: ${code}`, {
    code,
    isRetryable,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * SECOND_MS : null,
  });
}
