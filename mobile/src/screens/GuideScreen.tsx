import { GUIDE_STEPS } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import AppText from '../components/common/AppText';
import BackButton from '../components/common/BackButton';
import InfoRow from '../components/common/InfoRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import ConnectionNotice from '../components/guide/ConnectionNotice';
import GuideStep from '../components/guide/GuideStep';
import PlatformSwitch, { type GuidePlatform } from '../components/guide/PlatformSwitch';
import StepDetails from '../components/guide/StepDetails';
import SupportRow from '../components/guide/SupportRow';
import { useLinkedEsim } from '../hooks/useLinkedEsims';
import type { ScreenProps } from '../navigation/routes';

export default function GuideScreen({
  navigation,
  route,
}: ScreenProps<'Guide'>): ReactElement | null {
  const { esimId, topic } = route.params;
  const { t } = useTranslation();
  const snapshot = useLinkedEsim(esimId)?.snapshot;
  const [platform, setPlatform] = useState<GuidePlatform>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  // The eSIM was unlinked, and the navigator is about to leave this screen.
  if (!snapshot) return null;

  const { esim } = snapshot;
  const stepIds = GUIDE_STEPS[topic];

  return (
    <Screen title={t(`guide.${topic}.title`)} startButton={<BackButton />}>
      <ConnectionNotice snapshot={snapshot} />
      <PlatformSwitch value={platform} onChange={setPlatform} />
      <AppText variant="caption" color="mutedText">
        {t('guide.namesVary')}
      </AppText>
      <View>
        {stepIds.map((stepId, stepIndex) => (
          <GuideStep
            key={stepId}
            stepNumber={stepIndex + 1}
            stepId={stepId}
            platform={platform}
            isLast={stepIndex === stepIds.length - 1}
          >
            <StepDetails stepId={stepId} esim={esim} />
          </GuideStep>
        ))}
      </View>
      <Notice
        tone="warning"
        title={t('guide.neverDelete.title')}
        message={t('guide.neverDelete.message')}
      />
      <View>
        {topic === 'landing' && (
          <InfoRow
            icon="cellular-outline"
            title={t('guide.noConnection.title')}
            subtitle={t('myEsim.links.noConnection')}
            onPress={() => navigation.push('Guide', { esimId, topic: 'noConnection' })}
          />
        )}
        <SupportRow esim={esim} />
      </View>
    </Screen>
  );
}
