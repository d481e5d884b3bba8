import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import LiveSync from './components/sync/LiveSync';
import AppProviders from './context/AppProviders';
import type { Services } from './lib/services';
import type { StackState } from './navigation/homeState';
import RootNavigator from './navigation/RootNavigator';
import { startApp } from './navigation/startApp';

type Props = { services: Services };

export default function AppContent({ services }: Props): ReactElement | null {
  const [initialState, setInitialState] = useState<StackState | null>(null);

  useEffect(() => {
    startApp(services).then(setInitialState, (error: unknown) =>
      // An error thrown by an updater function reaches the error boundary.
      setInitialState(() => {
        throw error;
      }),
    );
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
      <RootNavigator initialState={initialState} />
      <LiveSync />
    </AppProviders>
  );
}
