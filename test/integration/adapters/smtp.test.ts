import { createServer } from 'node:net';

import { createSmtpMailer } from '@farhop/backend/src/integrations/smtp/createSmtpMailer';
import { startFakeSmtp } from '@farhop/dev-backend/smtp/startFakeSmtp';
import { startListening } from '@farhop/dev-backend/startHttpServer';
import { describe, expect, it, onTestFinished } from 'vitest';

const MESSAGE = {
  to: 'zoe@example.com',
  subject: 'Votre eSIM est prête',
  text: 'Bon voyage, Zoë',
  html: '<img src="cid:qr">',
  inlineImages: [{ contentId: 'qr', content: Buffer.from('png') }],
};

async function startTestSmtp() {
  const smtp = await startFakeSmtp();
  onTestFinished(() => smtp.close());
  return { smtp, mailer: createSmtpMailer(smtp.clientOptions) };
}

describe('SMTP mailer', () => {
  it('delivers text, HTML and inline images', async () => {
    const { smtp, mailer } = await startTestSmtp();
    await mailer.sendEmail(MESSAGE);
    expect(smtp.getMessages()).toMatchObject([
      {
        from: 'orders@farhop.example',
        to: 'zoe@example.com',
        subject: 'Votre eSIM est prête',
        text: 'Bon voyage, Zoë',
        html: '<img src="data:image/png;base64,cG5n">',
        inlineImages: [{ contentId: 'qr', contentBase64: 'cG5n' }],
      },
    ]);
  });

  it('keeps a line break in the subject from adding a header', async () => {
    const { smtp, mailer } = await startTestSmtp();
    await mailer.sendEmail({ ...MESSAGE, subject: 'Hi\r\nBcc: other@example.com' });
    expect(smtp.getMessages()).toMatchObject([
      { to: 'zoe@example.com', subject: 'Hi Bcc: other@example.com' },
    ]);
  });

  it('throws a retryable error until the server is available again', async () => {
    const { smtp, mailer } = await startTestSmtp();
    smtp.setAvailable(false);
    await expect(mailer.sendEmail(MESSAGE)).rejects.toMatchObject({
      name: 'IntegrationError',
      isRetryable: true,
    });
    smtp.setAvailable(true);
    await mailer.sendEmail(MESSAGE);
    expect(smtp.getMessages()).toHaveLength(1);
  });

  it('throws a final error without the address for a rejected recipient', async () => {
    const { mailer } = await startTestSmtp();
    await expect(mailer.sendEmail({ ...MESSAGE, to: 'zoe@mail.invalid' })).rejects.toMatchObject({
      message: 'SMTP delivery failed with reply 550: EENVELOPE',
      isRetryable: false,
    });
  });

  it('refuses to log in to a server without TLS', async () => {
    const { smtp } = await startTestSmtp();
    const smtpUrl = smtp.url.replace('//', '//user:password@');
    const mailer = createSmtpMailer({ ...smtp.clientOptions, smtpUrl });
    await expect(mailer.sendEmail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
  });

  it('times out when the server sends no greeting', { timeout: 5000 }, async () => {
    const server = createServer();
    onTestFinished(() => void server.close());
    const smtpUrl = `smtp://${await startListening(server, {})}`;
    const mailer = createSmtpMailer({ smtpUrl, from: 'shop@example.com', timeoutMs: 50 });
    await expect(mailer.sendEmail(MESSAGE)).rejects.toMatchObject({
      code: 'timeout',
      isRetryable: true,
    });
  });

  it('restores the inbox from JSON', async () => {
    const original = await startTestSmtp();
    await original.mailer.sendEmail(MESSAGE);
    const { smtp } = await startTestSmtp();
    smtp.importState(JSON.parse(JSON.stringify(original.smtp.exportState())));
    expect(smtp.getMessages()).toMatchObject([{ to: 'zoe@example.com' }]);
  });
});
