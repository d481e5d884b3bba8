import type { Caller } from '@farhop/backend/src/functions/caller';
import type { CallableFunction } from 'firebase-functions/https';

export type TestCaller = Pick<Caller, 'uid'> & Partial<Caller>;

/**
 * Runs a callable function in this process, as the SDK does after it has verified the ID token.
 * A refusal rejects with an `HttpsError` whose `details.code` is the `ErrorCode`.
 */
export function callFunction<Output>(
  callable: CallableFunction<unknown, Promise<Output>>,
  data: unknown,
  caller: TestCaller | null,
): Promise<Output> {
  const auth = caller && {
    uid: caller.uid,
    token: { esimIds: caller.esimIds, operator: caller.isOperator },
  };
  const request = { ...JSON.parse(JSON.stringify({ data })), auth };
  return callable.run({
    ...request,
    rawRequest: { rawBody: Buffer.from(JSON.stringify({ data })) },
  });
}
