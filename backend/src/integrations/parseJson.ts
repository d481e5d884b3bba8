import * as v from 'valibot';

import { IntegrationError } from './integrationError';

/** Null unless `text` is exactly one JSON value that matches `schema`. */
export function parseJsonOrNull<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

/** Throws an `IntegrationError` that names `sourceName` and the invalid field. */
export function parseServiceData<Output>(
  schema: v.GenericSchema<unknown, Output>,
  data: unknown,
  sourceName: string,
): Output {
  const result = v.safeParse(schema, data);
  if (result.success) return result.output;

  // Valibot's own message quotes the received value, which can be a secret.
  const fieldPath = v.getDotPath(result.issues[0]) ?? 'body';
  throw new IntegrationError(`${sourceName} has an invalid ${fieldPath}`, {
    code: 'invalidResponse',
    isRetryable: true,
  });
}
