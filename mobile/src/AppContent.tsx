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
  const [isPainted, setIsPainted] = useState(false);

  useEffect(() => {
    startApp(services).then(setInitialState, (error: unknown) =>
      // An error thrown by an updater function reaches the error boundary.
      setInitialState(() => {
        throw error;
      }),
    );
  }, [services]);

  useEffect(() => {
    if (!isPainted) return;
    // Each request signs in again if this fails, so browsing continues without a user.
    services
      .loadBackend()
      .then((backend) => backend.signIn())
      .catch(() => undefined);
  }, [isPainted, services]);

  function handleReady(): void {
    SplashScreen.hide();
    // Signing in and syncing evaluate the Firebase SDK, which would delay the first screen's frame.
    requestAnimationFrame(() => setIsPainted(true));
  }

  if (!initialState) return null;
  return (
    <AppProviders services={services}>
      <RootNavigator initialState={initialState} onReady={handleReady} />
      {isPainted && <LiveSync />}
    </AppProviders>
  );
}
