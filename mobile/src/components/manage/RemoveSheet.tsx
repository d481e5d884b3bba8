import type { Esim } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { removeEsim } from '../../lib/esims/manageEsim';
import { createHomeState } from '../../navigation/homeState';
import InfoRow from '../common/InfoRow';
import ActionSheet from './ActionSheet';

type Props = { esim: Esim; onClose: () => void };

export default function RemoveSheet({ esim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const action = useMutation({
    mutationFn: () => removeEsim(services, esim.id),
    onSuccess: () => navigation.reset(createHomeState()),
  });

  return (
    <ActionSheet
      title={t('manage.remove.title')}
      confirmLabel={t('route.remove')}
      action={action}
      isLocal
      onClose={onClose}
    >
      <InfoRow
        icon="phone-portrait-outline"
        title={t('manage.remove.app')}
        subtitle={t('manage.remove.appDetail')}
      />
      <InfoRow
        icon="link-outline"
        title={t('manage.remove.subtitle')}
        subtitle={t('manage.remove.linkDetail')}
      />
    </ActionSheet>
  );
}
