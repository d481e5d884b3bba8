import { runEmailJob } from '@farhop/backend/src/services/emails/runEmailJob';

import type { TestBackend } from './createTestBackend';

/** The update time of every document, to compare before and after a call that must write nothing. */
export async function readUpdateTimes({ dependencies }: TestBackend) {
  const collections = await dependencies.db.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.select().get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.updateTime.valueOf()])),
  );
}

/** Maps `{kind}_{rearmCount}` of each event of the eSIM to its `shouldAlert`. */
export async function readEventAlerts({ dependencies }: TestBackend, esimId: string) {
  const events = await dependencies.db.notificationEvents.where('esimId', '==', esimId).get();
  return Object.fromEntries(
    events.docs.map((doc) => [doc.id.replace(`${esimId}_`, ''), doc.data().shouldAlert]),
  );
}

/** The kinds of the e-mails that are enqueued for the order, sorted. */
export async function readEmailKinds({ dependencies }: TestBackend, orderId: string) {
  const emails = await dependencies.db.emails.where('request.orderId', '==', orderId).get();
  return emails.docs.map((doc) => doc.data().request.kind).sort();
}

/** Sends the outbox and returns the messages to `email` that this run sent. */
export async function sendEmailsTo({ dependencies, smtp }: TestBackend, email: string) {
  const previousCount = smtp.getMessages().length;
  await runEmailJob(dependencies);
  return smtp
    .getMessages()
    .slice(previousCount)
    .filter(({ to }) => to.includes(email));
}
