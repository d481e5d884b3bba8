import { hasEsimEnded, SECOND_MS } from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { processDueDocuments } from '../processDueDocuments';
import { completeReplacement, REPLACEMENT_RETRY_DELAY_MS } from './completeReplacement';
import { deliverAlert } from './deliverAlert';
import { readEsim } from './readEsim';
import { pollUsage } from './syncUsage';

const CONCURRENCY = 50;
const ALERT_TIME_BUDGET_MS = 15 * SECOND_MS;

function pollDueEsims(dependencies: Dependencies): Promise<void> {
  return processDueDocuments(dependencies, {
    query: dependencies.db.usageSyncs,
    dueTimeField: 'nextSyncAt',
    concurrency: CONCURRENCY,
    processDocument: ({ id }) => pollUsage(dependencies, id),
  });
}

function completeDueReplacements(dependencies: Dependencies): Promise<void> {
  return processDueDocuments(dependencies, {
    query: dependencies.db.pendingReplacements,
    dueTimeField: 'nextAttemptAt',
    processDocument: async (snapshot) => {
      const now = dependencies.getNow();
      await snapshot.ref.update({ nextAttemptAt: now + REPLACEMENT_RETRY_DELAY_MS });
      const esim = await readEsim(dependencies, snapshot.id);
      await completeReplacement(
        dependencies,
        { esimId: esim.id, profileReplacementCount: snapshot.data().profileReplacementCount },
        { isRefusalFinal: hasEsimEnded(esim, now) },
      );
    },
  });
}

function deliverDueAlerts(dependencies: Dependencies): Promise<void> {
  return processDueDocuments(dependencies, {
    query: dependencies.db.pendingAlerts,
    dueTimeField: 'nextAttemptAt',
    concurrency: CONCURRENCY,
    timeBudgetMs: ALERT_TIME_BUDGET_MS,
    processDocument: (snapshot) => deliverAlert(dependencies, snapshot.data().event),
  });
}

export async function runUsageJob(dependencies: Dependencies): Promise<void> {
  await Promise.all([pollDueEsims(dependencies), completeDueReplacements(dependencies)]);
  // Last, so that the alerts of this run's polls do not wait for the next run.
  await deliverDueAlerts(dependencies);
}
