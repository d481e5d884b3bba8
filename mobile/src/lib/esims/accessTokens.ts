import { type ApiResponse, CodedError } from '@farhop/core';
import { create } from 'zustand';

import { createTaskQueue } from '../createTaskQueue';
import { getPendingPurchases, removePendingPurchase } from '../payments/pendingPurchases';
import { preferences } from '../preferences';
import type { Services } from '../services';
import { readGrant, writeGrant } from './esimStorage';
import { findLinkedEsim, getLinkedEsims, unlinkEsim } from './linkedEsims';

type Redemption = ApiResponse<'redeemToken'>;

/** Counts refused tokens of orders without an eSIM. The server deletes an order that stays unpaid. */
export const useRefusedOrderCount = create<number>(() => 0);

/** Serializes changes to grants, so that the refusal of an old token cannot undo a new link. */
const enqueueGrantTask = createTaskQueue();
const pendingRestorations = new Map<string, Promise<void>>();

async function handleRefusal(services: Services, esimId: string): Promise<void> {
  const wasLinked = findLinkedEsim(getLinkedEsims(), esimId) !== undefined;
  await Promise.all([unlinkEsim(services, esimId), removePendingPurchase(esimId)]);
  if (wasLinked) await preferences.update({ hasUnseenRevocation: true });
  else useRefusedOrderCount.setState((count) => count + 1, true);
}

function isUndeliveredOrder(esimId: string): boolean {
  const isPending = getPendingPurchases().some((purchase) => purchase.esimId === esimId);
  return isPending && !findLinkedEsim(getLinkedEsims(), esimId);
}

async function redeemStoredToken(services: Services, esimId: string): Promise<void> {
  const grant = await readGrant(services.secureStorage, esimId);
  if (!grant) {
    // Such an order would block every later one. If it was paid, its e-mail has a new link.
    if (isUndeliveredOrder(esimId)) await handleRefusal(services, esimId);
    throw new CodedError('permissionDenied', `No token is stored for esimId ${esimId}`);
  }

  const backend = await services.loadBackend();
  const { result } = await backend.redeemToken(grant.accessToken);
  if (result === 'granted') return;

  await handleRefusal(services, esimId);
  throw new CodedError('permissionDenied', `The stored token of esimId ${esimId} was refused`);
}

/**
 * Redeems the eSIM's stored token again; concurrent calls share one redemption.
 * Only the server's "refused" unlinks the eSIM.
 */
export function restoreAccess(services: Services, esimId: string): Promise<void> {
  const restoration =
    pendingRestorations.get(esimId) ??
    enqueueGrantTask(() => redeemStoredToken(services, esimId)).finally(() =>
      pendingRestorations.delete(esimId),
    );
  pendingRestorations.set(esimId, restoration);
  return restoration;
}

/** Redeems the token of a link, and stores it unless a valid buyer token is stored for its eSIM. */
export function redeemNewToken(services: Services, accessToken: string): Promise<Redemption> {
  return enqueueGrantTask(async () => {
    const backend = await services.loadBackend();
    const redemption = await backend.redeemToken(accessToken);
    if (redemption.result === 'refused') return redemption;

    // `accessLevel` is the phone's highest, so it does not tell whether this token is a companion's.
    const { esimId, orderId, accessLevel } = redemption;
    const storedGrant = await readGrant(services.secureStorage, esimId);
    const hasValidBuyerToken =
      storedGrant?.accessLevel === 'buyer' &&
      (await backend.redeemToken(storedGrant.accessToken)).result === 'granted';
    if (!hasValidBuyerToken)
      await writeGrant(services.secureStorage, esimId, { accessToken, orderId, accessLevel });
    return redemption;
  });
}
