import {
  type Esim,
  hasEsimEnded,
  MAX_CLAIMED_ESIM_COUNT,
  type NotificationEvent,
  SECOND_MS,
  sortEsimsByRelevance,
} from '@farhop/core';

import type { Unsubscribe } from '../backend/backend';
import { saveEvents } from '../notifications/eventLog';
import type { Services } from '../services';
import { setDisconnected } from './connectionState';
import { watchAsHolder } from './esimAccess';
import {
  findSelectedEsim,
  getLinkedEsims,
  type LinkedEsim,
  listSnapshotEsims,
  saveEsimSnapshot,
  useChosenEsimId,
} from './linkedEsims';
import { downloadEsimWithEvents } from './refreshEsim';

/** More would evict one another from the claim without end. One slot stays free for a pending order. */
const MAX_SYNCED_ESIM_COUNT = MAX_CLAIMED_ESIM_COUNT - 1;
const FIRST_VALUE_TIMEOUT_MS = 8 * SECOND_MS;

/** The selected eSIM, those without a snapshot, and those that have not ended, in that priority. */
export function listSyncedEsimIds(
  linkedEsims: LinkedEsim[],
  chosenEsimId: string | null,
  now: number,
): string[] {
  const selected = findSelectedEsim(linkedEsims, chosenEsimId, now);
  const currentEsims = listSnapshotEsims(linkedEsims).filter((esim) => !hasEsimEnded(esim, now));
  const esimIds = new Set([
    ...(selected ? [selected.esimId] : []),
    ...linkedEsims.filter(({ snapshot }) => snapshot === null).map(({ esimId }) => esimId),
    ...sortEsimsByRelevance(currentEsims, now).map(({ id }) => id),
  ]);
  return [...esimIds].slice(0, MAX_SYNCED_ESIM_COUNT);
}

/** Stores each change of the eSIM and its events, and tracks whether the server answers. */
export function subscribeToEsim(services: Services, esimId: string): Unsubscribe {
  const { reportError } = services.crashReporter;
  const onDisconnect = (): void => setDisconnected(esimId, true);
  const timer = setTimeout(onDisconnect, FIRST_VALUE_TIMEOUT_MS);

  const unsubscribeEsim = watchAsHolder<Esim | null>(
    services,
    esimId,
    (backend, observer) => backend.watchEsim(esimId, observer),
    {
      onValue(esim) {
        clearTimeout(timer);
        setDisconnected(esimId, false);
        if (esim) saveEsimSnapshot(services, esim).catch(reportError);
      },
      onDisconnect,
    },
  );
  const unsubscribeEvents = watchAsHolder<NotificationEvent[]>(
    services,
    esimId,
    (backend, observer) => backend.watchEvents(esimId, observer),
    {
      onValue: (events) => void saveEvents(esimId, events).catch(reportError),
      onDisconnect: () => undefined,
    },
  );

  return () => {
    clearTimeout(timer);
    unsubscribeEsim();
    unsubscribeEvents();
  };
}

/** Resolves with false if any download failed. A trip that has ended causes no traffic. */
export async function downloadSyncedEsims(services: Services): Promise<boolean> {
  const now = Date.now();
  const currentEsims = getLinkedEsims().filter(
    ({ snapshot }) => !snapshot || !hasEsimEnded(snapshot.esim, now),
  );
  const esimIds = listSyncedEsimIds(currentEsims, useChosenEsimId.getState(), now);
  const results = await Promise.allSettled(
    esimIds.map((esimId) => downloadEsimWithEvents(services, esimId)),
  );
  return results.every(({ status }) => status === 'fulfilled');
}
