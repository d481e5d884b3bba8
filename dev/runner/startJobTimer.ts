import { setTimeout } from 'node:timers/promises';

import type { Closable } from '../backend/listenOnAddress';
import { getFunctionsUrl, type StackConfig } from '../backend/stackConfig';

const JOB_INTERVAL_MS = 5000;

/** Runs the scheduled jobs on an interval, one run at a time. */
export function startJobTimer(config: StackConfig): Closable {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runJobsUntilClosed(): Promise<void> {
    while (!signal.aborted) {
      // A run fails while the functions reload; the emulator's log has the cause of any other failure.
      await fetch(`${getFunctionsUrl(config)}/runJobs`, { method: 'POST', signal }).catch(() => {});
      await setTimeout(JOB_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const stopped = runJobsUntilClosed();
  return {
    close: () => {
      abortController.abort();
      return stopped;
    },
  };
}
