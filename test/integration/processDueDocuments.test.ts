import { randomUUID } from 'node:crypto';

import { processDueDocuments } from '@farhop/backend/src/services/processDueDocuments';
import { describe, expect, it } from 'vitest';

import { useTestBackend } from '../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies, clock } = backend;

/** Stores one document per due time, with its index as id, and returns the job's query fields. */
async function createQueue(dueTimes: (number | null)[]) {
  const { firestore } = dependencies.db;
  const query = firestore.collection(randomUUID());
  const batch = firestore.batch();
  dueTimes.forEach((dueAt, index) => batch.set(query.doc(String(index)), { dueAt }));
  await batch.commit();
  return { query, dueTimeField: 'dueAt' };
}

async function processQueue(
  dueTimes: (number | null)[],
  processId: (id: string) => unknown = () => {},
  options = {},
) {
  const processedIds: string[] = [];
  await processDueDocuments(dependencies, {
    ...(await createQueue(dueTimes)),
    ...options,
    processDocument: async ({ id }) => {
      await processId(id);
      processedIds.push(id);
    },
  });
  return processedIds;
}

describe('processDueDocuments', () => {
  it('processes only due documents, the most overdue first', async () => {
    const now = clock.getNow();
    expect(await processQueue([now, now + 1, null, now - 1])).toEqual(['3', '0']);
  });

  it('processes each of 250 documents with the same due time once', async () => {
    const processedIds = await processQueue(Array.from({ length: 250 }, () => 1));
    expect(processedIds).toHaveLength(250);
    expect(new Set(processedIds).size).toBe(250);
  });

  it('logs a failure and processes the remaining documents', async () => {
    const processedIds = await processQueue([1, 2, 3], (id) => {
      if (id === '0') throw new RangeError('Injected failure');
    });

    expect(processedIds).toEqual(['1', '2']);
    expect(backend.logs.at(-1)).toMatchObject({
      level: 'error',
      fields: { path: expect.stringMatching(/\/0$/), errorName: 'RangeError' },
    });
  });

  it('runs at most `concurrency` documents at a time', async () => {
    let runningCount = 0;
    const runningCounts: number[] = [];
    const countRunning = async () => {
      runningCounts.push(++runningCount);
      await dependencies.db.catalog.get();
      runningCount--;
    };

    await processQueue([1, 2, 3, 4, 5], countRunning, { concurrency: 2 });
    expect(Math.max(...runningCounts)).toBe(2);
  });

  it('takes no further document once timeBudgetMs has elapsed', async () => {
    const options = { concurrency: 1, timeBudgetMs: 1000 };
    expect(await processQueue([1, 2, 3, 4], () => clock.advance(500), options)).toEqual(['0', '1']);
  });
});
