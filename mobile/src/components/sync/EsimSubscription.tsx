import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConnectionState } from '../../lib/esims/connectionState';
import { subscribeToEsim } from '../../lib/esims/syncEsims';

type Props = { esimId: string };

/** A component for each eSIM, so that linking another does not restart this subscription. */
export default function EsimSubscription({ esimId }: Props): null {
  const services = useServices();
  const restartCount = useConnectionState((state) => state.restartCount);
  useEffect(() => subscribeToEsim(services, esimId), [services, esimId, restartCount]);
  return null;
}
