import { type AccessLevel, type Esim, selectDefaultEsim } from '@farhop/core';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { create } from 'zustand';

import { requireLocalizer } from '../localization';
import { deleteEvents } from '../notifications/eventLog';
import { queryClient } from '../queryClient';
import type { Services } from '../services';
import {
  deleteStoredEsim,
  type EsimSnapshot,
  listStoredEsimIds,
  readGrant,
  readSnapshot,
  writeSnapshot,
} from './esimStorage';

export type LinkedEsim = {
  esimId: string;
  accessLevel: AccessLevel;
  /** Null while a corrupt stored snapshot has not been fetched again. */
  snapshot: EsimSnapshot | null;
};

/** Never fetched: the functions in this file write it. */
export const linkedEsimsQuery = queryOptions<LinkedEsim[]>({
  queryKey: ['linkedEsims'],
  queryFn: skipToken,
});
// A default, because it must also hold in the background refresh, where no component observes the query.
queryClient.setQueryDefaults(linkedEsimsQuery.queryKey, { gcTime: Infinity });

/** The traveller's choice in this run of the app. Each launch starts from the default. */
export const useChosenEsimId = create<string | null>(() => null);

export function getLinkedEsims(): LinkedEsim[] {
  return queryClient.getQueryData(linkedEsimsQuery.queryKey) ?? [];
}

export function findLinkedEsim(
  linkedEsims: LinkedEsim[],
  esimId: string | null | undefined,
): LinkedEsim | undefined {
  return linkedEsims.find((linkedEsim) => linkedEsim.esimId === esimId);
}

export function listSnapshotEsims(linkedEsims: LinkedEsim[]): Esim[] {
  return linkedEsims.flatMap(({ snapshot }) => snapshot?.esim ?? []);
}

export function findSelectedEsim(
  linkedEsims: LinkedEsim[],
  chosenEsimId: string | null,
  now: number,
): LinkedEsim | undefined {
  const esims = listSnapshotEsims(linkedEsims);
  return (
    findLinkedEsim(linkedEsims, chosenEsimId) ??
    findLinkedEsim(linkedEsims, selectDefaultEsim(esims, now)?.id) ??
    linkedEsims[0]
  );
}

/** A widget that fails to update is reported, and never fails the change that caused the update. */
export async function publishWidgets({ widgetPublisher, crashReporter }: Services): Promise<void> {
  const selected = findSelectedEsim(getLinkedEsims(), useChosenEsimId.getState(), Date.now());
  await widgetPublisher
    .publish(selected?.snapshot?.esim ?? null, requireLocalizer())
    .catch(crashReporter.reportError);
}

export async function chooseEsim(services: Services, esimId: string): Promise<void> {
  useChosenEsimId.setState(esimId, true);
  await publishWidgets(services);
}

export async function loadLinkedEsims({ secureStorage }: Services): Promise<void> {
  async function readLinkedEsim(esimId: string): Promise<LinkedEsim[]> {
    const [grant, snapshot] = await Promise.all([
      readGrant(secureStorage, esimId),
      readSnapshot(secureStorage, esimId),
    ]);
    return grant ? [{ esimId, accessLevel: grant.accessLevel, snapshot }] : [];
  }
  const linkedEsims = await Promise.all((await listStoredEsimIds()).map(readLinkedEsim));
  queryClient.setQueryData(linkedEsimsQuery.queryKey, linkedEsims.flat());
}

function listOtherEsims(esimId: string): LinkedEsim[] {
  return getLinkedEsims().filter((linkedEsim) => linkedEsim.esimId !== esimId);
}

/** Stores eSIM data from any source: updates the query cache, storage and the widgets. */
export async function saveEsimSnapshot(services: Services, esim: Esim): Promise<void> {
  const grant = await readGrant(services.secureStorage, esim.id);
  const storedEsim = findLinkedEsim(getLinkedEsims(), esim.id)?.snapshot?.esim;
  // A reply can arrive after the eSIM was unlinked, or after a newer reply.
  if (!grant || (storedEsim && storedEsim.updatedAt > esim.updatedAt)) return;

  const snapshot = { esim, fetchedAt: Date.now() };
  queryClient.setQueryData(linkedEsimsQuery.queryKey, [
    ...listOtherEsims(esim.id),
    { esimId: esim.id, accessLevel: grant.accessLevel, snapshot },
  ]);
  await Promise.all([writeSnapshot(services.secureStorage, snapshot), publishWidgets(services)]);
}

export async function unlinkEsim(services: Services, esimId: string): Promise<void> {
  await deleteStoredEsim(services.secureStorage, esimId);
  queryClient.setQueryData(linkedEsimsQuery.queryKey, listOtherEsims(esimId));
  await Promise.all([deleteEvents(esimId), publishWidgets(services)]);
}
