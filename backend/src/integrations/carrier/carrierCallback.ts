import { IdSchema } from '@farhop/core';
import * as v from 'valibot';

import { parseJsonOrNull } from '../parseJson';
import { hasValidSignature, type SignedRequest } from '../signature';

const CarrierCallbackSchema = v.object({ eventId: v.string(), esimId: IdSchema });
type CarrierCallback = v.InferOutput<typeof CarrierCallbackSchema>;

/** Null if the signature is wrong, the timestamp is outside the replay window or the body is invalid. */
export function verifyCarrierSignature(request: SignedRequest): CarrierCallback | null {
  if (!hasValidSignature(request)) return null;
  return parseJsonOrNull(CarrierCallbackSchema, request.rawBody);
}
