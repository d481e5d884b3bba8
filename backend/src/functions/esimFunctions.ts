import { apiSchemas, MINUTE_MS } from '@farhop/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import {
  type CallbackOutcome,
  handleCarrierCallback,
} from '../services/esims/handleCarrierCallback';
import { refreshUsage } from '../services/esims/refreshUsage';
import { replaceProfile } from '../services/esims/replaceProfile';
import { runUsageJob } from '../services/esims/runUsageJob';
import { defineScheduledJob } from './defineBackgroundFunction';
import { type ApiFunctions, defineCallable } from './defineCallable';
import { defineHttpFunction } from './defineHttpFunction';
import type { FunctionContext } from './functionContext';
import type { RateLimit } from './rateLimiter';

/** Each of these calls reaches the carrier. */
const CARRIER_RATE_LIMIT: RateLimit = { maxRequestCount: 60, windowMs: MINUTE_MS };

const CALLBACK_STATUS_CODES: Record<CallbackOutcome, number> = {
  accepted: 204,
  invalidSignature: 401,
  carrierUnavailable: 503,
};

type EsimFunctions = ApiFunctions<'refreshUsage' | 'replaceProfile'> & {
  carrierCallback: HttpsFunction;
  usageJob: ScheduleFunction;
};

export function createEsimFunctions(context: FunctionContext): EsimFunctions {
  return {
    refreshUsage: defineCallable(
      context,
      { ...apiSchemas.refreshUsage, rateLimit: CARRIER_RATE_LIMIT },
      async (dependencies, caller, input) => {
        await refreshUsage(dependencies, caller, input);
        return {};
      },
    ),
    replaceProfile: defineCallable(
      context,
      { ...apiSchemas.replaceProfile, rateLimit: CARRIER_RATE_LIMIT },
      async (dependencies, caller, input) => {
        await replaceProfile(dependencies, caller, input);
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
