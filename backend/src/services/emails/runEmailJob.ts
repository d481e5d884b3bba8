import type { Dependencies } from '../../dependencies';
import { processDueDocuments } from '../processDueDocuments';
import { sendOutboxEmail } from './sendOutboxEmail';

/** Retries failed e-mails, and sends those whose trigger did not run. */
export async function runEmailJob(dependencies: Dependencies): Promise<void> {
  await processDueDocuments(dependencies, {
    query: dependencies.db.emails,
    dueTimeField: 'nextAttemptAt',
    processDocument: ({ id }) => sendOutboxEmail(dependencies, id),
  });
}
