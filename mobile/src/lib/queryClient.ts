import { HOUR_MS } from '@farhop/core';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { ConnectionError } from './backend/connectionError';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) => error instanceof ConnectionError && failureCount < 1,
    },
    // Offline, an action fails at once with a message, and never runs later unasked.
    mutations: { networkMode: 'always' },
  },
});

/** Tells React Query when the phone is online and when the app is in the foreground. */
export function connectQueryClient(webOrigin: string): void {
  NetInfo.configure({
    // The default URL is a third party's.
    reachabilityUrl: `${webOrigin}/ping`,
    reachabilityMethod: 'GET',
    // By default iOS requests it every 5 to 60 seconds, over data that the traveller pays for.
    reachabilityShortTimeout: HOUR_MS,
    reachabilityLongTimeout: HOUR_MS,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
