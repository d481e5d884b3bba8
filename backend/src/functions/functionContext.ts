import { FUNCTIONS_REGION } from '@farhop/core';
import type { GlobalOptions } from 'firebase-functions/options';

import type { Dependencies } from '../dependencies';

/** What an entry passes to `createFunctions`. */
export type FunctionContext = {
  /** Call only while handling a request: settings have no values while functions are being listed. */
  getDependencies: () => Dependencies;
  secrets: NonNullable<GlobalOptions['secrets']>;
};

/** Covers five outside calls that each time out. A job resumes any work that is cut off. */
const DEFAULT_TIMEOUT_SECONDS = 60;

/** Caps the cost of a flood of requests. Each instance serves 80 requests at a time. */
const MAX_INSTANCE_COUNT = 20;

export type RuntimeOptions = { timeoutSeconds?: number };

export function buildDeployOptions(
  { secrets }: FunctionContext,
  { timeoutSeconds = DEFAULT_TIMEOUT_SECONDS }: RuntimeOptions,
): Pick<GlobalOptions, 'maxInstances' | 'memory' | 'secrets' | 'timeoutSeconds'> & {
  region: string;
} {
  return {
    region: FUNCTIONS_REGION,
    maxInstances: MAX_INSTANCE_COUNT,
    memory: '512MiB',
    secrets,
    timeoutSeconds,
  };
}
