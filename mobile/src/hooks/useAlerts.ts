import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { downloadEsimWithEvents } from '../lib/esims/refreshEsim';
import { deviceSettings } from '../lib/notifications/deviceSettings';
import { eventLog } from '../lib/notifications/eventLog';
import { syncAlerts } from '../lib/notifications/syncAlerts';
import { useLinkedEsims } from './useLinkedEsims';
import { useLocalizer } from './useLocalizer';
import { usePushPermission } from './usePushPermission';

/** Displays and schedules alerts whenever something that they depend on changes. */
export function useAlerts(): void {
  const services = useServices();
  const linkedEsims = useLinkedEsims();
  const localizer = useLocalizer();
  const { permission } = usePushPermission();
  const isPushEnabled = deviceSettings.useStore((state) => state.pushEnabled);
  const eventsByEsimId = eventLog.useStore((state) => state.eventsByEsimId);

  useEffect(() => {
    syncAlerts(services).catch(services.crashReporter.reportError);
  }, [services, linkedEsims, eventsByEsimId, permission, isPushEnabled, localizer]);

  useEffect(
    () =>
      services.pushGateway.onMessage(({ esimId }) => {
        // If this download fails, the eSIM's subscription delivers the event later.
        downloadEsimWithEvents(services, esimId).catch(() => undefined);
      }),
    [services],
  );
}
