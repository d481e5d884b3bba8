/** @jsxImportSource preact */
import type { Localizer } from '@farhop/core';
import type { JSX } from 'preact';

import Caption from './Caption';
import type { Installation } from './emailContent';
import { QR_CODE_CONTENT_ID } from './emailProps';
import { styles } from './emailStyles';

type Props = { localizer: Localizer; installation: Installation };

export default function InstallationCard({ localizer: { t }, installation }: Props): JSX.Element {
  return (
    <div class="card" style={styles.card}>
      <div style={styles.centered}>
        <img
          src={`cid:${QR_CODE_CONTENT_ID}`}
          width="220"
          height="220"
          alt={t('webPage.qrCode')}
          style={styles.qrCode}
        />
        <Caption>{t('common.installsOnce')}</Caption>
      </div>
      <p>{t('email.installAdvice')}</p>
      <div class="codes" style={styles.codes}>
        {installation.codes.map(({ label, value }) => (
          <div key={label} style={styles.code}>
            <Caption>{label}</Caption>
            <span dir="ltr">{value}</span>
          </div>
        ))}
      </div>
    </div>
  );
}
