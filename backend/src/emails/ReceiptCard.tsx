/** @jsxImportSource preact */
import type { Localizer } from '@farhop/core';
import type { JSX } from 'preact';

import type { Receipt } from './buildReceipt';
import Caption from './Caption';
import { styles } from './emailStyles';

type Props = { localizer: Localizer; receipt: Receipt };

export default function ReceiptCard({ localizer: { t, i18n }, receipt }: Props): JSX.Element {
  // Mail clients do not support `text-align: end`.
  const amountStyle = { textAlign: i18n.dir() === 'rtl' ? 'left' : 'right' };
  return (
    <div class="card" style={styles.card}>
      <Caption>{t('receipt.title')}</Caption>
      <h2 style={styles.title}>{receipt.title}</h2>
      <Caption>{receipt.subtitle}</Caption>
      <table style={styles.table}>
        {receipt.rows.map(({ label, value }) => (
          <tr key={label}>
            <td class="muted" style={styles.label}>
              {label}
            </td>
            <td style={amountStyle}>{value}</td>
          </tr>
        ))}
        <tr>
          <td style={styles.total}>{receipt.total.label}</td>
          <td style={{ ...styles.total, ...amountStyle }}>{receipt.total.value}</td>
        </tr>
      </table>
      <Caption>{receipt.note}</Caption>
    </div>
  );
}
