import { IntegrationError } from '../integrationError';
import type { CaptureOutcome } from './payPalClient';
import { OrderSchema } from './payPalResponses';
import { type CallPayPal, findErrorCode, parsePayPalResponse } from './payPalTransport';

const APPROVAL_ISSUES = ['PAYER_ACTION_REQUIRED', 'ORDER_NOT_APPROVED'];
const CAPTURE_STARTED_ISSUES = [
  'ORDER_ALREADY_CAPTURED',
  'ORDER_COMPLETION_IN_PROGRESS',
  'AUTO_CAPTURE_ENABLED',
];

/** Apart from the issues above, a 422 means that PayPal refused and no money moved. */
function getRefusalOutcome(issue: string | null): CaptureOutcome {
  if (issue === null || CAPTURE_STARTED_ISSUES.includes(issue)) return { type: 'unknown' };
  if (APPROVAL_ISSUES.includes(issue)) return { type: 'approvalRequired' };
  return { type: 'declined', issue };
}

export async function captureOrder(
  callPayPal: CallPayPal,
  payPalOrderId: string,
  requestId: string,
): Promise<CaptureOutcome> {
  try {
    const path = `/v2/checkout/orders/${encodeURIComponent(payPalOrderId)}/capture`;
    const response = await callPayPal({ method: 'POST', path, body: '{}', requestId });
    if (response.status === 422) return getRefusalOutcome(findErrorCode(response));
    if (response.status === 404) return { type: 'unknown' };

    const { capture } = parsePayPalResponse('captureOrder', OrderSchema, response);
    return capture ? { type: 'capture', capture } : { type: 'unknown' };
  } catch (error) {
    // After a timeout, a 409, a 5xx or an unreadable body, the money may have moved.
    if (error instanceof IntegrationError && error.isRetryable) return { type: 'unknown' };
    throw error;
  }
}
