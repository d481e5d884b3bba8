import { CodedError, type Esim, type Purchase } from '@farhop/core';

import { isRefund } from '../payments/paymentStatus';
import { removePendingPurchase } from '../payments/pendingPurchases';
import { preferences } from '../preferences';
import type { Services } from '../services';
import { downloadEsim, requestAsHolder } from './esimAccess';
import { readGrant } from './esimStorage';
import { unlinkEsim } from './linkedEsims';

/** A blank `nickname` deletes the stored one. */
export function saveNickname(esimId: string, nickname: string): Promise<void> {
  const nicknames = Object.entries({
    ...preferences.useStore.getState().nicknames,
    [esimId]: nickname.trim(),
  });
  return preferences.update({
    nicknames: Object.fromEntries(nicknames.filter(([, text]) => text !== '')),
  });
}

/** Works offline, and the order link stays valid. */
export async function removeEsim(services: Services, esimId: string): Promise<void> {
  await Promise.all([saveNickname(esimId, ''), removePendingPurchase(esimId)]);
  await unlinkEsim(services, esimId);
  // Not awaited: the grant only decides whether a push gateway still alerts this phone.
  services
    .loadBackend()
    .then((backend) => backend.callFunction('removeGrant', { esimId }))
    .catch(() => undefined);
}

/** The order and its top-ups, oldest first, without the attempts that were never charged. */
export async function fetchReceipts(
  services: Services,
  { id, orderId }: Esim,
): Promise<Purchase[]> {
  const [order, topUps] = await requestAsHolder(services, id, (backend) =>
    Promise.all([backend.fetchPurchase({ kind: 'order', id: orderId }), backend.fetchTopUps(id)]),
  );
  return [...(order ? [order] : []), ...topUps]
    .filter(({ payment }) => payment.paidAt !== null || isRefund(payment.state))
    .sort((first, second) => first.createdAt - second.createdAt);
}

export async function createCompanionLink(services: Services, esimId: string): Promise<string> {
  const { url } = await requestAsHolder(services, esimId, (backend) =>
    backend.callFunction('createCompanionLink', { esimId }),
  );
  return url;
}

export async function signOutOtherPhones(services: Services, esimId: string): Promise<void> {
  const grant = await readGrant(services.secureStorage, esimId);
  if (!grant) throw new CodedError('permissionDenied', `No token is stored for esimId ${esimId}`);
  await requestAsHolder(services, esimId, (backend) =>
    backend.callFunction('signOutOtherPhones', { esimId, accessToken: grant.accessToken }),
  );
}

/** Idempotent for one `profileReplacementCount`. Resolves when the new profile is stored. */
export async function replaceProfile(
  services: Services,
  esimId: string,
  profileReplacementCount: number,
): Promise<void> {
  await requestAsHolder(services, esimId, (backend) =>
    backend.callFunction('replaceProfile', { esimId, profileReplacementCount }),
  );
  await downloadEsim(services, esimId);
}

/** Idempotent. Resolves when the cancelled eSIM is stored. */
export async function cancelOrder(services: Services, esimId: string): Promise<void> {
  await requestAsHolder(services, esimId, (backend) =>
    backend.callFunction('cancelOrder', { esimId }),
  );
  await downloadEsim(services, esimId);
}
