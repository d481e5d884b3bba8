import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEvents } from '../../hooks/useEvents';
import { deviceSettings } from '../../lib/notifications/deviceSettings';
import HeaderButton from '../common/HeaderButton';

export default function BellButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastReadAt = deviceSettings.useStore((state) => state.lastReadAt);
  const hasUnread = useEvents().some(({ event }) => event.createdAt > lastReadAt);

  return (
    <HeaderButton
      icon="notifications-outline"
      label={hasUnread ? t('notifications.unread') : t('notifications.title')}
      hasDot={hasUnread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
