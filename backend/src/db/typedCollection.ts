import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';

export type TypedCollection<Model extends DocumentData> = CollectionReference<Model, Model>;

/** Validates each document on read, so that a default in `schema` migrates older documents. */
export function getTypedCollection<Model extends DocumentData>(
  firestore: Firestore,
  path: string,
  schema: v.GenericSchema<unknown, Model>,
): TypedCollection<Model> {
  return firestore.collection(path).withConverter<Model, Model>({
    toFirestore: (model: Model) => model,
    fromFirestore: (snapshot) => {
      const result = v.safeParse(schema, snapshot.data());
      if (result.success) return result.output;
      // Valibot's own message quotes the received value, which can be personal data.
      throw new Error(`${snapshot.ref.path} has an invalid ${v.getDotPath(result.issues[0])}`);
    },
  });
}
