/** @jsxImportSource preact */
import type { JSX } from 'preact';

import Caption from './Caption';
import type { EmailProps } from './emailProps';
import { DARK_STYLE_SHEET, styles } from './emailStyles';
import InstallationCard from './InstallationCard';
import ReceiptCard from './ReceiptCard';

export default function EmailDocument(email: EmailProps): JSX.Element {
  const { localizer, title, routeTitle, paragraphs, orderLink, installation, receipt, seller } =
    email;
  const { t, i18n, locale } = localizer;
  return (
    <html lang={locale.language} dir={i18n.dir()}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{title}</title>
        <style>{DARK_STYLE_SHEET}</style>
      </head>
      <body style={styles.body}>
        {/* Web mail clients remove the html element with its attributes. */}
        <div class="frame" lang={locale.language} dir={i18n.dir()} style={styles.frame}>
          <div style={styles.header}>
            <p style={styles.brand}>{t('common.appName')}</p>
            <h1 style={styles.heading}>{title}</h1>
            {routeTitle !== null && <p style={styles.route}>{routeTitle}</p>}
          </div>
          <div style={styles.content}>
            {paragraphs.map((paragraph) => (
              <p key={paragraph}>{paragraph}</p>
            ))}
            {orderLink !== null && (
              <div style={styles.centered}>
                <a href={orderLink} style={styles.button}>
                  {t('email.openEsim')}
                </a>
                <Caption>{t('email.keepLinkPrivate')}</Caption>
              </div>
            )}
            {installation && <InstallationCard localizer={localizer} installation={installation} />}
            {receipt && <ReceiptCard localizer={localizer} receipt={receipt} />}
            <div style={styles.footer}>
              <Caption>{t('common.orderNumber', { orderNumber: email.orderNumber })}</Caption>
              <Caption>{t('email.support', { email: seller.supportEmail })}</Caption>
              <Caption>
                {t('common.soldBy', { name: seller.name, address: seller.address })}
              </Caption>
              <Caption>
                <a href={seller.termsUrl} style={styles.link}>
                  {t('common.terms')}
                </a>
                {' · '}
                <a href={seller.privacyUrl} style={styles.link}>
                  {t('common.privacy')}
                </a>
              </Caption>
            </div>
          </div>
        </div>
      </body>
    </html>
  );
}
