import { type ReactElement, useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAlerts } from '../../hooks/useAlerts';
import { useDeviceDocument } from '../../hooks/useDeviceDocument';
import { useLinkedEsims } from '../../hooks/useLinkedEsims';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { publishWidgets, useChosenEsimId } from '../../lib/esims/linkedEsims';
import { listSyncedEsimIds } from '../../lib/esims/syncEsims';
import EsimSubscription from './EsimSubscription';

/** Keeps the eSIMs, alerts, widgets and the device document current, whichever screen is open. */
export default function LiveSync(): ReactElement[] {
  const services = useServices();
  const localizer = useLocalizer();
  const esimIds = listSyncedEsimIds(useLinkedEsims(), useChosenEsimId(), useNow());

  useAlerts();
  useDeviceDocument();
  useEffect(() => void publishWidgets(services), [services, localizer]);

  return esimIds.map((esimId) => <EsimSubscription key={esimId} esimId={esimId} />);
}
