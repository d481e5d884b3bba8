import { MINUTE_MS } from '@farhop/core';
import { FirebaseError } from 'firebase/app';
import { type Auth, signInWithEmailAndPassword } from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';

import type { OperatorTransport } from './commandContext';

/** Above the longest timeout of an operator function. */
const CALL_TIMEOUT_MS = 6 * MINUTE_MS;

const WRONG_CREDENTIALS = 'The e-mail address or password is wrong.';
const MESSAGE_BY_ERROR_CODE = new Map([
  ['auth/invalid-credential', WRONG_CREDENTIALS],
  ['auth/user-not-found', WRONG_CREDENTIALS],
  ['auth/wrong-password', WRONG_CREDENTIALS],
  ['auth/network-request-failed', 'Firebase Authentication is unreachable.'],
  ['functions/permission-denied', 'This account is not an operator: run grant-role for it.'],
  [
    'functions/internal',
    'The backend is unreachable or failed. Check the result before you repeat a change.',
  ],
]);

function rethrowWithExplanation(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  // The SDK appends the HTTP status to the server's message.
  const message = MESSAGE_BY_ERROR_CODE.get(error.code) ?? error.message.replace(/ \[\d+\]$/, '');
  throw new Error(message, { cause: error });
}

export async function signInOperator(
  { auth, functions }: { auth: Auth; functions: Functions },
  { email, password }: { email: string; password: string },
): Promise<OperatorTransport> {
  await signInWithEmailAndPassword(auth, email, password).catch(rethrowWithExplanation);
  return async (name, request) => {
    const sendRequest = httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS });
    const response = await sendRequest(request).catch(rethrowWithExplanation);
    return response.data;
  };
}
