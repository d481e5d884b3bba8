import { type Esim, fireThresholds } from '@farhop/core';

import type { Writer } from '../../db/writer';
import type { Dependencies } from '../../dependencies';
import { scheduleUsageSync } from './scheduleUsageSync';

/**
 * The only way to create or change an eSIM: it also writes the events of the crossed thresholds and
 * schedules the next poll. A changed `esim` must derive from a read in the same transaction.
 * Returns the stored value.
 */
export function writeEsim(dependencies: Dependencies, writer: Writer, esim: Esim): Esim {
  const { db, pushSender, getNow } = dependencies;
  const now = getNow();
  // `updatedAt` increases strictly, so that every write reaches listeners and orders snapshots.
  const updatedAt = Math.max(now, esim.updatedAt + 1);
  const { esim: storedEsim, events } = fireThresholds({ ...esim, updatedAt }, now);

  writer.set(db.esims.doc(esim.id), storedEsim);
  for (const event of events) {
    writer.set(db.notificationEvents.doc(event.id), event);
    // `data10` is e-mailed even if `depleted` has the alert: a lagging meter often crosses both.
    if (event.kind === 'data10' || (event.shouldAlert && pushSender !== null)) {
      writer.set(db.pendingAlerts.doc(event.id), { event, nextAttemptAt: now });
    }
  }
  scheduleUsageSync(dependencies, writer, storedEsim, now);
  return storedEsim;
}
