import * as v from 'valibot';

import type { FaultList } from '../../../test/fakes/faultList';
import type { FakeRequest, FakeResponse, JsonResponse } from '../startHttpServer';
import type { AccessTokens } from './accessTokens';
import { hasValidWebhookSignature, listEvents } from './events';
import { FakePayPalError } from './fakePayPalError';
import { OrderRequestSchema } from './orderRequest';
import { captureOrder, createOrder, type CreationResult } from './orders';
import { parseRequestBody } from './parseRequestBody';
import {
  getFaultScopes,
  type PayPalFault,
  type PayPalMethod,
  respondWithFault,
} from './payPalFaults';
import {
  buildOrderResource,
  buildRefundResource,
  buildStandaloneCaptureResource,
} from './payPalResources';
import {
  getCaptureRecord,
  getOrderRecord,
  getRefundRecord,
  type PayPalContext,
} from './payPalState';
import { refundCapture } from './refunds';

export type PayPalApi = {
  context: PayPalContext;
  accessTokens: AccessTokens;
  takeFault: FaultList<PayPalFault>['takeFault'];
};

type ApiCall = {
  method: PayPalMethod;
  request: FakeRequest;
  pathId: string;
  fault: PayPalFault | null;
};

const ROUTES: { method: PayPalMethod; pattern: RegExp }[] = [
  { method: 'createToken', pattern: /^POST \/v1\/oauth2\/token$/ },
  { method: 'createOrder', pattern: /^POST \/v2\/checkout\/orders$/ },
  { method: 'getOrder', pattern: /^GET \/v2\/checkout\/orders\/(\w+)$/ },
  { method: 'captureOrder', pattern: /^POST \/v2\/checkout\/orders\/(\w+)\/capture$/ },
  { method: 'getCapture', pattern: /^GET \/v2\/payments\/captures\/(\w+)$/ },
  { method: 'refundCapture', pattern: /^POST \/v2\/payments\/captures\/(\w+)\/refund$/ },
  { method: 'getRefund', pattern: /^GET \/v2\/payments\/refunds\/(\w+)$/ },
  { method: 'verifyWebhook', pattern: /^POST \/v1\/notifications\/verify-webhook-signature$/ },
  { method: 'listEvents', pattern: /^GET \/v1\/notifications\/webhooks-events$/ },
];

const MAX_REQUEST_ID_LENGTH = 108;

/** The shop only captures and refunds in full, so the stand-in accepts no fields for either. */
const EmptyBodySchema = v.strictObject({});

function getRequestId({ headers }: FakeRequest): string | null {
  const requestId = headers['paypal-request-id'];
  if (typeof requestId !== 'string') return null;
  if (requestId.length > MAX_REQUEST_ID_LENGTH)
    throw new FakePayPalError(400, 'INVALID_STRING_LENGTH');
  return requestId;
}

function buildCreationResponse(
  { headers }: FakeRequest,
  { status, resource }: CreationResult,
): JsonResponse {
  const minimalResource = { id: resource.id, status: resource.status, links: resource.links };
  return { status, body: headers.prefer === 'return=representation' ? resource : minimalResource };
}

function getRefundStatus(fault: PayPalFault | null): 'COMPLETED' | 'FAILED' | 'PENDING' {
  if (fault?.mode === 'refundFailed') return 'FAILED';
  return fault?.mode === 'refundPending' ? 'PENDING' : 'COMPLETED';
}

function applyCall(
  { context, accessTokens }: PayPalApi,
  { method, request, pathId, fault }: ApiCall,
): JsonResponse {
  const requestId = getRequestId(request);
  switch (method) {
    case 'createToken':
      return accessTokens.createToken(request);
    case 'createOrder': {
      const body = parseRequestBody(OrderRequestSchema, request);
      return buildCreationResponse(request, createOrder(context, body, requestId));
    }
    case 'getOrder':
      return { status: 200, body: buildOrderResource(getOrderRecord(context, pathId)) };
    case 'captureOrder':
      parseRequestBody(EmptyBodySchema, request);
      return buildCreationResponse(request, captureOrder(context, pathId, requestId));
    case 'getCapture':
      return {
        status: 200,
        body: buildStandaloneCaptureResource(getCaptureRecord(context, pathId)),
      };
    case 'refundCapture': {
      parseRequestBody(EmptyBodySchema, request);
      const status = getRefundStatus(fault);
      return buildCreationResponse(
        request,
        refundCapture(context, pathId, { origin: 'api', requestId, status }),
      );
    }
    case 'getRefund': {
      const { refund, ...captured } = getRefundRecord(context, pathId);
      return { status: 200, body: buildRefundResource(captured, refund) };
    }
    case 'verifyWebhook':
      return {
        status: 200,
        body: { verification_status: hasValidWebhookSignature(request) ? 'SUCCESS' : 'FAILURE' },
      };
    case 'listEvents': {
      const events = listEvents(context, request.url.searchParams);
      return { status: 200, body: { events, count: events.length } };
    }
  }
}

/** Serves the part of PayPal's REST API that the backend calls. Refusals throw `FakePayPalError`. */
export function handleApiRequest(api: PayPalApi, request: FakeRequest): FakeResponse {
  const requestLine = `${request.method} ${request.url.pathname}`;
  const route = ROUTES.find(({ pattern }) => pattern.test(requestLine));
  if (!route) return { status: 404 };
  const { method, pattern } = route;
  if (method !== 'createToken' && !api.accessTokens.isAuthenticated(request))
    throw new FakePayPalError(401);

  const pathId = pattern.exec(requestLine)?.[1] ?? '';
  const scopes = getFaultScopes(api.context, request, pathId);
  const fault = api.takeFault((item) => item.method === method && scopes.includes(item.customId));
  return respondWithFault(fault, () => applyCall(api, { method, request, pathId, fault }));
}
