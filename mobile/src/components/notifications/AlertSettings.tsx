import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { usePushPermission } from '../../hooks/usePushPermission';
import { deviceSettings } from '../../lib/notifications/deviceSettings';
import Card from '../common/Card';
import InfoRow from '../common/InfoRow';
import Notice from '../common/Notice';
import PermissionOffer from './PermissionOffer';
import Toggle from './Toggle';

export default function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { pushGateway, crashReporter } = useServices();
  const { permission } = usePushPermission();
  const isPushEnabled = deviceSettings.useStore((state) => state.pushEnabled);
  const title = t('notifications.push.title');

  return (
    <>
      <Card variant="filled">
        <InfoRow
          icon="notifications-outline"
          title={title}
          subtitle={t('notifications.push.subtitle')}
          accessory={
            <Toggle
              label={title}
              isOn={isPushEnabled}
              onChange={(isOn) =>
                void pushGateway.setEnabled(isOn).catch(crashReporter.reportError)
              }
            />
          }
        />
      </Card>
      <PermissionOffer />
      {isPushEnabled && permission === 'denied' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t('notifications.blocked')}
          action={{
            label: t('notifications.openSettings'),
            onPress: () => void pushGateway.openSettings().catch(crashReporter.reportError),
          }}
        />
      )}
    </>
  );
}
