import { type Esim, SECOND_MS } from '@farhop/core';

import type { Backend, Observer, Unsubscribe } from '../backend/backend';
import { hasErrorCode } from '../failures';
import type { Services } from '../services';
import { restoreAccess } from './accessTokens';
import { saveEsimSnapshot } from './linkedEsims';

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

/** Runs a request that needs the eSIM's claim, and repeats it once if the claim was missing. */
export async function requestAsHolder<Result>(
  services: Services,
  esimId: string,
  request: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const backend = await services.loadBackend();
  try {
    return await request(backend);
  } catch (error) {
    if (!hasErrorCode(error, 'permissionDenied')) throw error;
    await restoreAccess(services, esimId);
    return request(backend);
  }
}

/** Keeps a subscription that needs the eSIM's claim alive until it is unsubscribed. */
export function watchAsHolder<Value>(
  services: Services,
  esimId: string,
  watch: (backend: Backend, observer: Observer<Value>) => Unsubscribe,
  { onValue, onDisconnect }: Omit<Observer<Value>, 'onError'>,
): Unsubscribe {
  let isActive = true;
  let hasReceivedValue = false;
  let cancelCurrentAttempt: () => void = () => undefined;

  function handleValue(value: Value): void {
    hasReceivedValue = true;
    onValue(value);
  }

  /** Rejects when the subscription ends with an error. */
  function watchUntilError(backend: Backend): Promise<void> {
    if (!isActive) return Promise.resolve();
    return new Promise<void>((_resolve, onError) => {
      cancelCurrentAttempt = watch(backend, { onValue: handleValue, onDisconnect, onError });
    }).finally(() => cancelCurrentAttempt());
  }

  function startSubscription(): void {
    hasReceivedValue = false;
    requestAsHolder(services, esimId, watchUntilError).catch(scheduleResubscription);
  }

  function scheduleResubscription(): void {
    if (!isActive) return;
    // A subscription that worked until now has lost its claim, and restores it without a delay.
    if (hasReceivedValue) return startSubscription();
    onDisconnect();
    const timer = setTimeout(startSubscription, RESUBSCRIBE_DELAY_MS);
    cancelCurrentAttempt = () => clearTimeout(timer);
  }

  startSubscription();
  return () => {
    isActive = false;
    cancelCurrentAttempt();
  };
}

/** Fetches and saves the eSIM. Returns null if its order has not been delivered. */
export async function downloadEsim(services: Services, esimId: string): Promise<Esim | null> {
  const esim = await requestAsHolder(services, esimId, (backend) => backend.fetchEsim(esimId));
  if (esim) await saveEsimSnapshot(services, esim);
  return esim;
}
