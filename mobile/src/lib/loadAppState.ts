import { cart } from './cart';
import { loadLinkedEsims } from './esims/linkedEsims';
import { loadPreferredLocalizer } from './localization';
import { pendingPurchases } from './payments/pendingPurchases';
import { preferences } from './preferences';
import type { Services } from './services';

/** Reads what the first screen needs from local storage. It never waits for the network. */
export async function loadAppState(services: Services): Promise<void> {
  await Promise.all([
    preferences.load().then(loadPreferredLocalizer),
    cart.load(),
    pendingPurchases.load(),
    loadLinkedEsims(services),
  ]);
}
