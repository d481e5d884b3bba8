import type { EsimProvider } from '@farhop/backend/src/integrations/carrier/esimProvider';
import { IntegrationError } from '@farhop/backend/src/integrations/integrationError';
import { parseJsonOrNull } from '@farhop/backend/src/integrations/parseJson';

import { CarrierPlanSchema, CarrierTopUpSchema } from '../../../test/fakes/carrierRecords';
import { FAKE_CARRIER_API_KEY } from '../fakeCredentials';
import type { FakeRequest, FakeResponse, JsonResponse } from '../startHttpServer';

const PATH_PATTERN = /^\/esims\/([\w-]+)(?:\/(top-ups|profiles)\/([\w-]+))?$/;

const ERROR_STATUSES: Record<string, number> = {
  invalidRequest: 400,
  unauthorized: 401,
  notFound: 404,
  alreadyInstalled: 409,
  cancelled: 409,
  rejected: 422,
};

function buildErrorResponse(code: string, retryable = false): JsonResponse {
  return { status: ERROR_STATUSES[code] ?? 503, body: { code, retryable } };
}

async function callProvider(
  provider: EsimProvider,
  { method, url, rawBody }: FakeRequest,
): Promise<JsonResponse> {
  const [, esimId, collection = 'esims', childId = ''] = PATH_PATTERN.exec(url.pathname) ?? [];
  if (esimId === undefined) return buildErrorResponse('notFound');

  switch (`${method} ${collection}`) {
    case 'PUT esims': {
      const plan = parseJsonOrNull(CarrierPlanSchema, rawBody);
      if (plan === null) return buildErrorResponse('invalidRequest');
      const result = await provider.create(esimId, plan);
      return result.status === 'ready' ? { status: 200, body: result.profile } : { status: 202 };
    }
    case 'GET esims':
      return { status: 200, body: await provider.usage(esimId) };
    case 'DELETE esims': {
      const ifNotInstalled = url.searchParams.get('ifNotInstalled') === 'true';
      const { status } = await provider.cancelEsim(esimId, { ifNotInstalled });
      return status === 'cancelled' ? { status: 204 } : buildErrorResponse(status);
    }
    case 'PUT top-ups': {
      const totals = parseJsonOrNull(CarrierTopUpSchema, rawBody);
      if (totals === null) return buildErrorResponse('invalidRequest');
      const { status } = await provider.topUp(esimId, childId, totals);
      return { status: status === 'applied' ? 204 : 202 };
    }
    case 'DELETE top-ups':
      await provider.cancelTopUp(esimId, childId);
      return { status: 204 };
    case 'PUT profiles':
      return { status: 200, body: await provider.replaceProfile(esimId, childId) };
    default:
      return buildErrorResponse('notFound');
  }
}

/** Serves `provider` over the HTTP contract of docs/carrier.md. */
export async function handleCarrierRequest(
  provider: EsimProvider,
  request: FakeRequest,
): Promise<FakeResponse> {
  if (request.headers.authorization !== `Bearer ${FAKE_CARRIER_API_KEY}`) {
    return buildErrorResponse('unauthorized');
  }
  try {
    return await callProvider(provider, request);
  } catch (error) {
    if (!(error instanceof IntegrationError)) throw error;
    return error.code === 'timeout'
      ? 'dropConnection'
      : buildErrorResponse(error.code, error.isRetryable);
  }
}
