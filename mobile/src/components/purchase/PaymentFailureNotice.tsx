import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayState } from '../../hooks/usePay';
import { describeFailure } from '../../lib/failures';
import Notice from '../common/Notice';

type Props = PayState['failure'];

export default function PaymentFailureNotice({ notice, error }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (error) return <Notice title={t('payment.notStarted')} message={describeFailure(t, error)} />;
  if (!notice) return null;

  return (
    <Notice
      tone={notice === 'cancelled' ? 'neutral' : 'accent'}
      title={t(`payment.notices.${notice}.title`)}
      message={t(`payment.notices.${notice}.message`)}
    />
  );
}
