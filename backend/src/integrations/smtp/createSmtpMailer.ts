import * as v from 'valibot';

import { IntegrationError } from '../integrationError';
import { DEFAULT_TIMEOUT_MS } from '../sendRequest';
import type { EmailMessage, Mailer } from './mailer';

export type SmtpMailerOptions = {
  /** `smtps://user:password@host:465`, or `smtp://` for STARTTLS. */
  smtpUrl: string;
  from: string;
  /** Applies to DNS, connection, greeting and each period of inactivity. */
  timeoutMs?: number;
};

const SmtpErrorSchema = v.fallback(
  v.object({
    code: v.string(),
    command: v.optional(v.string()),
    responseCode: v.optional(v.number()),
  }),
  { code: 'unknown' },
);

/** Drops nodemailer's message, because SMTP replies quote the recipient's address. */
function createSmtpError(error: unknown): IntegrationError {
  const { code, command, responseCode = 0 } = v.parse(SmtpErrorSchema, error);
  // Other 5xx replies, such as a refused login, end once the operator corrects the settings.
  const isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  const reply = responseCode > 0 ? ` with reply ${responseCode}` : '';
  return new IntegrationError(`SMTP delivery failed${reply}: ${code}`, {
    code: code === 'ETIMEDOUT' ? 'timeout' : code,
    isRetryable: !isRecipientRejected,
  });
}

export function createSmtpMailer({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpMailerOptions): Mailer {
  async function sendEmail({ to, subject, text, html, inlineImages }: EmailMessage): Promise<void> {
    // Loaded on demand, so that functions that send no e-mail start faster.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: smtpUrl,
      // STARTTLS is otherwise optional, and the password must not travel in plain text.
      requireTLS: new URL(smtpUrl).username !== '',
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    });
    const attachments = inlineImages.map(({ contentId, content }) => ({
      cid: contentId,
      filename: `${contentId}.png`,
      contentType: 'image/png',
      content,
    }));

    try {
      // An address object is one recipient, whereas a string is parsed as a list.
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
        html,
        attachments,
      });
    } catch (error) {
      throw createSmtpError(error);
    }
  }

  return { sendEmail };
}
