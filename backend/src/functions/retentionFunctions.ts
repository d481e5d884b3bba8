import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { runRetentionJob } from '../services/retention/runRetentionJob';
import { defineScheduledJob } from './defineBackgroundFunction';
import type { FunctionContext } from './functionContext';

export function createRetentionFunctions(context: FunctionContext): {
  retentionJob: ScheduleFunction;
} {
  return {
    retentionJob: defineScheduledJob(
      context,
      { schedule: 'every 60 minutes', timeoutSeconds: 540 },
      runRetentionJob,
    ),
  };
}
