import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePushPermission } from '../../hooks/usePushPermission';
import { deviceSettings } from '../../lib/notifications/deviceSettings';
import Button from '../common/Button';
import Card from '../common/Card';
import InfoRow from '../common/InfoRow';

/** Leads to the system's permission prompt, for as long as that can be shown. */
export default function PermissionOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const isPushEnabled = deviceSettings.useStore((state) => state.pushEnabled);
  if (permission !== 'undetermined' || !isPushEnabled) return null;

  return (
    <Card variant="filled">
      <InfoRow
        icon="speedometer-outline"
        title={t('notifications.offer')}
        accessory={
          <Button variant="dark" label={t('notifications.allow')} onPress={requestPermission} />
        }
      />
    </Card>
  );
}
