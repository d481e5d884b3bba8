import { IntegrationError } from '../integrationError';
import { parseJsonOrNull } from '../parseJson';
import {
  createResponseError,
  DEFAULT_TIMEOUT_MS,
  type HttpResponse,
  isSuccessResponse,
  parseResponseBody,
  sendRequest,
} from '../sendRequest';
import {
  ErrorResponseSchema,
  ProfileResponseSchema,
  UsageResponseSchema,
} from './carrierResponses';
import type { EsimProvider } from './esimProvider';

export type HttpEsimProviderOptions = { baseUrl: string; apiKey: string; timeoutMs?: number };

const PENDING_STATUS = 202;

/** The `EsimProvider` for a carrier that implements the HTTP contract of docs/carrier.md. */
export function createHttpEsimProvider({
  baseUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpEsimProviderOptions): EsimProvider {
  async function callCarrier(method: string, path: string, body?: object): Promise<HttpResponse> {
    const response = await sendRequest(`${baseUrl.replace(/\/$/, '')}${path}`, {
      method,
      headers: { authorization: `Bearer ${apiKey}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
      timeoutMs,
    });
    if (isSuccessResponse(response)) return response;

    const error = parseJsonOrNull(ErrorResponseSchema, response.bodyText);
    throw createResponseError(`${method} ${path}`, response, {
      code: error?.code,
      isRetryable: error?.retryable,
    });
  }

  /** For methods without a pending result: a 202 must not be taken for completion. */
  async function callCarrierToCompletion(method: string, path: string): Promise<HttpResponse> {
    const response = await callCarrier(method, path);
    if (response.status !== PENDING_STATUS) return response;
    throw createResponseError(`${method} ${path}`, response, {
      code: 'pending',
      isRetryable: true,
    });
  }

  return {
    async create(esimId, plan) {
      const response = await callCarrier('PUT', `/esims/${esimId}`, plan);
      if (response.status === PENDING_STATUS) return { status: 'pending' };
      return { status: 'ready', profile: parseResponseBody(ProfileResponseSchema, response) };
    },

    async topUp(esimId, topUpId, totals) {
      const response = await callCarrier('PUT', `/esims/${esimId}/top-ups/${topUpId}`, totals);
      return { status: response.status === PENDING_STATUS ? 'pending' : 'applied' };
    },

    async usage(esimId) {
      const response = await callCarrierToCompletion('GET', `/esims/${esimId}`);
      return parseResponseBody(UsageResponseSchema, response);
    },

    async cancelEsim(esimId, { ifNotInstalled }) {
      const query = ifNotInstalled ? '?ifNotInstalled=true' : '';
      try {
        await callCarrierToCompletion('DELETE', `/esims/${esimId}${query}`);
        return { status: 'cancelled' };
      } catch (error) {
        const isInstalled = error instanceof IntegrationError && error.code === 'alreadyInstalled';
        if (ifNotInstalled && isInstalled) return { status: 'alreadyInstalled' };
        throw error;
      }
    },

    async cancelTopUp(esimId, topUpId) {
      await callCarrierToCompletion('DELETE', `/esims/${esimId}/top-ups/${topUpId}`);
    },

    async replaceProfile(esimId, profileId) {
      const response = await callCarrierToCompletion(
        'PUT',
        `/esims/${esimId}/profiles/${profileId}`,
      );
      return parseResponseBody(ProfileResponseSchema, response);
    },
  };
}
