import type { IncomingHttpHeaders } from 'node:http';

import type { Dependencies } from '../../dependencies';
import { verifyCarrierSignature } from '../../integrations/carrier/carrierCallback';
import { pollUsage } from './syncUsage';

export type CallbackOutcome = 'accepted' | 'invalidSignature' | 'carrierUnavailable';

/** A callback carries no usage, so replaying one only causes another read from the carrier. */
export async function handleCarrierCallback(
  dependencies: Dependencies,
  { headers, rawBody }: { headers: IncomingHttpHeaders; rawBody: string },
): Promise<CallbackOutcome> {
  const { db, settings, getNow } = dependencies;
  const secret = settings.carrierCallbackSecret;
  const callback = verifyCarrierSignature({ secret, headers, rawBody, now: getNow() });
  if (callback === null) return 'invalidSignature';

  // A callback can precede the delivery or follow a refund.
  const esim = (await db.esims.doc(callback.esimId).get()).data();
  if (!esim || esim.cancelledAt !== null) return 'accepted';

  const { hasReport } = await pollUsage(dependencies, esim.id);
  return hasReport ? 'accepted' : 'carrierUnavailable';
}
