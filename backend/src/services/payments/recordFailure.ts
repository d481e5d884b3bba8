import type { PurchaseKey } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { IntegrationError } from '../../integrations/integrationError';
import { updatePayment } from './updatePayment';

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
  const retryAt = error.retryAfterMs === null ? null : now + Math.round(error.retryAfterMs);
  return updatePayment(dependencies, key, () => ({
    lastError: { code: error.code, at: now, retryAt },
  }));
}
