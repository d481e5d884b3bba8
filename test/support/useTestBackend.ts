import { afterAll } from 'vitest';

import { createTestBackend, type TestBackendOptions } from './createTestBackend';

/** One backend for a whole test file. Call it at the top level. */
export async function useTestBackend(options?: TestBackendOptions) {
  const backend = await createTestBackend(options);
  afterAll(backend.close);
  return backend;
}
