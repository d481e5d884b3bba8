import { cart } from './cart';
import { loadLinkedEsims } from './esims/linkedEsims';
import { loadPreferredLocalizer } from './localization';
import { deviceSettings } from './notifications/deviceSettings';
import { eventLog } from './notifications/eventLog';
import { pendingPurchases } from './payments/pendingPurchases';
import { preferences } from './preferences';
import type { Services } from './services';

/** Reads what the first screen needs from local storage. It never waits for the network. */
export async function loadAppState(services: Services): Promise<void> {
  await Promise.all([
    preferences.load().then(loadPreferredLocalizer),
    cart.load(),
    pendingPurchases.load(),
    deviceSettings.load(),
    eventLog.load(),
    loadLinkedEsims(services),
  ]);
}

const stateLoads = new WeakMap<Services, Promise<void>>();

/** For the app and the background refresh, which can start in either order in one process. */
export function ensureAppState(services: Services): Promise<void> {
  const load =
    stateLoads.get(services) ??
    loadAppState(services).catch((error: unknown) => {
      stateLoads.delete(services);
      throw error;
    });
  stateLoads.set(services, load);
  return load;
}
