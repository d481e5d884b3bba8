import type { Device } from '@farhop/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { deviceSettings } from '../lib/notifications/deviceSettings';
import type { PushGateway } from '../lib/notifications/pushGateway';
import { useLinkedEsims } from './useLinkedEsims';
import { useLocalizer } from './useLocalizer';
import { usePushPermission } from './usePushPermission';

async function registerDeviceToken(pushGateway: PushGateway): Promise<void> {
  const token = await pushGateway.getDeviceToken();
  if (token !== null) await pushGateway.register(token);
}

/** Uploads `devices/{uid}` at launch and after each change. A phone without an eSIM uploads nothing. */
export function useDeviceDocument(): void {
  const { pushGateway, loadBackend } = useServices();
  const { locale } = useLocalizer();
  const { permission } = usePushPermission();
  const hasEsim = useLinkedEsims().length > 0;
  const device: Device = {
    ...deviceSettings.useStore(),
    locale,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };

  useEffect(() => {
    // Remote push is optional: without a token, the app still displays the alerts itself.
    if (hasEsim && permission === 'granted')
      registerDeviceToken(pushGateway).catch(() => undefined);
  }, [pushGateway, hasEsim, permission]);

  // A query, because React Query repeats a failed one when the connection or the app returns.
  useQuery({
    queryKey: ['deviceUpload', device],
    async queryFn() {
      await (await loadBackend()).saveDevice(device);
      return null;
    },
    enabled: hasEsim,
    staleTime: Infinity,
    gcTime: 0,
  });
}
