/** @jsxImportSource preact */
import type { EmailMessage } from '../integrations/smtp/mailer';
import { renderDocument } from '../pages/renderDocument';
import { renderQrCode } from '../pages/renderQrCode';
import EmailDocument from './EmailDocument';
import { type EmailProps, QR_CODE_CONTENT_ID } from './emailProps';
import { renderEmailText } from './renderEmailText';

export function renderEmail(email: EmailProps): Omit<EmailMessage, 'to'> {
  const { localizer, title, routeTitle, installation } = email;
  return {
    subject:
      routeTitle === null ? title : localizer.t('email.subject', { title, route: routeTitle }),
    text: renderEmailText(email),
    html: renderDocument(<EmailDocument {...email} />),
    inlineImages: installation
      ? [{ contentId: QR_CODE_CONTENT_ID, content: renderQrCode(installation.qrPayload) }]
      : [],
  };
}
