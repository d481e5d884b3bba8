import { CodedError, ERROR_CODES } from '@farhop/core';
import * as v from 'valibot';

import { ConnectionError } from './connectionError';

const RefusalSchema = v.object({
  message: v.string(),
  details: v.object({ code: v.picklist(ERROR_CODES) }),
});
const ServerFaultSchema = v.object({ details: v.object({ code: v.literal('internal') }) });
const FirebaseErrorSchema = v.object({ code: v.string() });

const CONNECTION_ERROR_CODES = new Set([
  'unavailable',
  'auth/network-request-failed',
  'auth/timeout',
  'functions/deadline-exceeded',
  'functions/unavailable',
  // The Functions SDK reports a failed fetch as `internal`.
  'functions/internal',
]);

/** Translates the Firebase SDK's errors into the app's own error types. */
export function convertFirebaseError(error: unknown): unknown {
  if (v.is(RefusalSchema, error)) return new CodedError(error.details.code, error.message);
  if (v.is(ServerFaultSchema, error) || !v.is(FirebaseErrorSchema, error)) return error;
  if (error.code === 'permission-denied') {
    return new CodedError('permissionDenied', 'The Firestore rules denied the request');
  }
  if (error.code === 'auth/too-many-requests') {
    return new CodedError('rateLimited', 'Firebase Authentication refused the anonymous sign-up');
  }
  if (CONNECTION_ERROR_CODES.has(error.code)) {
    return new ConnectionError(`The request failed with code ${error.code}`);
  }
  return error;
}

/** A connection that hangs fails like a missing one, after `timeoutMs`. */
export async function runRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new ConnectionError(`No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw convertFirebaseError(error);
  } finally {
    clearTimeout(timer);
  }
}
