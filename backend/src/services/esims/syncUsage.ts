import { isDeepStrictEqual } from 'node:util';

import {
  applyUsageReport,
  CodedError,
  type Esim,
  fireThresholds,
  HOUR_MS,
  type UsageReport,
} from '@farhop/core';

import type { Dependencies } from '../../dependencies';
import { IntegrationError } from '../../integrations/integrationError';
import { readEsim } from './readEsim';
import { scheduleUsageSync } from './scheduleUsageSync';
import { writeEsim } from './writeEsim';

const DEFAULT_MEASURED_AT_TOLERANCE_MS = 3 * HOUR_MS;

type SyncOptions = {
  /** A report that only advances `measuredAt` by at most this much is not stored. */
  measuredAtToleranceMs?: number;
};

/** Each write sends the whole document to every listening phone, over the traveller's own data. */
function isWriteRequired(
  storedEsim: Esim,
  reportedEsim: Esim,
  now: number,
  { measuredAtToleranceMs = DEFAULT_MEASURED_AT_TOLERANCE_MS }: SyncOptions,
): boolean {
  const { measuredAt } = storedEsim;
  const { esim: evaluatedEsim } = fireThresholds({ ...reportedEsim, measuredAt }, now);
  if (!isDeepStrictEqual(evaluatedEsim, storedEsim)) return true;

  const measuredAtAdvanceMs = (reportedEsim.measuredAt ?? 0) - (measuredAt ?? 0);
  return storedEsim.firstConnectedAt !== null && measuredAtAdvanceMs > measuredAtToleranceMs;
}

async function fetchUsageReport(
  { esimProvider, logger }: Dependencies,
  esimId: string,
): Promise<UsageReport | null> {
  try {
    return await esimProvider.usage(esimId);
  } catch (error) {
    if (!(error instanceof IntegrationError)) throw error;
    logger.warn('Reading usage from the carrier failed', { esimId, code: error.code });
    return null;
  }
}

/** Stores what the carrier reports. Without a report, it still fires `lastDay` and reschedules. */
export async function pollUsage(
  dependencies: Dependencies,
  esimId: string,
  options: SyncOptions = {},
): Promise<{ esim: Esim; hasReport: boolean }> {
  const report = await fetchUsageReport(dependencies, esimId);

  const esim = await dependencies.db.firestore.runTransaction(async (transaction) => {
    const storedEsim = await readEsim(dependencies, esimId, transaction);
    const reportedEsim = report ? applyUsageReport(storedEsim, report) : storedEsim;
    const now = dependencies.getNow();
    if (isWriteRequired(storedEsim, reportedEsim, now, options)) {
      return writeEsim(dependencies, transaction, reportedEsim);
    }
    scheduleUsageSync(dependencies, transaction, storedEsim, now);
    return storedEsim;
  });
  return { esim, hasReport: report !== null };
}

/** Returns the eSIM with the carrier's current usage. Throws `notFound` or `carrierUnavailable`. */
export async function syncUsage(
  dependencies: Dependencies,
  esimId: string,
  options: SyncOptions = {},
): Promise<Esim> {
  const { esim, hasReport } = await pollUsage(dependencies, esimId, options);
  // A carrier can delete a cancelled eSIM, whose usage no longer matters.
  if (!hasReport && esim.cancelledAt === null) {
    throw new CodedError('carrierUnavailable', `The carrier sent no usage for esimId ${esimId}`);
  }
  return esim;
}
