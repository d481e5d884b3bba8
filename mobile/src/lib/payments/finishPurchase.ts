import { clearCart } from '../cart';
import { deleteStoredEsim } from '../esims/esimStorage';
import { chooseEsim, findLinkedEsim, getLinkedEsims } from '../esims/linkedEsims';
import type { Services } from '../services';
import { type PendingPurchase, removePendingPurchase } from './pendingPurchases';
import { invalidateQuotes } from './quoteQuery';

export async function finishDeliveredPurchase(
  services: Services,
  { kind, esimId }: PendingPurchase,
): Promise<void> {
  if (kind === 'order') await clearCart();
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
