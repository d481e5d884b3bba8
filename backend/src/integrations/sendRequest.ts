import * as v from 'valibot';

import { IntegrationError } from './integrationError';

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
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), response.bodyText);
  if (result.success) return result.output;

  // Valibot's own message quotes the received value, which can be a secret.
  const fieldPath = v.getDotPath(result.issues[0]) ?? 'body';
  throw new IntegrationError(
    `Response with status ${response.status} has an invalid ${fieldPath}`,
    {
      code: 'invalidResponse',
      isRetryable: true,
    },
  );
}
