import { parseJsonOrNull } from '@farhop/backend/src/integrations/parseJson';
import * as v from 'valibot';

import type { CountedFault } from '../../../test/fakes/faultList';
import type { FakeRequest, FakeResponse, JsonResponse } from '../startHttpServer';
import { FakePayPalError } from './fakePayPalError';
import { findOwningOrder, type PayPalContext } from './payPalState';

export const PAYPAL_METHODS = [
  'createToken',
  'createOrder',
  'getOrder',
  'captureOrder',
  'getCapture',
  'refundCapture',
  'getRefund',
  'verifyWebhook',
  'listEvents',
] as const;
export type PayPalMethod = (typeof PAYPAL_METHODS)[number];

export type PayPalFault = CountedFault & {
  method: PayPalMethod;
  /** `refundFailed` and `refundPending` affect only `refundCapture`. */
  mode:
    | 'serverError'
    | 'serverErrorAfterApply'
    | 'timeout'
    | 'timeoutAfterApply'
    | 'inProgress'
    | 'refundFailed'
    | 'refundPending';
  /** An order's `custom_id` or PayPal order id. Omitted for a fault that affects every order. */
  customId?: string;
};

const ScopeSchema = v.object({
  purchase_units: v.optional(v.array(v.object({ custom_id: v.string() }))),
  webhook_event: v.optional(v.object({ resource: v.object({ id: v.string() }) })),
});

/** The values of `PayPalFault.customId` that match `request`. */
export function getFaultScopes(
  context: PayPalContext,
  request: FakeRequest,
  pathId: string,
): (string | undefined)[] {
  const body = parseJsonOrNull(ScopeSchema, request.rawBody);
  const resourceId =
    request.url.searchParams.get('transaction_id') ?? body?.webhook_event?.resource.id ?? pathId;
  const order = findOwningOrder(context, resourceId);
  return [undefined, order?.customId, order?.payPalOrderId, body?.purchase_units?.[0]?.custom_id];
}

export function respondWithFault(
  fault: PayPalFault | null,
  applyRequest: () => JsonResponse,
): FakeResponse {
  switch (fault?.mode) {
    case 'timeout':
      return 'dropConnection';
    case 'timeoutAfterApply':
      applyRequest();
      return 'dropConnection';
    case 'serverError':
      throw new FakePayPalError(500);
    case 'serverErrorAfterApply':
      applyRequest();
      throw new FakePayPalError(500);
    case 'inProgress':
      throw new FakePayPalError(409, 'PREVIOUS_REQUEST_IN_PROGRESS');
    default:
      return applyRequest();
  }
}
