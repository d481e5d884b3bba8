import type { Row } from './buildReceipt';
import type { EmailProps } from './emailProps';

function formatRow({ label, value }: Row): string {
  return `${label}: ${value}`;
}

export function renderEmailText(email: EmailProps): string {
  const { localizer, title, routeTitle, paragraphs, orderLink, installation, receipt, seller } =
    email;
  const { t } = localizer;
  const blocks = [
    routeTitle === null ? [title] : [title, routeTitle],
    paragraphs,
    orderLink === null ? null : [t('email.openEsim'), orderLink, t('email.keepLinkPrivate')],
    installation && [
      t('email.installAdvice'),
      ...installation.codes.map(formatRow),
      t('common.installsOnce'),
    ],
    receipt && [
      t('receipt.title'),
      receipt.title,
      receipt.subtitle,
      ...receipt.rows.map(formatRow),
      formatRow(receipt.total),
      receipt.note,
    ],
    [
      t('common.orderNumber', { orderNumber: email.orderNumber }),
      t('email.support', { email: seller.supportEmail }),
      t('common.soldBy', { name: seller.name, address: seller.address }),
      formatRow({ label: t('common.terms'), value: seller.termsUrl }),
      formatRow({ label: t('common.privacy'), value: seller.privacyUrl }),
    ],
  ];
  return blocks
    .filter((lines) => lines !== null)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
