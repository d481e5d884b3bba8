import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import Card from '../common/Card';
import InfoRow from '../common/InfoRow';
import SupportRow from '../guide/SupportRow';

export default function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const { config, crashReporter } = useServices();
  return (
    <Card variant="filled">
      <SupportRow />
      <InfoRow
        icon="shield-checkmark-outline"
        title={t('notifications.privacy.title')}
        subtitle={t('notifications.privacy.subtitle')}
        onPress={() =>
          void Linking.openURL(config.seller.privacyUrl).catch(crashReporter.reportError)
        }
      />
      <InfoRow
        icon="information-circle-outline"
        title={t('common.appName')}
        subtitle={t('notifications.version', { version: config.appVersion })}
      />
    </Card>
  );
}
