/** @jsxImportSource preact */
import { CodedError, type ErrorCode } from '@farhop/core';
import type { ErrorRequestHandler } from 'express';
import * as v from 'valibot';

import type { Dependencies } from '../dependencies';
import { describeError } from '../describeError';
import ErrorPage from './ErrorPage';
import { loadBrowserLocalizer } from './loadBrowserLocalizer';
import { renderDocument } from './renderDocument';

type Failure = { statusCode: number; code: ErrorCode | 'internal' };

const STATUS_CODES: Partial<Record<ErrorCode, number>> = { notFound: 404, rateLimited: 429 };

/** Express reports a malformed URL or body as an error with a 4xx `status`. */
const ClientErrorSchema = v.object({
  status: v.pipe(v.number(), v.minValue(400), v.maxValue(499)),
});

function classifyError(error: unknown): Failure {
  if (error instanceof CodedError)
    return { statusCode: STATUS_CODES[error.code] ?? 400, code: error.code };
  if (v.isValiError(error)) return { statusCode: 400, code: 'invalidRequest' };
  if (v.is(ClientErrorSchema, error)) return { statusCode: error.status, code: 'invalidRequest' };
  return { statusCode: 500, code: 'internal' };
}

/** Answers a POST with `{ code }`, and any other request with a page. */
export function createErrorHandler({ logger, settings }: Dependencies): ErrorRequestHandler {
  return async (error: unknown, request, response, _next) => {
    const { statusCode, code } = classifyError(error);
    if (code === 'internal') logger.error('Web request failed', describeError(error));

    response.status(statusCode);
    if (request.method === 'POST') {
      response.json({ code });
      return;
    }
    const kind = code === 'internal' || code === 'rateLimited' ? 'failed' : 'notFound';
    const localizer = await loadBrowserLocalizer(request);
    response.send(
      renderDocument(
        <ErrorPage localizer={localizer} kind={kind} appUrl={settings.appUrlPrefix} />,
      ),
    );
  };
}
