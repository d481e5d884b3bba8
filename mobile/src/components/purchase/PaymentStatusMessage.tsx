import { FULFILLMENT_TIMEOUT_MS, type Purchase, SECOND_MS } from '@farhop/core';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import StatusMessage from '../common/StatusMessage';

/** Delivery normally takes less than this. */
const SLOW_DELIVERY_MS = 10 * SECOND_MS;

type Props = { purchase: Purchase | undefined; isBrowserOpen: boolean };

export default function PaymentStatusMessage({ purchase, isBrowserOpen }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const now = useNow(SECOND_MS);

  const beforeCapture = isBrowserOpen ? (
    <StatusMessage
      icon="card-outline"
      title={t('payment.paying.title')}
      message={t('payment.paying.message')}
    />
  ) : (
    <StatusMessage
      icon="hourglass-outline"
      title={t('payment.checking.title')}
      message={t('payment.checking.message')}
    />
  );
  if (!purchase) return beforeCapture;

  const { state, paidAt, quote } = purchase.payment;
  const amount = formatter.formatMoney(quote.price.totalCents, quote.currency);

  switch (state) {
    case 'created':
    case 'declined':
    case 'voided':
      return beforeCapture;
    case 'capturing':
    case 'captured':
      return (
        <StatusMessage
          icon="shield-checkmark-outline"
          title={t('payment.confirming.title')}
          message={t('payment.confirming.message')}
        />
      );
    case 'pending':
      return (
        <StatusMessage
          icon="time-outline"
          tone="warning"
          title={t('payment.pending.title')}
          message={t('payment.pending.message')}
        />
      );
    case 'paid':
    case 'fulfilled': {
      const startedAt = paidAt ?? now;
      const time = formatter.formatTime(startedAt + FULFILLMENT_TIMEOUT_MS);
      const isSlow = state === 'paid' && now - startedAt > SLOW_DELIVERY_MS;
      return (
        <StatusMessage
          icon="hardware-chip-outline"
          title={t(`payment.${purchase.kind}.preparing`)}
          message={
            isSlow ? t('payment.slowDelivery', { time, amount }) : t('payment.checking.message')
          }
        />
      );
    }
    case 'refunding':
    case 'refunded':
      return (
        <StatusMessage
          icon="arrow-undo-outline"
          title={t(`payment.${state}`, { amount })}
          message={t(`payment.${purchase.kind}.refundMessage`)}
        />
      );
  }
}
