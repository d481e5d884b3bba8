import { HOUR_MS, SECOND_MS } from '@farhop/core';

import type { OutboxEmail } from '../../db/emailCollections';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { IntegrationError } from '../../integrations/integrationError';
import { type ClaimedEmail, claimEmail } from './claimEmail';
import { loadEmailContent } from './loadEmailContent';

type AttemptResult = Pick<OutboxEmail, 'state' | 'nextAttemptAt'>;

const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
/** With the delays above, the last attempt is about three days after the first. */
const MAX_ATTEMPT_COUNT = 80;

async function attemptDelivery(
  dependencies: Dependencies,
  email: ClaimedEmail,
): Promise<AttemptResult> {
  const content = await loadEmailContent(dependencies, email.request);
  if (!content) return { state: 'skipped', nextAttemptAt: null };

  // Imported on first use, so that the other functions start without Preact and lean-qr.
  const { renderEmail } = await import('../../emails/renderEmail');
  const message = renderEmail({
    ...content,
    orderLink: email.orderLink,
    seller: dependencies.settings.seller,
  });
  await dependencies.mailer.sendEmail({ ...message, to: email.recipient });
  return { state: 'sent', nextAttemptAt: null };
}

function handleFailure(
  { logger, getNow }: Dependencies,
  { request, attemptCount }: ClaimedEmail,
  error: unknown,
): AttemptResult {
  const logFields = { emailId: request.id, attemptCount, ...describeError(error) };
  const isPermanent = error instanceof IntegrationError && !error.isRetryable;
  if (isPermanent || attemptCount >= MAX_ATTEMPT_COUNT) {
    logger.error('E-mail failed permanently', logFields);
    return { state: 'failed', nextAttemptAt: null };
  }
  logger.warn('E-mail attempt failed', logFields);
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return { state: 'queued', nextAttemptAt: getNow() + delayMs };
}

/** Makes one attempt if the e-mail is due and no other attempt is running. */
export async function sendOutboxEmail(dependencies: Dependencies, emailId: string): Promise<void> {
  const email = await claimEmail(dependencies, emailId);
  if (!email) return;

  const result = await attemptDelivery(dependencies, email).catch((error: unknown) =>
    handleFailure(dependencies, email, error),
  );
  await dependencies.db.emails.doc(emailId).update({ ...result, leaseExpiresAt: 0 });
}
