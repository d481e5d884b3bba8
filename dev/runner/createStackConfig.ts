import { join } from 'node:path';

import type { StackConfig } from '../backend/stackConfig';
import { REPOSITORY_DIRECTORY } from './paths';

/** Each offset has its own directory, so stacks share neither ports nor data. */
export function createStackConfig(portOffset: number, lanHost?: string): StackConfig {
  return {
    host: lanHost ?? '127.0.0.1',
    portOffset,
    directory: join(REPOSITORY_DIRECTORY, '.cache', `stack-${portOffset}`),
    // The emulator ignores changes below a directory whose name starts with a dot.
    functionsDirectory: join(REPOSITORY_DIRECTORY, 'dev/runner/dist', `stack-${portOffset}`),
    servesPhone: lanHost !== undefined,
  };
}
