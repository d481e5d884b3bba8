import type { ApiResponse, PurchaseKey } from '@farhop/core';

import type { StoredPurchase } from '../../db/purchaseCollections';
import type { Dependencies } from '../../dependencies';
import type { Caller } from '../../functions/caller';
import { requireHolder } from '../access/requireHolder';
import { requirePurchase } from '../purchases/findPurchase';
import { UNCHARGED_STATES } from './paymentStates';
import { updatePaymentInStates } from './updatePayment';

/** Forbids any later capture, unless one is already running or completed. */
export async function voidPayment(
  dependencies: Dependencies,
  caller: Caller,
  key: PurchaseKey,
): Promise<ApiResponse<'voidPayment'>> {
  const { esimId } = await requirePurchase(dependencies, key);
  await requireHolder(dependencies, caller, esimId);

  const { payment } = await updatePaymentInStates(dependencies, key, ['created'], {
    state: 'voided',
    reason: 'abandoned',
  });
  return { isVoided: UNCHARGED_STATES.includes(payment.state) };
}

export function voidExpiredPayment(
  dependencies: Dependencies,
  key: PurchaseKey,
): Promise<StoredPurchase> {
  return updatePaymentInStates(dependencies, key, ['created'], {
    state: 'voided',
    reason: 'quoteExpired',
  });
}
