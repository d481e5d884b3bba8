import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BackButton from '../components/common/BackButton';
import Button from '../components/common/Button';
import CloseButton from '../components/common/CloseButton';
import InfoRow from '../components/common/InfoRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import TextButton from '../components/common/TextButton';
import InstallCard from '../components/delivery/InstallCard';
import BuyAgainRow from '../components/manage/BuyAgainRow';
import PermissionOffer from '../components/notifications/PermissionOffer';
import { useServices } from '../context/ServicesContext';
import { useEsimSupport } from '../hooks/useEsimSupport';
import { useLinkedEsim } from '../hooks/useLinkedEsims';
import { useScrollToNotice } from '../hooks/useScrollToNotice';
import { playHaptic } from '../lib/haptics';
import type { ScreenProps } from '../navigation/routes';

export default function DeliveryScreen({
  navigation,
  route,
}: ScreenProps<'Delivery'>): ReactElement | null {
  const { esimId, isNewPurchase = false } = route.params;
  const { t } = useTranslation();
  const { esimInstaller } = useServices();
  const esim = useLinkedEsim(esimId)?.snapshot?.esim;
  const support = useEsimSupport();
  const installation = useMutation({
    mutationFn: (qrPayload: string) => esimInstaller.install(qrPayload),
  });
  const scrollRef = useScrollToNotice(installation.error);

  useEffect(() => {
    if (isNewPurchase) playHaptic('success');
  }, [isNewPurchase]);

  // The eSIM was unlinked, and the navigator is about to leave this screen.
  if (!esim) return null;

  const goToMyEsim = (): void => navigation.popTo('MyEsim');
  const canInstall = support !== undefined && support !== 'unsupported' && !esim.isProfileInstalled;

  return (
    <Screen
      title={isNewPurchase ? t('delivery.readyTitle') : t('delivery.qrCode')}
      startButton={isNewPurchase ? <CloseButton onPress={goToMyEsim} /> : <BackButton />}
      step={isNewPurchase ? 4 : undefined}
      scrollRef={scrollRef}
      footer={
        canInstall ? (
          <>
            <Button
              label={t('common.installOnThisPhone')}
              onPress={() => installation.mutate(esim.qrPayload)}
            />
            <TextButton label={t('delivery.goToMyEsim')} onPress={goToMyEsim} />
          </>
        ) : (
          <Button label={t('delivery.goToMyEsim')} onPress={goToMyEsim} />
        )
      }
    >
      {support === 'unsupported' && !esim.isProfileInstalled && (
        <Notice
          tone="neutral"
          title={t('phoneCheck.unsupported.title')}
          message={t('delivery.scanWithOtherPhone')}
        />
      )}
      {installation.isError && canInstall && (
        <Notice
          tone="warning"
          title={t('delivery.installFailed.title')}
          message={t('delivery.installFailed.message')}
        />
      )}
      <InstallCard esim={esim} hasEntrance={isNewPurchase} />
      <View>
        {!esim.isProfileInstalled && (
          <InfoRow
            icon="wifi"
            title={t('delivery.wifi.title')}
            subtitle={t('delivery.wifi.subtitle')}
          />
        )}
        <InfoRow
          icon="airplane-outline"
          title={t('delivery.landing.title')}
          subtitle={t('delivery.landing.subtitle')}
        />
      </View>
      <PermissionOffer />
      <BuyAgainRow esim={esim} />
    </Screen>
  );
}
