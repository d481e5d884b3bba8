import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import * as v from 'valibot';

import type { Observer, Unsubscribe } from './backend';
import { convertFirebaseError } from './runRequest';

/** A document or query whose data is validated, and which can be read once or watched. */
export type Source<Value> = {
  fetch: () => Promise<Value>;
  watch: (observer: Observer<Value>) => Unsubscribe;
};

// Metadata changes tell when the connection drops and returns.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createSnapshotObserver<Snapshot extends { metadata: SnapshotMetadata }, Value>(
  parseSnapshot: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
): { next: (snapshot: Snapshot) => void; error: (error: unknown) => void } {
  return {
    next(snapshot) {
      if (snapshot.metadata.fromCache) return observer.onDisconnect();
      try {
        observer.onValue(parseSnapshot(snapshot));
      } catch (error) {
        // The SDK calls `next` from a timer, where an invalid document would end the app's process.
        observer.onError(error);
      }
    },
    error: (error) => observer.onError(convertFirebaseError(error)),
  };
}

export function createDocumentSource<Value>(
  reference: DocumentReference,
  schema: v.GenericSchema<unknown, Value>,
): Source<Value | null> {
  const parseSnapshot = (snapshot: DocumentSnapshot): Value | null =>
    snapshot.exists() ? v.parse(schema, snapshot.data()) : null;
  return {
    fetch: async () => parseSnapshot(await getDocFromServer(reference)),
    watch: (observer) =>
      onSnapshot(reference, LISTEN_OPTIONS, createSnapshotObserver(parseSnapshot, observer)),
  };
}

export function createQuerySource<Value>(
  query: Query,
  schema: v.GenericSchema<unknown, Value>,
): Source<Value[]> {
  const parseSnapshot = (snapshot: QuerySnapshot): Value[] =>
    snapshot.docs.map((document) => v.parse(schema, document.data()));
  return {
    fetch: async () => parseSnapshot(await getDocsFromServer(query)),
    watch: (observer) =>
      onSnapshot(query, LISTEN_OPTIONS, createSnapshotObserver(parseSnapshot, observer)),
  };
}
