import { SECOND_MS } from '@farhop/core';
import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';

import type { Dependencies } from '../dependencies';
import { describeError } from '../describeError';

const PAGE_SIZE = 100;
const DEFAULT_CONCURRENCY = 10;
/** Jobs run every minute, so a run stops taking documents before the next one starts. */
const DEFAULT_TIME_BUDGET_MS = 40 * SECOND_MS;

type DueDocumentJob<Model extends DocumentData> = {
  query: Query<Model, Model>;
  /** Path of an indexed epoch-millisecond field. A document is not due while it is null. */
  dueTimeField: string;
  /** Must advance or clear the due time, or the next run processes the document again. */
  processDocument: (snapshot: QueryDocumentSnapshot<Model, Model>) => Promise<unknown>;
  concurrency?: number;
  timeBudgetMs?: number;
};

/** Processes each due document once, the most overdue first. A failure is logged and skipped. */
export async function processDueDocuments<Model extends DocumentData>(
  { logger, getNow }: Pick<Dependencies, 'logger' | 'getNow'>,
  {
    query,
    dueTimeField,
    processDocument,
    concurrency = DEFAULT_CONCURRENCY,
    timeBudgetMs = DEFAULT_TIME_BUDGET_MS,
  }: DueDocumentJob<Model>,
): Promise<void> {
  const startedAt = getNow();
  const dueQuery = query
    .where(dueTimeField, '<=', startedAt)
    .orderBy(dueTimeField)
    .limit(PAGE_SIZE);

  async function* readDueDocuments(): AsyncGenerator<QueryDocumentSnapshot<Model, Model>> {
    let page = await dueQuery.get();
    while (!page.empty) {
      for (const snapshot of page.docs) {
        if (getNow() - startedAt >= timeBudgetMs) {
          logger.warn('Job exceeded timeBudgetMs', { timeBudgetMs, nextPath: snapshot.ref.path });
          return;
        }
        yield snapshot;
      }
      if (page.size < PAGE_SIZE) return;
      page = await dueQuery.startAfter(page.docs.at(-1)).get();
    }
  }

  async function processOrLog(snapshot: QueryDocumentSnapshot<Model, Model>): Promise<void> {
    try {
      await processDocument(snapshot);
    } catch (error) {
      logger.error('Processing a due document failed', {
        path: snapshot.ref.path,
        ...describeError(error),
      });
    }
  }

  await pMap(readDueDocuments(), processOrLog, { concurrency });
}
