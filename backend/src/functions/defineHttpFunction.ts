import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import type { Dependencies } from '../dependencies';
import { describeError } from '../describeError';
import { buildDeployOptions, type FunctionContext, type RuntimeOptions } from './functionContext';

type HttpRequest = Parameters<HttpsFunction>[0];
type HttpResponse = Parameters<HttpsFunction>[1];

/** PayPal's webhook events, the largest bodies, take a few kilobytes. */
const DEFAULT_MAX_REQUEST_BYTES = 128 * 1024;

/** A public endpoint. Answers 413 to an oversized body, and 500 if `handleRequest` throws. */
export function defineHttpFunction(
  context: FunctionContext,
  options: RuntimeOptions & { maxRequestBytes?: number },
  handleRequest: (
    dependencies: Dependencies,
    request: HttpRequest,
    response: HttpResponse,
  ) => Promise<void> | void,
): HttpsFunction {
  const { maxRequestBytes = DEFAULT_MAX_REQUEST_BYTES } = options;

  return onRequest(buildDeployOptions(context, options), async (request, response) => {
    // A request without a body has no `rawBody`, although the SDK's type requires one.
    request.rawBody ??= Buffer.alloc(0);
    if (request.rawBody.length > maxRequestBytes) {
      response.sendStatus(413);
      return;
    }

    const dependencies = context.getDependencies();
    try {
      await handleRequest(dependencies, request, response);
    } catch (error) {
      dependencies.logger.error('HTTP function failed', describeError(error));
      if (response.headersSent) response.end();
      else response.sendStatus(500);
    }
  });
}
