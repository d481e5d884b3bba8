import { formatPayPalMoney } from '@farhop/backend/src/integrations/paypal/payPalRequests';

import type { FakeRequest, JsonResponse } from '../startHttpServer';
import { approveOrder } from './orders';
import { parseRequestBody } from './parseRequestBody';
import { getOrderRecord, PaymentSourceSchema, type PayPalContext } from './payPalState';

export const BROWSER_PATH_PREFIX = '/fake/';

export const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'content-type',
};

const PATH_PATTERN = /^\/fake\/orders\/(\w+)(\/approve)?$/;

/** Serves the stand-in Web SDK, which shows and approves orders from the checkout page. */
export function handleBrowserRequest(context: PayPalContext, request: FakeRequest): JsonResponse {
  const [, payPalOrderId, approveSuffix] = PATH_PATTERN.exec(request.url.pathname) ?? [];
  if (payPalOrderId === undefined) return { status: 404 };
  if (request.method === 'OPTIONS') return { status: 204 };

  if (request.method === 'POST' && approveSuffix) {
    const source = parseRequestBody(PaymentSourceSchema, request);
    return { status: 200, body: approveOrder(context, payPalOrderId, source) };
  }
  const order = getOrderRecord(context, payPalOrderId);
  const { status, description, returnUrl, cancelUrl } = order;
  return {
    status: 200,
    body: { status, amount: formatPayPalMoney(order), description, returnUrl, cancelUrl },
  };
}
