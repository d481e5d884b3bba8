import { CodedError } from '@farhop/core';
import type { CallableRequest } from 'firebase-functions/https';
import * as v from 'valibot';

/** The signed-in user of a callable function, from the claims of a verified ID token. */
export type Caller = { uid: string; esimIds: string[]; isOperator: boolean };

const ClaimsSchema = v.object({
  esimIds: v.fallback(v.array(v.string()), []),
  operator: v.fallback(v.boolean(), false),
});

export function requireCaller({ auth }: CallableRequest<unknown>): Caller {
  if (!auth) throw new CodedError('unauthenticated', 'The request has no ID token');
  const claims = v.parse(ClaimsSchema, auth.token);
  return { uid: auth.uid, esimIds: claims.esimIds, isOperator: claims.operator };
}
