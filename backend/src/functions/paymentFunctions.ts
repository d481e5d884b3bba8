import { apiSchemas, MINUTE_MS } from '@farhop/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { cancelOrder } from '../services/payments/cancelOrder';
import { handlePayPalWebhook } from '../services/payments/handlePayPalWebhook';
import { handlePurchaseChange } from '../services/payments/handlePurchaseChange';
import { runPaymentJob } from '../services/payments/runPaymentJob';
import { voidPayment } from '../services/payments/voidPayment';
import { createOrder } from '../services/purchases/createOrder';
import { createTopUp } from '../services/purchases/createTopUp';
import { createQuote } from '../services/quotes/createQuote';
import { createTopUpQuote } from '../services/quotes/createTopUpQuote';
import {
  defineScheduledJob,
  defineWriteTrigger,
  type WriteTrigger,
} from './defineBackgroundFunction';
import { type ApiFunctions, defineCallable } from './defineCallable';
import { defineHttpFunction } from './defineHttpFunction';
import type { FunctionContext } from './functionContext';
import type { RateLimit } from './rateLimiter';

/** For the functions that one tap calls once. */
const PURCHASE_RATE_LIMIT: RateLimit = { maxRequestCount: 60, windowMs: MINUTE_MS };

/** Covers 16 calls to a slow carrier that answers "pending", with the intervals between them. */
const TRIGGER_TIMEOUT_SECONDS = 240;

type PaymentFunctions = ApiFunctions<
  'createQuote' | 'createOrder' | 'createTopUpQuote' | 'createTopUp' | 'voidPayment' | 'cancelOrder'
> & {
  payPalWebhook: HttpsFunction;
  fulfillOrder: WriteTrigger;
  fulfillTopUp: WriteTrigger;
  paymentJob: ScheduleFunction;
};

export function createPaymentFunctions(context: FunctionContext): PaymentFunctions {
  return {
    createQuote: defineCallable(context, apiSchemas.createQuote, createQuote),
    createOrder: defineCallable(
      context,
      { ...apiSchemas.createOrder, rateLimit: PURCHASE_RATE_LIMIT },
      createOrder,
    ),
    createTopUpQuote: defineCallable(context, apiSchemas.createTopUpQuote, createTopUpQuote),
    createTopUp: defineCallable(
      context,
      { ...apiSchemas.createTopUp, rateLimit: PURCHASE_RATE_LIMIT },
      createTopUp,
    ),
    voidPayment: defineCallable(
      context,
      { ...apiSchemas.voidPayment, rateLimit: PURCHASE_RATE_LIMIT },
      voidPayment,
    ),
    cancelOrder: defineCallable(
      context,
      { ...apiSchemas.cancelOrder, rateLimit: PURCHASE_RATE_LIMIT },
      cancelOrder,
    ),

    payPalWebhook: defineHttpFunction(context, {}, async (dependencies, request, response) => {
      const webhook = { headers: request.headers, rawBody: request.rawBody.toString() };
      response.sendStatus((await handlePayPalWebhook(dependencies, webhook)) ? 204 : 401);
    }),

    fulfillOrder: defineWriteTrigger(
      context,
      { collection: 'orders', timeoutSeconds: TRIGGER_TIMEOUT_SECONDS },
      handlePurchaseChange,
    ),
    fulfillTopUp: defineWriteTrigger(
      context,
      { collection: 'topUps', timeoutSeconds: TRIGGER_TIMEOUT_SECONDS },
      handlePurchaseChange,
    ),
    paymentJob: defineScheduledJob(
      context,
      { schedule: 'every 1 minutes', timeoutSeconds: 300 },
      runPaymentJob,
    ),
  };
}
