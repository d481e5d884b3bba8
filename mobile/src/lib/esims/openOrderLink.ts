import type { Locale } from '@farhop/core';

import { changeLocale } from '../localization';
import { finishDeliveredPurchase } from '../payments/finishPurchase';
import {
  addPendingPurchase,
  getPendingPurchases,
  type PendingPurchase,
} from '../payments/pendingPurchases';
import { preferences } from '../preferences';
import type { Services } from '../services';
import { redeemNewToken } from './accessTokens';
import { requestAsHolder } from './esimAccess';
import { readGrant } from './esimStorage';
import { chooseEsim, getLinkedEsims } from './linkedEsims';
import { downloadEsimWithEvents } from './refreshEsim';

export type OrderLinkResult =
  { kind: 'linked' } | { kind: 'refused' } | { kind: 'undelivered'; purchase: PendingPurchase };

async function findEsimIdByToken(
  { secureStorage }: Services,
  accessToken: string,
): Promise<string | undefined> {
  for (const { esimId } of getLinkedEsims()) {
    if ((await readGrant(secureStorage, esimId))?.accessToken === accessToken) return esimId;
  }
  return undefined;
}

/** Only a fresh install has no stored locale. */
async function adoptOrderLocale(locale: Locale): Promise<void> {
  if (preferences.useStore.getState().locale === null) await changeLocale(locale);
}

async function openUndeliveredOrder(
  services: Services,
  purchase: PendingPurchase,
): Promise<OrderLinkResult> {
  const order = await requestAsHolder(services, purchase.esimId, (backend) =>
    backend.fetchPurchase(purchase),
  );
  await addPendingPurchase(purchase);
  if (order) await adoptOrderLocale(order.locale);
  return { kind: 'undelivered', purchase };
}

/** Links the eSIM of an order link to this phone and selects it. Rejects if the network fails. */
export async function openOrderLink(
  services: Services,
  accessToken: string,
): Promise<OrderLinkResult> {
  // A known link opens offline too. If it was revoked, the eSIM's subscription finds that out.
  const knownEsimId = await findEsimIdByToken(services, accessToken);
  if (knownEsimId) {
    await chooseEsim(services, knownEsimId);
    return { kind: 'linked' };
  }

  const redemption = await redeemNewToken(services, accessToken);
  if (redemption.result === 'refused') return { kind: 'refused' };

  const { esimId, orderId } = redemption;
  const purchase: PendingPurchase = { kind: 'order', id: orderId, esimId };
  const esim = await downloadEsimWithEvents(services, esimId);
  if (!esim) return openUndeliveredOrder(services, purchase);

  // The order's e-mail can be opened before the app has seen the outcome of the payment.
  const isPending = getPendingPurchases().some(({ id }) => id === orderId);
  await (isPending ? finishDeliveredPurchase(services, purchase) : chooseEsim(services, esimId));
  await adoptOrderLocale(esim.locale);
  return { kind: 'linked' };
}
