import { IdSchema, PurchaseKeySchema } from '@farhop/core';
import * as v from 'valibot';

import { createStoredState } from '../storage/createStoredState';

const PendingPurchaseSchema = v.object({ ...PurchaseKeySchema.entries, esimId: IdSchema });
export type PendingPurchase = v.InferOutput<typeof PendingPurchaseSchema>;

/** Purchases whose outcome the traveller has not seen: at most one for each eSIM, oldest first. */
export const pendingPurchases = createStoredState(
  'pendingPurchases',
  v.object({ purchases: v.array(PendingPurchaseSchema) }),
  { purchases: [] },
);

export function getPendingPurchases(): PendingPurchase[] {
  return pendingPurchases.useStore.getState().purchases;
}

function listOtherPurchases(esimId: string): PendingPurchase[] {
  return getPendingPurchases().filter((purchase) => purchase.esimId !== esimId);
}

export function addPendingPurchase(purchase: PendingPurchase): Promise<void> {
  return pendingPurchases.update({ purchases: [...listOtherPurchases(purchase.esimId), purchase] });
}

export function removePendingPurchase(esimId: string): Promise<void> {
  return pendingPurchases.update({ purchases: listOtherPurchases(esimId) });
}
