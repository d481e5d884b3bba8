import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { ConnectionError } from '../lib/backend/connectionError';
import {
  reportFailedConnection,
  setDisconnected,
  useConnectionState,
} from '../lib/esims/connectionState';
import { refreshUsage } from '../lib/esims/refreshEsim';
import { useIsOnline } from './useIsOnline';

export type UsageRefresh = {
  refresh: () => void;
  isRefreshing: boolean;
  /** No connection, or one that hangs. */
  isOffline: boolean;
  /** A failure of the last refresh that `isOffline` does not explain. */
  error: Error | null;
};

export function useUsageRefresh(esimId: string): UsageRefresh {
  const services = useServices();
  const isOnline = useIsOnline();
  const isDisconnected = useConnectionState((state) => state.isDisconnected[esimId] ?? false);
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (refreshedId: string) => refreshUsage(services, refreshedId),
    onSuccess: (_result, refreshedId) => setDisconnected(refreshedId, false),
    onError: (failure, refreshedId) =>
      failure instanceof ConnectionError && reportFailedConnection(refreshedId),
  });
  // The traveller can have switched to another eSIM since the refresh started.
  const isForThisEsim = variables === esimId;

  return {
    refresh: () => mutate(esimId),
    isRefreshing: isForThisEsim && isPending,
    isOffline: !isOnline || isDisconnected,
    error: isForThisEsim && !(error instanceof ConnectionError) ? error : null,
  };
}
