import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import App from '../src/App';
import AppProviders from '../src/context/AppProviders';
import { useConnectionState } from '../src/lib/esims/connectionState';
import { useChosenEsimId } from '../src/lib/esims/linkedEsims';
import { loadAppState } from '../src/lib/loadAppState';
import { queryClient } from '../src/lib/queryClient';
import type { Services } from '../src/lib/services';
import type { StackRoute } from '../src/navigation/homeState';
import RootNavigator from '../src/navigation/RootNavigator';

// The mocked scroll view has no native view, which the route list's auto-scroll warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Garbage collection timers would keep the Jest worker alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
  useChosenEsimId.setState(null, true);
  useConnectionState.setState(useConnectionState.getInitialState());
});

/** Loads the stored state and renders the real navigator with `routes` as its stack. */
export async function renderStack(services: Services, ...routes: StackRoute[]) {
  await loadAppState(services);
  await renderAsync(
    <AppProviders services={services}>
      <RootNavigator initialState={{ index: routes.length - 1, routes }} />
    </AppProviders>,
  );
}

/** Starts the whole app, live sync included, as a new process does with the same storage. */
export async function launchApp(services: Services) {
  await cleanupAsync();
  await renderAsync(<App services={{ ...services }} />);
  // The app starts to sync one frame after its first screen.
  await act(() => new Promise(requestAnimationFrame));
}
