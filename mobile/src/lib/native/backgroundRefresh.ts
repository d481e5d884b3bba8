import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { publishWidgets } from '../esims/linkedEsims';
import { downloadSyncedEsims } from '../esims/syncEsims';
import { ensureAppState } from '../loadAppState';
import { syncAlerts } from '../notifications/syncAlerts';
import type { Services } from '../services';

const TASK_NAME = 'refreshEsims';
/** The operating system treats this as a lower bound. */
const MIN_INTERVAL_MINUTES = 30;

async function refreshInBackground(
  services: Services,
): Promise<BackgroundTask.BackgroundTaskResult> {
  await ensureAppState(services);
  const hasSucceeded = await downloadSyncedEsims(services);
  await Promise.all([syncAlerts(services), publishWidgets(services)]);
  return hasSucceeded
    ? BackgroundTask.BackgroundTaskResult.Success
    : BackgroundTask.BackgroundTaskResult.Failed;
}

/** The system can start the task without mounting a component, so an entry calls this at module scope. */
export function registerBackgroundRefresh(services: Services): void {
  TaskManager.defineTask(TASK_NAME, () => refreshInBackground(services));
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
    services.crashReporter.reportError,
  );
}
