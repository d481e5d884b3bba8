import { CodedError } from '@farhop/core';
import { Router } from 'express';
import * as v from 'valibot';

import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { capturePayment } from '../../services/payments/capturePayment';
import { createPayPalOrder } from '../../services/payments/createPayPalOrder';
import { requirePurchaseByCheckoutKey } from '../../services/purchases/checkoutKeys';
import { createCheckoutPolicy } from '../securityHeaders';
import type { CheckoutResponse, CheckoutStatus } from './checkoutContract';
import { getCheckoutStatus } from './getCheckoutStatus';
import { renderCheckoutPage } from './renderCheckoutPage';

/** PayPal redirects to the order's return URL, and appends the order's id as `token`. */
const ApprovalQuerySchema = v.object({ paypal: v.literal('return'), token: v.string() });
const CreateOrderBodySchema = v.object({
  paymentMethod: v.picklist(['card', 'paypal', 'applePay', 'googlePay']),
});
const CaptureBodySchema = v.object({ payPalOrderId: v.string() });

export function createCheckoutRouter(dependencies: Dependencies): Router {
  const { settings, logger, getNow } = dependencies;
  const router = Router();
  router.use(createCheckoutPolicy(settings.checkout));

  async function captureOrder(checkoutKey: string, payPalOrderId: string): Promise<CheckoutStatus> {
    try {
      const purchase = await capturePayment(dependencies, { checkoutKey, payPalOrderId });
      return getCheckoutStatus(purchase, getNow());
    } catch (error) {
      if (error instanceof CodedError) throw error;
      // The approval webhook can still capture, so the page must not claim that nothing was charged.
      logger.error('Capture from the checkout page failed', describeError(error));
      return 'confirming';
    }
  }

  router.get('/:checkoutKey', async ({ params: { checkoutKey }, query }, response) => {
    const purchase = await requirePurchaseByCheckoutKey(dependencies, checkoutKey);
    // Capturing here, not in the script, completes the payment even if the SDK fails to load.
    const isApproved = v.is(ApprovalQuerySchema, query);
    const status = isApproved
      ? await captureOrder(checkoutKey, query.token)
      : getCheckoutStatus(purchase, getNow());
    const page = {
      purchase,
      status,
      checkoutPath: `/checkout/${checkoutKey}`,
      shouldReturnToApp: isApproved,
      now: getNow(),
    };
    response.send(await renderCheckoutPage(settings, page));
  });

  router.post('/:checkoutKey/paypal-order', async (request, response) => {
    const { paymentMethod } = v.parse(CreateOrderBodySchema, request.body);
    const { checkoutKey } = request.params;
    const { purchase, payPalOrderId } = await createPayPalOrder(dependencies, {
      checkoutKey,
      paymentMethod,
    });
    const status = getCheckoutStatus(purchase, getNow());
    response.json({ status, payPalOrderId: payPalOrderId ?? undefined } satisfies CheckoutResponse);
  });

  router.post('/:checkoutKey/capture', async (request, response) => {
    const { payPalOrderId } = v.parse(CaptureBodySchema, request.body);
    const status = await captureOrder(request.params.checkoutKey, payPalOrderId);
    response.json({ status } satisfies CheckoutResponse);
  });

  return router;
}
