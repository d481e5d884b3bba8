import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';

/** Loads the real firestore.rules into an emulator project. Call it at the top level. */
export async function useRulesEnvironment(projectId = `demo-${randomUUID().slice(0, 13)}`) {
  // The SDK logs each denied write.
  setLogLevel('silent');
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  afterAll(() => environment.cleanup());
  return environment;
}
