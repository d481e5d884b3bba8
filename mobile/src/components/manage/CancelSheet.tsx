import { type Esim, findCancellationErrorCode, type Purchase } from '@farhop/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useNow } from '../../hooks/useNow';
import { useReceipts } from '../../hooks/useReceipts';
import { cancelOrder } from '../../lib/esims/manageEsim';
import { hasErrorCode } from '../../lib/failures';
import { isRefund } from '../../lib/payments/paymentStatus';
import InfoRow from '../common/InfoRow';
import ActionRefusal from './ActionRefusal';
import ActionSheet from './ActionSheet';
import ActionSuccess from './ActionSuccess';

const REFUSAL_CODES = ['alreadyInstalled', 'cancellationDeadlinePassed'] as const;

type Props = { esim: Esim; onClose: () => void };

function calculateRefundCents(receipts: Purchase[]): number {
  return receipts
    .filter(({ payment }) => !isRefund(payment.state))
    .reduce((sum, { payment }) => sum + payment.quote.price.totalCents, 0);
}

export default function CancelSheet({ esim, onClose }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const services = useServices();
  const { data: receipts } = useReceipts(esim);
  const action = useMutation({ mutationFn: () => cancelOrder(services, esim.id) });
  // The carrier can know of an installation before this phone does.
  const errorCode =
    findCancellationErrorCode(esim, useNow()) ??
    REFUSAL_CODES.find((code) => hasErrorCode(action.error, code));
  const amount = receipts && formatter.formatMoney(calculateRefundCents(receipts), esim.currency);

  function renderOutcome(): ReactNode {
    if (esim.cancelledAt !== null) {
      return (
        <ActionSuccess
          title={t('manage.cancel.done')}
          message={t('manage.cancel.refundDetail')}
          buttonLabel={t('common.done')}
          onPress={onClose}
        />
      );
    }
    return errorCode && <ActionRefusal esim={esim} reason={t(`failures.${errorCode}`)} />;
  }

  return (
    <ActionSheet
      title={t('manage.cancel.title')}
      confirmLabel={t('manage.cancel.confirm')}
      action={action}
      retryingMessage={t('manage.cancel.pending')}
      outcome={renderOutcome()}
      onClose={onClose}
    >
      <InfoRow
        icon="arrow-undo-outline"
        tone="success"
        title={amount ? t('manage.cancel.refundAmount', { amount }) : t('manage.cancel.refund')}
        subtitle={t('manage.cancel.refundDetail')}
      />
      <InfoRow
        icon="warning-outline"
        tone="warning"
        title={t('manage.cancel.final')}
        subtitle={t('manage.cancel.finalDetail')}
      />
    </ActionSheet>
  );
}
