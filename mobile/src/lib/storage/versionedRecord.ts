import * as v from 'valibot';

const SCHEMA_VERSION = 1;

type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

/** Returns null for a record that is missing, unreadable or invalid, so that none blocks startup. */
export async function readRecord<Data>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Data>,
): Promise<Data | null> {
  const recordSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ schemaVersion: v.literal(SCHEMA_VERSION), data: schema }),
  );
  const result = v.safeParse(recordSchema, await storage.getItem(key).catch(() => null));
  return result.success ? result.output.data : null;
}

export function writeRecord(storage: KeyValueStorage, key: string, data: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, data }));
}
