import type { Esim } from '@farhop/core';
import { useMutation } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import InfoRow from '../common/InfoRow';
import CopyRow from '../delivery/CopyRow';

type Props = { esim?: Esim };

export default function SupportRow({ esim }: Props): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useServices().config.seller;
  const subject = esim
    ? t('common.orderNumber', { orderNumber: esim.orderNumber })
    : t('common.appName');
  const { mutate, isError } = useMutation({
    mutationFn: () =>
      Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`),
  });

  return (
    <>
      <InfoRow
        icon="help-buoy-outline"
        title={t('guide.support.title')}
        subtitle={esim ? subject : supportEmail}
        onPress={() => mutate()}
      />
      {isError && <CopyRow label={t('guide.support.noMailApp')} value={supportEmail} />}
    </>
  );
}
