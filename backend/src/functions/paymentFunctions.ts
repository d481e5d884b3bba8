import { apiSchemas, MINUTE_MS } from '@farhop/core';

import { cancelOrder } from '../services/payments/cancelOrder';
import { handlePayPalWebhook } from '../services/payments/handlePayPalWebhook';
import { handlePurchaseChange } from '../services/payments/handlePurchaseChange';
import { runPaymentJob } from '../services/payments/runPaymentJob';
import { voidPayment } from '../services/payments/voidPayment';
import { createOrder } from '../services/purchases/createOrder';
import { createTopUp } from '../services/purchases/createTopUp';
import { createQuote } from '../services/quotes/createQuote';
import { createTopUpQuote } from '../services/quotes/createTopUpQuote';
import { defineScheduledJob, defineWriteTrigger } from './defineBackgroundFunction';
import { defineCallable } from './defineCallable';
import { defineHttpFunction } from './defineHttpFunction';
import type { FunctionContext } from './functionContext';

/** For the functions that one tap calls once. */
const rateLimit = { maxRequestCount: 60, windowMs: MINUTE_MS };

export function createPaymentFunctions(context: FunctionContext) {
  return {
    createQuote: defineCallable(context, apiSchemas.createQuote, (dependencies, input, caller) =>
      createQuote(dependencies, caller, input),
    ),
    createOrder: defineCallable(
      context,
      { ...apiSchemas.createOrder, rateLimit },
      (dependencies, input, caller) => createOrder(dependencies, caller, input),
    ),
    createTopUpQuote: defineCallable(
      context,
      apiSchemas.createTopUpQuote,
      (dependencies, input, caller) => createTopUpQuote(dependencies, caller, input),
    ),
    createTopUp: defineCallable(
      context,
      { ...apiSchemas.createTopUp, rateLimit },
      (dependencies, input, caller) => createTopUp(dependencies, caller, input),
    ),
    voidPayment: defineCallable(
      context,
      { ...apiSchemas.voidPayment, rateLimit },
      (dependencies, input, caller) => voidPayment(dependencies, caller, input),
    ),
    cancelOrder: defineCallable(
      context,
      { ...apiSchemas.cancelOrder, rateLimit },
      (dependencies, input, caller) => cancelOrder(dependencies, caller, input),
    ),

    payPalWebhook: defineHttpFunction(context, {}, async (dependencies, request, response) => {
      const webhook = { headers: request.headers, rawBody: request.rawBody.toString() };
      response.sendStatus((await handlePayPalWebhook(dependencies, webhook)) ? 204 : 401);
    }),

    fulfillOrder: defineWriteTrigger(context, { collection: 'orders' }, handlePurchaseChange),
    fulfillTopUp: defineWriteTrigger(context, { collection: 'topUps' }, handlePurchaseChange),
    paymentJob: defineScheduledJob(
      context,
      { schedule: 'every 1 minutes', timeoutSeconds: 300 },
      runPaymentJob,
    ),
  };
}
