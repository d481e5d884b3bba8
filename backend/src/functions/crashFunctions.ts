import { apiSchemas, MINUTE_MS } from '@farhop/core';

import { redactPersonalData } from '../describeError';
import { type ApiFunctions, defineCallable } from './defineCallable';
import type { FunctionContext } from './functionContext';
import type { RateLimit } from './rateLimiter';

const CRASH_RATE_LIMIT: RateLimit = { maxRequestCount: 10, windowMs: MINUTE_MS };

export function createCrashFunctions(context: FunctionContext): ApiFunctions<'reportCrash'> {
  return {
    reportCrash: defineCallable(
      context,
      { ...apiSchemas.reportCrash, rateLimit: CRASH_RATE_LIMIT },
      ({ logger }, _caller, { errorType, stack, appVersion }) => {
        logger.error('The app crashed', {
          errorType: redactPersonalData(errorType),
          errorStack: redactPersonalData(stack),
          appVersion,
        });
        return {};
      },
    ),
  };
}
