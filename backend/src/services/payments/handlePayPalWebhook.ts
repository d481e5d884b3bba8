import type { IncomingHttpHeaders } from 'node:http';

import { CodedError } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import type { PayPalEvent } from '../../integrations/paypal/payPalClient';
import { requirePurchase } from '../purchases/findPurchase';
import { capturePayPalOrder } from './capturePayment';
import { parseCustomId } from './customId';
import { handleRefundEvent } from './handleRefundEvent';
import { isExpectedCapture, recordCapture } from './recordCapture';

type CaptureEvent = Extract<PayPalEvent, { capture: unknown }>;
type ApprovalEvent = Extract<PayPalEvent, { type: 'orderApproved' }>;

/** Returns false if PayPal does not confirm the signature. Throws if PayPal should redeliver. */
export async function handlePayPalWebhook(
  dependencies: Dependencies,
  { headers, rawBody }: { headers: IncomingHttpHeaders; rawBody: string },
): Promise<boolean> {
  const event = await dependencies.payPal.verifyWebhook(headers, rawBody);
  if (event) await handlePayPalEvent(dependencies, event);
  else dependencies.logger.warn('PayPal webhook failed verification', {});
  return event !== null;
}

/** Idempotent, and correct for events in any order. */
export async function handlePayPalEvent(
  dependencies: Dependencies,
  event: PayPalEvent,
): Promise<void> {
  try {
    switch (event.type) {
      case 'orderApproved':
        return await handleApprovalEvent(dependencies, event);
      case 'captureCompleted':
      case 'capturePending':
      case 'captureDeclined':
        return await handleCaptureEvent(dependencies, event);
      case 'captureRefunded':
      case 'captureReversed':
        return await handleRefundEvent(dependencies, event);
      case 'other':
        return;
    }
  } catch (error) {
    // A redelivery cannot succeed for a purchase that does not exist.
    if (!(error instanceof CodedError && error.code === 'notFound')) throw error;
    dependencies.logger.warn('PayPal event names an unknown purchase', { eventId: event.id });
  }
}

/** Captures on the page's behalf, because the browser can close right after the approval. */
async function handleApprovalEvent(
  dependencies: Dependencies,
  { customId, payPalOrderId }: ApprovalEvent,
): Promise<void> {
  const key = parseCustomId(customId);
  if (!key) return;
  const purchase = await requirePurchase(dependencies, key);
  if (purchase.payment.payPalOrderIds.includes(payPalOrderId)) {
    await capturePayPalOrder(dependencies, purchase, payPalOrderId);
  }
}

async function handleCaptureEvent(dependencies: Dependencies, event: CaptureEvent): Promise<void> {
  const { capture, payPalOrderId } = event;
  const key = parseCustomId(capture.customId);
  if (!key) return;

  const isVerifiedEvent = event.type === 'captureCompleted';
  const report = { capture, payPalOrderId, isVerifiedEvent };
  const { payment } = await recordCapture(dependencies, key, report);
  if (isVerifiedEvent && !isExpectedCapture(payment, report)) {
    // Nothing is delivered for it. If this call fails, PayPal redelivers the event, which repeats it.
    const fields = { ...key, captureId: capture.id };
    dependencies.logger.error('Refunding an unexpected capture', fields);
    await dependencies.payPal.refundCapture(capture.id, `${capture.id}-unexpected`);
  }
}
