import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { PushPermission } from '../lib/notifications/pushGateway';

const QUERY_KEY = ['pushPermission'];

type PermissionState = {
  /** Undefined until the phone has answered. It is read again when the app returns from the settings. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
};

export function usePushPermission(): PermissionState {
  const { pushGateway, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: crashReporter.reportError,
  });
  return { permission: data, requestPermission: () => mutate() };
}
