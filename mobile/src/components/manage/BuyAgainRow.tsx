import type { Esim } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuyAgain } from '../../hooks/useBuyAgain';
import InfoRow from '../common/InfoRow';
import ReplaceCartSheet from './ReplaceCartSheet';

type Props = { esim: Esim };

export default function BuyAgainRow({ esim }: Props): ReactElement {
  const { t } = useTranslation();
  const { buyAgain, cartConflict } = useBuyAgain(esim);
  return (
    <>
      <InfoRow
        icon="people-outline"
        title={t('manage.buyAnother')}
        subtitle={t('manage.onePhone')}
        onPress={buyAgain}
      />
      {cartConflict && <ReplaceCartSheet {...cartConflict} />}
    </>
  );
}
