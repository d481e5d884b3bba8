import type { Esim } from '@farhop/core';

import { saveEvents } from '../notifications/eventLog';
import type { Services } from '../services';
import { requestAsHolder } from './esimAccess';
import { saveEsimSnapshot } from './linkedEsims';

/** Fetches and saves the eSIM and its events. Returns null if its order has not been delivered. */
export async function downloadEsimWithEvents(
  services: Services,
  esimId: string,
): Promise<Esim | null> {
  const [esim, events] = await requestAsHolder(services, esimId, (backend) =>
    Promise.all([backend.fetchEsim(esimId), backend.fetchEvents(esimId)]),
  );
  if (!esim) return null;
  await saveEsimSnapshot(services, esim);
  await saveEvents(esimId, events);
  return esim;
}

/** Has the server ask the carrier for the current usage, then downloads the result. */
export async function refreshUsage(services: Services, esimId: string): Promise<void> {
  await requestAsHolder(services, esimId, (backend) =>
    backend.callFunction('refreshUsage', { esimId }),
  );
  await downloadEsimWithEvents(services, esimId);
}
