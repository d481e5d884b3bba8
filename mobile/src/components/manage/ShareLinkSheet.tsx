import type { Esim } from '@farhop/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useLocalizer } from '../../hooks/useLocalizer';
import { createCompanionLink } from '../../lib/esims/manageEsim';
import InfoRow from '../common/InfoRow';
import ActionSheet from './ActionSheet';

type Props = { esim: Esim; onClose: () => void };

/** Stays open after sharing, because iOS presents the system's sheet from this modal. */
export default function ShareLinkSheet({ esim, onClose }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const services = useServices();

  async function shareLink(): Promise<void> {
    const url = await createCompanionLink(services, esim.id);
    await services.shareSheet.share(
      t('manage.share.message', { route: formatter.formatRouteTitle(esim.stops), url }),
    );
  }
  const action = useMutation({ mutationFn: shareLink });

  return (
    <ActionSheet
      title={t('manage.share.title')}
      confirmLabel={t('manage.share.confirm')}
      action={action}
      onClose={onClose}
    >
      <InfoRow
        icon="eye-outline"
        title={t('manage.share.access')}
        subtitle={t('manage.share.accessDetail')}
      />
      <InfoRow
        icon="phone-portrait-outline"
        title={t('manage.onePhone')}
        subtitle={t('manage.share.onePhoneDetail')}
      />
    </ActionSheet>
  );
}
