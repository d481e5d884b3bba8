import { type AccessLevel, type Esim, hasEsimEnded } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import InfoRow from '../common/InfoRow';

const GUIDE_ICONS = { landing: 'airplane-outline', noConnection: 'help-buoy-outline' } as const;

type Props = { esim: Esim; accessLevel: AccessLevel; now: number };

export default function EsimLinks({ esim, accessLevel, now }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const esimId = esim.id;
  const topics =
    esim.firstConnectedAt === null
      ? (['landing', 'noConnection'] as const)
      : (['noConnection'] as const);

  function getManageSubtitle(): string {
    if (accessLevel === 'companion') return t('manage.companion.title');
    return esim.cancelledAt === null ? t('myEsim.links.manage') : t('manage.receipts.title');
  }

  return (
    <View>
      {esim.cancelledAt === null &&
        topics.map((topic) => (
          <InfoRow
            key={topic}
            icon={GUIDE_ICONS[topic]}
            title={t(`guide.${topic}.title`)}
            subtitle={t(`myEsim.links.${topic}`)}
            onPress={() => navigation.navigate('Guide', { esimId, topic })}
          />
        ))}
      {!hasEsimEnded(esim, now) && (
        <InfoRow
          icon="qr-code-outline"
          title={t('delivery.qrCode')}
          subtitle={t('common.installsOnce')}
          onPress={() => navigation.navigate('Delivery', { esimId })}
        />
      )}
      <InfoRow
        icon="options-outline"
        title={t('manage.title')}
        subtitle={getManageSubtitle()}
        onPress={() => navigation.navigate('ManageEsim', { esimId })}
      />
    </View>
  );
}
