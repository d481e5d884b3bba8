import type { Esim } from '@farhop/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuyAgain } from '../../hooks/useBuyAgain';
import Notice from '../common/Notice';
import ReplaceCartSheet from '../manage/ReplaceCartSheet';

type Props = { esim: Esim };

export default function ExpiredNotice({ esim }: Props): ReactElement {
  const { t } = useTranslation();
  const { buyAgain, cartConflict } = useBuyAgain(esim);
  return (
    <>
      <Notice
        tone="warning"
        icon="time"
        title={t('topUp.expired.title')}
        message={t('topUp.expired.message')}
        action={{ label: t('manage.buyAgain'), onPress: buyAgain }}
      />
      {cartConflict && <ReplaceCartSheet {...cartConflict} />}
    </>
  );
}
