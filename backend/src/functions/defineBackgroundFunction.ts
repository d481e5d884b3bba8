import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Dependencies } from '../dependencies';
import { describeError } from '../describeError';
import { buildDeployOptions, type FunctionContext, type RuntimeOptions } from './functionContext';

type TriggerOptions = RuntimeOptions & { collection: string };

export type WriteTrigger = ReturnType<typeof onDocumentWritten<`${string}/{id}`>>;
export type CreateTrigger = ReturnType<typeof onDocumentCreated<`${string}/{id}`>>;

type DocumentChange = { before: DocumentSnapshot; after: DocumentSnapshot };

/** Runs when a document of `collection` is created, updated or deleted. */
export function defineWriteTrigger(
  context: FunctionContext,
  options: TriggerOptions,
  handleChange: (dependencies: Dependencies, change: DocumentChange) => Promise<unknown>,
): WriteTrigger {
  return onDocumentWritten(
    { ...buildDeployOptions(context, options), document: `${options.collection}/{id}` },
    async ({ data }) => {
      if (data) await runTask(context, (dependencies) => handleChange(dependencies, data));
    },
  );
}

/** Runs when a document of `collection` is created. */
export function defineCreateTrigger(
  context: FunctionContext,
  options: TriggerOptions,
  handleDocument: (dependencies: Dependencies, snapshot: DocumentSnapshot) => Promise<unknown>,
): CreateTrigger {
  return onDocumentCreated(
    { ...buildDeployOptions(context, options), document: `${options.collection}/{id}` },
    async ({ data }) => {
      if (data) await runTask(context, (dependencies) => handleDocument(dependencies, data));
    },
  );
}

/** `schedule` is in Cloud Scheduler's syntax, such as `every 1 minutes`. */
export function defineScheduledJob(
  context: FunctionContext,
  options: RuntimeOptions & { schedule: string },
  runJob: (dependencies: Dependencies) => Promise<unknown>,
): ScheduleFunction {
  return onSchedule({ ...buildDeployOptions(context, options), schedule: options.schedule }, () =>
    runTask(context, runJob),
  );
}

/** Logs a failure instead of rethrowing it: the next scheduled job retries whatever is still due. */
async function runTask(
  context: FunctionContext,
  task: (dependencies: Dependencies) => Promise<unknown>,
): Promise<void> {
  const dependencies = context.getDependencies();
  try {
    await task(dependencies);
  } catch (error) {
    dependencies.logger.error('Background function failed', describeError(error));
  }
}
