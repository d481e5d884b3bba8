import { ensureAppState } from '../lib/loadAppState';
import { requireLocalizer } from '../lib/localization';
import { getPendingPurchases } from '../lib/payments/pendingPurchases';
import { connectQueryClient } from '../lib/queryClient';
import type { Services } from '../lib/services';
import { loadFonts } from '../theme';
import { createHomeState, type StackState } from './homeState';
import { resolveLink } from './resolveLink';

/**
 * Resolves with the first stack, without waiting for the network: that of the link that launched
 * the app, else a purchase without a known outcome, else the home screen.
 */
export async function startApp(services: Services): Promise<StackState> {
  const { reportError } = services.crashReporter;
  connectQueryClient(services.config.webOrigin);
  await ensureAppState(services);
  await loadFonts(requireLocalizer().locale.language).catch(reportError);

  // Read last, so that it includes a link that arrived while the app was loading.
  const url = await services.linkSource.getInitialUrl().catch(reportError);
  const linkState = url ? resolveLink(services, url) : null;
  if (linkState) return linkState;
  const purchase = getPendingPurchases().at(-1);
  return purchase ? createHomeState({ name: 'Payment', params: { purchase } }) : createHomeState();
}
