import { type ApiFunctionName, type ApiResponse, CodedError, MINUTE_MS } from '@farhop/core';
import {
  type CallableFunction,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as v from 'valibot';

import type { Dependencies } from '../dependencies';
import { describeError } from '../describeError';
import { type Caller, requireCaller } from './caller';
import { buildDeployOptions, type FunctionContext, type RuntimeOptions } from './functionContext';
import { createRateLimiter, type RateLimit } from './rateLimiter';
import { toHttpsError } from './toHttpsError';

/** The largest valid route (8 stops of 20 networks with 64-character ids) takes 11 KB. */
const DEFAULT_MAX_REQUEST_BYTES = 32 * 1024;

/** The app's most frequent call is one debounced quote per change of the plan. */
const DEFAULT_RATE_LIMIT: RateLimit = { maxRequestCount: 600, windowMs: MINUTE_MS };

/** The callable functions `Names` of `apiSchemas`. */
export type ApiFunctions<Names extends ApiFunctionName> = {
  [Name in Names]: CallableFunction<unknown, Promise<ApiResponse<Name>>>;
};

type CallableOptions<Input, Output> = RuntimeOptions & {
  request: v.GenericSchema<unknown, Input>;
  /** Only types the handler's return value. */
  response?: v.GenericSchema<unknown, Output>;
  requiresOperator?: boolean;
  maxRequestBytes?: number;
  /** Per signed-in user. */
  rateLimit?: RateLimit;
};

type CallableHandler<Input, Output> = (
  dependencies: Dependencies,
  caller: Caller,
  input: Input,
) => Promise<Output> | Output;

/** Authenticates, limits and validates a request, and sends a `CodedError` as `details.code`. */
export function defineCallable<Input, Output>(
  context: FunctionContext,
  options: CallableOptions<Input, Output>,
  handleRequest: CallableHandler<Input, Output>,
): CallableFunction<unknown, Promise<Output>> {
  const rateLimiter = createRateLimiter(options.rateLimit ?? DEFAULT_RATE_LIMIT);

  return onCall(buildDeployOptions(context, options), async (request: CallableRequest<unknown>) => {
    const dependencies = context.getDependencies();
    try {
      const caller = requireCaller(request);
      if (options.requiresOperator && !caller.isOperator) {
        throw new CodedError('permissionDenied', 'The ID token has no operator claim');
      }
      if (!rateLimiter.tryAcquire(caller.uid, dependencies.getNow())) {
        throw new CodedError('rateLimited', 'The caller exceeded the rate limit of this function');
      }
      assertRequestSize(request, options.maxRequestBytes ?? DEFAULT_MAX_REQUEST_BYTES);
      return await handleRequest(dependencies, caller, parseInput(options.request, request.data));
    } catch (error) {
      if (error instanceof CodedError) throw toHttpsError(error);
      // The SDK would log any other error unredacted.
      dependencies.logger.error('Callable function failed', describeError(error));
      // The details distinguish this from a failed fetch, which the client SDK also calls `internal`.
      throw new HttpsError('internal', 'Internal error', { code: 'internal' });
    }
  });
}

function assertRequestSize(request: CallableRequest<unknown>, maxRequestBytes: number): void {
  const byteCount = request.rawRequest.rawBody.length;
  if (byteCount > maxRequestBytes) {
    throw new CodedError(
      'invalidRequest',
      `The request must have at most ${maxRequestBytes} bytes, received ${byteCount}`,
    );
  }
}

function parseInput<Input>(schema: v.GenericSchema<unknown, Input>, data: unknown): Input {
  const result = v.safeParse(schema, data, {
    abortEarly: true,
    // Replaces Valibot's default message, which quotes the received value.
    message: (issue) => `expected ${issue.expected ?? issue.type}`,
  });
  if (result.success) return result.output;

  const [issue] = result.issues;
  throw new CodedError(
    'invalidRequest',
    `Invalid ${v.getDotPath(issue) ?? 'request'}: ${issue.message}`,
  );
}
