import * as v from 'valibot';

import type { FakeRequest } from '../startHttpServer';
import { FakePayPalError } from './fakePayPalError';

function getPayPalIssue({ type, received }: v.BaseIssue<unknown>): string {
  if (type === 'parse_json') return 'MALFORMED_REQUEST_JSON';
  if (received === 'undefined') return 'MISSING_REQUIRED_PARAMETER';
  if (type === 'max_code_points' || type === 'max_length' || type === 'non_empty')
    return 'INVALID_STRING_LENGTH';
  if (type === 'literal' || type === 'picklist') return 'INVALID_PARAMETER_VALUE';
  return 'INVALID_PARAMETER_SYNTAX';
}

/** An empty body counts as `{}`. Throws the 400 or 415 that PayPal sends for an invalid request. */
export function parseRequestBody<Output>(
  schema: v.GenericSchema<unknown, Output>,
  { headers, rawBody }: FakeRequest,
): Output {
  if (!headers['content-type']?.startsWith('application/json')) throw new FakePayPalError(415);

  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), rawBody || '{}');
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new FakePayPalError(
    400,
    getPayPalIssue(issue),
    `/${v.getDotPath(issue)?.replaceAll('.', '/') ?? ''}`,
  );
}
