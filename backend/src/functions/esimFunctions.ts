import { apiSchemas, MINUTE_MS } from '@farhop/core';

import { redactPersonalData } from '../describeError';
import {
  type CallbackOutcome,
  handleCarrierCallback,
} from '../services/esims/handleCarrierCallback';
import { refreshUsage } from '../services/esims/refreshUsage';
import { replaceProfile } from '../services/esims/replaceProfile';
import { runUsageJob } from '../services/esims/runUsageJob';
import { defineScheduledJob } from './defineBackgroundFunction';
import { defineCallable } from './defineCallable';
import { defineHttpFunction } from './defineHttpFunction';
import type { FunctionContext } from './functionContext';
import type { RateLimit } from './rateLimiter';

/** Each of these calls reaches the carrier. */
const CARRIER_RATE_LIMIT: RateLimit = { maxRequestCount: 60, windowMs: MINUTE_MS };
const CRASH_RATE_LIMIT: RateLimit = { maxRequestCount: 10, windowMs: MINUTE_MS };

const CALLBACK_STATUS_CODES: Record<CallbackOutcome, number> = {
  accepted: 204,
  invalidSignature: 401,
  carrierUnavailable: 503,
};

export function createEsimFunctions(context: FunctionContext) {
  return {
    refreshUsage: defineCallable(
      context,
      { ...apiSchemas.refreshUsage, rateLimit: CARRIER_RATE_LIMIT },
      async (dependencies, input, caller) => {
        await refreshUsage(dependencies, caller, input);
        return {};
      },
    ),
    replaceProfile: defineCallable(
      context,
      { ...apiSchemas.replaceProfile, rateLimit: CARRIER_RATE_LIMIT },
      async (dependencies, input, caller) => {
        await replaceProfile(dependencies, caller, input);
        return {};
      },
    ),
    reportCrash: defineCallable(
      context,
      { ...apiSchemas.reportCrash, rateLimit: CRASH_RATE_LIMIT },
      ({ logger }, { errorType, stack, appVersion }) => {
        logger.error('The app crashed', {
          errorType: redactPersonalData(errorType),
          errorStack: redactPersonalData(stack),
          appVersion,
        });
        return {};
      },
    ),
    carrierCallback: defineHttpFunction(context, {}, async (dependencies, request, response) => {
      const outcome = await handleCarrierCallback(dependencies, {
        headers: request.headers,
        rawBody: request.rawBody.toString(),
      });
      response.sendStatus(CALLBACK_STATUS_CODES[outcome]);
    }),
    usageJob: defineScheduledJob(
      context,
      { schedule: 'every 1 minutes', timeoutSeconds: 120 },
      runUsageJob,
    ),
  };
}
