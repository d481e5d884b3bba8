import { DAY_MS, type PurchaseKey } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { IntegrationError } from '../../integrations/integrationError';
import { updatePayment } from './updatePayment';

/** Keeps `retryAt` a valid timestamp. An invalid one would make the whole purchase unreadable. */
const MAX_RETRY_AFTER_MS = DAY_MS;

/** Stores a failed call to an outside service, which the job retries. Rethrows any other error. */
export function recordFailure(
  dependencies: Dependencies,
  key: PurchaseKey,
  error: unknown,
): Promise<StoredPurchase> {
  if (!(error instanceof IntegrationError)) throw error;
  const { kind, id } = key;
  dependencies.logger.warn('Payment step failed', { kind, id, ...describeError(error) });

  const now = dependencies.getNow();
  const { retryAfterMs } = error;
  const retryAt =
    retryAfterMs === null ? null : now + Math.round(Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
  return updatePayment(dependencies, key, () => ({
    lastError: { code: error.code, at: now, retryAt },
  }));
}
