import type {
  DocumentData,
  DocumentReference,
  PartialWithFieldValue,
  SetOptions,
  WithFieldValue,
} from 'firebase-admin/firestore';

/** The write methods that a `Transaction` and a `WriteBatch` share. */
export type Writer = {
  create<Model extends DocumentData>(
    reference: DocumentReference<Model, Model>,
    data: WithFieldValue<Model>,
  ): unknown;
  set<Model extends DocumentData>(
    reference: DocumentReference<Model, Model>,
    data: WithFieldValue<Model>,
  ): unknown;
  set<Model extends DocumentData>(
    reference: DocumentReference<Model, Model>,
    data: PartialWithFieldValue<Model>,
    options: SetOptions,
  ): unknown;
  delete<Model extends DocumentData>(reference: DocumentReference<Model, Model>): unknown;
};
