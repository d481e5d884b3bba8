import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';

import AppProviders from './context/AppProviders';
import { loadAppState } from './lib/loadAppState';
import { getPendingPurchases } from './lib/payments/pendingPurchases';
import { connectQueryClient } from './lib/queryClient';
import type { Services } from './lib/services';
import { createHomeState, type StackState } from './navigation/homeState';
import RootNavigator from './navigation/RootNavigator';
import { loadFonts } from './theme';

void SplashScreen.preventAutoHideAsync();

type Props = { services: Services };

/** Resolves with the first navigation state. A purchase without a known outcome is resumed. */
async function startApp(services: Services): Promise<StackState> {
  connectQueryClient(services.config.webOrigin);
  await Promise.all([
    loadAppState(services),
    loadFonts().catch(services.crashReporter.reportError),
  ]);
  const purchase = getPendingPurchases().at(-1);
  return purchase ? createHomeState({ name: 'Payment', params: { purchase } }) : createHomeState();
}

export default function App({ services }: Props): ReactElement | null {
  const [initialState, setInitialState] = useState<StackState | null>(null);

  useEffect(() => {
    startApp(services).then(setInitialState, services.crashReporter.reportError);
  }, [services]);

  useEffect(() => {
    if (!initialState) return;
    SplashScreen.hide();
    // Each request signs in again if this fails, so browsing continues without a user.
    services
      .loadBackend()
      .then((backend) => backend.signIn())
      .catch(() => undefined);
  }, [initialState, services]);

  if (!initialState) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style="light" />
      <RootNavigator initialState={initialState} />
    </AppProviders>
  );
}
