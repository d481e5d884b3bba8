import {
  type ApiFunctionName,
  type ApiRequest,
  type ApiResponse,
  apiSchemas,
  CatalogSchema,
  type Esim,
  EsimSchema,
  type NotificationEvent,
  NotificationEventSchema,
  type Purchase,
  type PurchaseKey,
  PurchaseSchema,
  SECOND_MS,
  TopUpSchema,
} from '@farhop/core';
import type { Auth } from 'firebase/auth';
import {
  collection,
  doc,
  type Firestore,
  type Query,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { type Functions, httpsCallable } from 'firebase/functions';
import * as v from 'valibot';

import { createTaskQueue } from '../createTaskQueue';
import type { Backend, Observer, Unsubscribe } from './backend';
import { createDocumentSource, createQuerySource, type Source } from './firestoreSources';
import { runRequest } from './runRequest';
import { createSession } from './session';

export type FirebaseClients = { auth: Auth; firestore: Firestore; functions: Functions };

const READ_TIMEOUT_MS = 12 * SECOND_MS;
/** Longer than a read, because a function can have a cold start and call the carrier. */
const CALL_TIMEOUT_MS = 20 * SECOND_MS;

const PURCHASE_COLLECTIONS = { order: 'orders', topUp: 'topUps' };

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseClients): Backend {
  const session = createSession(auth);
  const enqueueRedemption = createTaskQueue();

  function runSignedIn<Result>(
    request: (uid: string) => Promise<Result>,
    timeoutMs = READ_TIMEOUT_MS,
  ): Promise<Result> {
    return runRequest(async () => request(await session.getUid()), timeoutMs);
  }

  function signIn(): Promise<void> {
    return runSignedIn(() => Promise.resolve());
  }

  function watchSignedIn<Value>(source: Source<Value>, observer: Observer<Value>): Unsubscribe {
    const subscription = signIn().then(() => session.addListener(() => source.watch(observer)));
    subscription.catch(observer.onError);
    return () =>
      void subscription.then(
        (unsubscribe) => unsubscribe(),
        () => undefined,
      );
  }

  async function callFunction<Name extends ApiFunctionName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>> {
    const { data } = await runSignedIn(
      () => httpsCallable(functions, name)(request),
      CALL_TIMEOUT_MS,
    );
    return v.parse(apiSchemas[name].response, data);
  }

  async function redeemAndSignIn(accessToken: string): Promise<ApiResponse<'redeemToken'>> {
    const response = await callFunction('redeemToken', { accessToken });
    if (response.result === 'granted') {
      await runSignedIn(() => session.applyCustomToken(response.customToken));
    }
    return response;
  }

  const queryByEsim = (path: string, esimId: string): Query =>
    query(collection(firestore, path), where('esimId', '==', esimId));
  const getEsimSource = (esimId: string): Source<Esim | null> =>
    createDocumentSource(doc(firestore, 'esims', esimId), EsimSchema);
  const getPurchaseSource = ({ kind, id }: PurchaseKey): Source<Purchase | null> =>
    createDocumentSource(doc(firestore, PURCHASE_COLLECTIONS[kind], id), PurchaseSchema);
  const getEventsSource = (esimId: string): Source<NotificationEvent[]> =>
    createQuerySource(queryByEsim('notificationEvents', esimId), NotificationEventSchema);

  return {
    signIn,
    callFunction,
    // In parallel, a later sign-in could carry older claims than an earlier one.
    redeemToken: (accessToken) => enqueueRedemption(() => redeemAndSignIn(accessToken)),
    // The catalog is public, so browsing works when the sign-up is refused.
    fetchCatalog: () =>
      runRequest(
        createDocumentSource(doc(firestore, 'catalog', 'current'), CatalogSchema).fetch,
        READ_TIMEOUT_MS,
      ),
    fetchEsim: (esimId) => runSignedIn(getEsimSource(esimId).fetch),
    fetchPurchase: (key) => runSignedIn(getPurchaseSource(key).fetch),
    fetchTopUps: (esimId) =>
      runSignedIn(createQuerySource(queryByEsim('topUps', esimId), TopUpSchema).fetch),
    fetchEvents: (esimId) => runSignedIn(getEventsSource(esimId).fetch),
    saveDevice: (device) => runSignedIn((uid) => setDoc(doc(firestore, 'devices', uid), device)),
    watchEsim: (esimId, observer) => watchSignedIn(getEsimSource(esimId), observer),
    watchPurchase: (key, observer) => watchSignedIn(getPurchaseSource(key), observer),
    watchEvents: (esimId, observer) => watchSignedIn(getEventsSource(esimId), observer),
  };
}
