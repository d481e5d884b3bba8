import { randomUUID } from 'node:crypto';

import type { Caller } from '@farhop/backend/src/functions/caller';

export function createTestCaller(esimIds: string[] = [], uid: string = randomUUID()): Caller {
  return { uid, esimIds, isOperator: false };
}
