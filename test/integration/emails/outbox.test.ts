import type { EmailRequest } from '@farhop/backend/src/db/emailCollections';
import { IntegrationError } from '@farhop/backend/src/integrations/integrationError';
import { redeemToken } from '@farhop/backend/src/services/access/redeemToken';
import { claimEmail } from '@farhop/backend/src/services/emails/claimEmail';
import { enqueueEmail } from '@farhop/backend/src/services/emails/enqueueEmail';
import { runEmailJob } from '@farhop/backend/src/services/emails/runEmailJob';
import { sendOutboxEmail } from '@farhop/backend/src/services/emails/sendOutboxEmail';
import { refundOrder } from '@farhop/backend/src/services/payments/refundOrder';
import { findAccessToken, MINUTE_MS, SECOND_MS } from '@farhop/core';
import { afterEach, expect, it } from 'vitest';

import { buyTestEsim } from '../../support/buyTestEsim';
import { useTestBackend } from '../../support/useTestBackend';

const backend = await useTestBackend();
const { dependencies, smtp, clock } = backend;
const { db } = dependencies;

afterEach(() => smtp.setAvailable(true));

function getMessages(email: string) {
  return smtp.getMessages().filter(({ to }) => to === email);
}

async function getOutboxEmail(orderId: string) {
  return (await db.emails.doc(`order_${orderId}`).get()).data();
}

async function enqueueRequest(request: EmailRequest) {
  const batch = db.firestore.batch();
  enqueueEmail(dependencies, batch, request);
  await batch.commit();
}

async function sendOrderEmail() {
  const order = await buyTestEsim(backend);
  await runEmailJob(dependencies);
  return { ...order, mailedToken: findAccessToken(getMessages(order.email)[0]?.text ?? '') ?? '' };
}

it('mails a link that gives buyer access to the eSIM', async () => {
  const { mailedToken, esimId } = await sendOrderEmail();

  const response = await redeemToken(dependencies, { uid: 'reader' }, { accessToken: mailedToken });

  expect(response).toMatchObject({ result: 'granted', esimId, accessLevel: 'buyer' });
});

it('stores neither the token nor the address in the outbox', async () => {
  const { mailedToken, orderId, email } = await sendOrderEmail();

  const storedText = JSON.stringify(await getOutboxEmail(orderId));

  expect(storedText).toContain('"state":"sent"');
  expect(storedText).not.toContain(mailedToken);
  expect(storedText).not.toContain(email);
});

it('sends once when the trigger and the job run concurrently', async () => {
  const { orderId, email } = await buyTestEsim(backend);

  await Promise.all([sendOutboxEmail(dependencies, `order_${orderId}`), runEmailJob(dependencies)]);

  expect(getMessages(email)).toHaveLength(1);
});

it('does not resend an id that is enqueued again', async () => {
  const { orderId, email } = await sendOrderEmail();

  await enqueueRequest({ id: `order_${orderId}`, orderId, kind: 'order' });
  await runEmailJob(dependencies);

  expect(getMessages(email)).toHaveLength(1);
  expect(await getOutboxEmail(orderId)).toMatchObject({ state: 'sent', nextAttemptAt: null });
});

it('retries after 30 and 60 seconds while SMTP is down, and then sends once', async () => {
  smtp.setAvailable(false);
  const { orderId, email } = await sendOrderEmail();
  const attemptCounts = [];

  for (const elapsedSeconds of [29, 1, 59]) {
    clock.advance(elapsedSeconds * SECOND_MS);
    await runEmailJob(dependencies);
    attemptCounts.push((await getOutboxEmail(orderId))?.attemptCount);
  }
  smtp.setAvailable(true);
  clock.advance(SECOND_MS);
  await runEmailJob(dependencies);

  expect(attemptCounts).toEqual([1, 2, 2]);
  expect(getMessages(email)).toHaveLength(1);
});

it('stops after the 80th failed attempt', async () => {
  const { orderId } = await buyTestEsim(backend);
  await db.emails.doc(`order_${orderId}`).update({ attemptCount: 79 });
  smtp.setAvailable(false);

  await runEmailJob(dependencies);

  expect(await getOutboxEmail(orderId)).toMatchObject({ state: 'failed', nextAttemptAt: null });
});

it('does not retry a permanent rejection', async () => {
  const { orderId } = await buyTestEsim(backend);
  const rejection = new IntegrationError('Rejected', { code: 'EENVELOPE', isRetryable: false });

  await runEmailJob({ ...dependencies, mailer: { sendEmail: () => Promise.reject(rejection) } });

  expect(await getOutboxEmail(orderId)).toMatchObject({ state: 'failed', attemptCount: 1 });
});

it('takes over a crashed attempt when its lease expires', async () => {
  const { orderId, email } = await buyTestEsim(backend);
  await claimEmail(dependencies, `order_${orderId}`);

  await runEmailJob(dependencies);
  expect(getMessages(email)).toHaveLength(0);

  clock.advance(2 * MINUTE_MS);
  await runEmailJob(dependencies);
  expect(getMessages(email)).toHaveLength(1);
});

it('sends to an address that was corrected after the enqueue', async () => {
  const { orderId, email } = await buyTestEsim(backend);
  await db.orderContacts.doc(orderId).update({ email: 'corrected@example.com' });

  await runEmailJob(dependencies);

  expect(getMessages('corrected@example.com')).toHaveLength(1);
  expect(getMessages(email)).toHaveLength(0);
});

it.each([
  ['an erased address', { email: null }],
  ['a blocked order', { isBlocked: true }],
])('skips the order e-mail of %s', async (_description, contactUpdate) => {
  const { orderId, email } = await buyTestEsim(backend);
  await db.orderContacts.doc(orderId).update(contactUpdate);

  await runEmailJob(dependencies);

  expect(getMessages(email)).toHaveLength(0);
  expect(await getOutboxEmail(orderId)).toMatchObject({ state: 'skipped' });
});

it('sends the refund of a blocked order, without a link', async () => {
  const { orderId, email } = await buyTestEsim(backend);
  await db.orderContacts.doc(orderId).update({ isBlocked: true });
  await refundOrder(dependencies, { orderId, reason: 'cancelledByOperator' });

  await runEmailJob(dependencies);

  expect(getMessages(email).map(({ subject, text }) => [subject, findAccessToken(text)])).toEqual([
    ['Your refund of €10.00', null],
  ]);
});

it('skips a low-data e-mail when the data is no longer low', async () => {
  const { orderId, email } = await sendOrderEmail();

  await enqueueRequest({ id: `data10_${orderId}`, orderId, kind: 'data10' });
  await runEmailJob(dependencies);

  expect(getMessages(email).map(({ subject }) => subject)).toEqual([
    'Your eSIM is ready: France – Italy',
  ]);
});
