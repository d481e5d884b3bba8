import type { EsimStatus } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../common/Notice';

type Props = { status: EsimStatus; isOffline: boolean };

export default function StatusNotice({ status, isOffline }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'depleted') {
    return (
      <Notice
        title={t('alerts.title.depleted')}
        message={isOffline ? t('myEsim.depletedOffline') : t('myEsim.depleted')}
      />
    );
  }
  if (status === 'cancelled') {
    return (
      <Notice
        tone="neutral"
        title={t('webPage.cancelled.title')}
        message={t('webPage.cancelled.body')}
      />
    );
  }
  return null;
}
