import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import type { SmtpMailerOptions } from '@farhop/backend/src/integrations/smtp/createSmtpMailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import * as v from 'valibot';

import { FAKE_SMTP_SENDER } from '../fakeCredentials';
import { type ListenOptions, type RunningServer, startListening } from '../startHttpServer';

const ReceivedEmailSchema = v.object({
  id: v.string(),
  from: v.string(),
  to: v.string(),
  subject: v.string(),
  text: v.string(),
  /** `cid:` references are replaced by data URLs, so that a browser can display it. */
  html: v.string(),
  inlineImages: v.array(v.object({ contentId: v.string(), contentBase64: v.string() })),
  receivedAt: v.number(),
});
export type ReceivedEmail = v.InferOutput<typeof ReceivedEmailSchema>;

export type FakeSmtp = RunningServer & {
  clientOptions: SmtpMailerOptions;
  /** Oldest first. */
  getMessages: () => ReceivedEmail[];
  setAvailable: (isAvailable: boolean) => void;
  exportState: () => ReceivedEmail[];
  importState: (state: unknown) => void;
};

/** Mail to this reserved top-level domain is rejected permanently, like mail to an unknown mailbox. */
const REJECTED_DOMAIN_SUFFIX = '.invalid';

function createSmtpReply(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

async function parseEmail(
  stream: Readable,
  to: string,
  receivedAt: number,
): Promise<ReceivedEmail> {
  const { from, subject = '', text = '', html, attachments } = await simpleParser(stream);
  return {
    id: randomUUID(),
    from: from?.value[0]?.address ?? '',
    to,
    subject,
    text,
    html: html || '',
    inlineImages: attachments.map(({ cid = '', content }) => ({
      contentId: cid,
      contentBase64: content.toString('base64'),
    })),
    receivedAt,
  };
}

export async function startFakeSmtp(
  options: ListenOptions & { getNow?: () => number } = {},
): Promise<FakeSmtp> {
  const { getNow = Date.now } = options;
  let messages: ReceivedEmail[] = [];
  let isAvailable = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, callback) {
      callback(isAvailable ? undefined : createSmtpReply(421, 'Service not available'));
    },
    onRcptTo({ address }, _session, callback) {
      const isRejected = address.endsWith(REJECTED_DOMAIN_SUFFIX);
      callback(isRejected ? createSmtpReply(550, `Mailbox ${address} does not exist`) : undefined);
    },
    onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      parseEmail(stream, to, getNow()).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that resets its connection would end the process.
  smtpServer.on('error', (error) => console.error('SMTP stand-in error:', error.message));
  const url = `smtp://${await startListening(smtpServer.server, options)}`;

  return {
    url,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
    clientOptions: { smtpUrl: url, from: FAKE_SMTP_SENDER },
    getMessages: () => [...messages],
    setAvailable(value) {
      isAvailable = value;
    },
    exportState: () => [...messages],
    importState(state) {
      messages = v.parse(v.array(ReceivedEmailSchema), state);
    },
  };
}
