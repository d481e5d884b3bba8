import { type Cart, type Esim, MB_PER_GB } from '@farhop/core';

import { cart, clearCart } from '../cart';
import { deleteStoredEsim } from '../esims/esimStorage';
import { chooseEsim, findLinkedEsim, getLinkedEsims } from '../esims/linkedEsims';
import type { Services } from '../services';
import { type PendingPurchase, removePendingPurchase } from './pendingPurchases';
import { invalidateQuotes } from './quoteQuery';

function isCartOfEsim({ stops, dataGb, days }: Cart, esim: Esim): boolean {
  return (
    dataGb * MB_PER_GB === esim.totalMb &&
    days === esim.days &&
    esim.stops.every(({ countryCode }) => stops.some((stop) => stop.countryCode === countryCode))
  );
}

/** Keeps a cart that the traveller filled with another trip while the order was pending. */
export async function finishDeliveredPurchase(
  services: Services,
  { kind, esimId }: PendingPurchase,
): Promise<void> {
  const esim = findLinkedEsim(getLinkedEsims(), esimId)?.snapshot?.esim;
  if (kind === 'order' && esim && isCartOfEsim(cart.useStore.getState(), esim)) await clearCart();
  await Promise.all([removePendingPurchase(esimId), chooseEsim(services, esimId)]);
}

/** For a purchase that was not charged or was refunded. The cart stays as it is. */
export async function discardPurchase(
  services: Services,
  { esimId }: PendingPurchase,
): Promise<void> {
  void invalidateQuotes('active');
  await removePendingPurchase(esimId);
  // The token of an order without an eSIM gives access to nothing.
  if (!findLinkedEsim(getLinkedEsims(), esimId))
    await deleteStoredEsim(services.secureStorage, esimId);
}
