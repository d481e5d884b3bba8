import type { CodedError, ErrorCode } from '@farhop/core';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

/** Every other refusal depends on stored state, which is `failed-precondition`. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalidRequest: 'invalid-argument',
  unknownCountry: 'invalid-argument',
  unknownNetwork: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  catalogUnavailable: 'unavailable',
  carrierUnavailable: 'unavailable',
  conflict: 'aborted',
};

export function toHttpsError({ code, message }: CodedError): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', message, { code });
}
