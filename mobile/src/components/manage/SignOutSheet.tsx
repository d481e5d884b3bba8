import type { Esim } from '@farhop/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { signOutOtherPhones } from '../../lib/esims/manageEsim';
import InfoRow from '../common/InfoRow';
import ActionSheet from './ActionSheet';
import ActionSuccess from './ActionSuccess';

type Props = { esim: Esim; onClose: () => void };

export default function SignOutSheet({ esim, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const action = useMutation({ mutationFn: () => signOutOtherPhones(services, esim.id) });

  return (
    <ActionSheet
      title={t('manage.signOut.title')}
      confirmLabel={t('manage.signOut.confirm')}
      action={action}
      outcome={
        action.isSuccess && (
          <ActionSuccess
            title={t('manage.signOut.done')}
            message={t('manage.signOut.doneDetail')}
            buttonLabel={t('common.done')}
            onPress={onClose}
          />
        )
      }
      onClose={onClose}
    >
      <InfoRow
        icon="lock-closed-outline"
        title={t('manage.signOut.links')}
        subtitle={t('manage.signOut.linksDetail')}
      />
      <InfoRow
        icon="cellular-outline"
        title={t('manage.signOut.installed')}
        subtitle={t('manage.signOut.installedDetail')}
      />
    </ActionSheet>
  );
}
