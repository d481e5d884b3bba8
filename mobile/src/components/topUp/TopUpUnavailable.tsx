import type { Esim } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuyAgain } from '../../hooks/useBuyAgain';
import Button from '../common/Button';
import CloseButton from '../common/CloseButton';
import Screen from '../common/Screen';
import StatusMessage from '../common/StatusMessage';
import ReplaceCartSheet from '../manage/ReplaceCartSheet';

type Props = { esim: Esim; reason: string; onClose: () => void };

export default function TopUpUnavailable({ esim, reason, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { buyAgain, cartConflict } = useBuyAgain(esim);
  return (
    <Screen
      title={t('topUp.title')}
      startButton={<CloseButton onPress={onClose} />}
      footer={<Button label={t('manage.buyAgain')} onPress={buyAgain} />}
    >
      <StatusMessage icon="ban-outline" title={t('topUp.unavailable')} message={reason} />
      {cartConflict && <ReplaceCartSheet {...cartConflict} />}
    </Screen>
  );
}
