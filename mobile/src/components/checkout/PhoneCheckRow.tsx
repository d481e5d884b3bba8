import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { useEsimSupport } from '../../hooks/useEsimSupport';
import BottomSheet from '../common/BottomSheet';
import InfoRow from '../common/InfoRow';

export default function PhoneCheckRow(): ReactElement {
  const { t } = useTranslation();
  const support = useEsimSupport() ?? 'unknown';
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <InfoRow
        icon={support === 'unsupported' ? 'warning-outline' : 'phone-portrait-outline'}
        tone={support === 'unsupported' ? 'warning' : 'accent'}
        title={t(`phoneCheck.${support}.title`)}
        subtitle={t(`phoneCheck.${support}.subtitle`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('phoneCheck.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          <InfoRow
            icon="hardware-chip-outline"
            title={t('phoneCheck.esim.title')}
            subtitle={t('phoneCheck.esim.steps')}
          />
          <InfoRow
            icon="lock-open-outline"
            title={t('phoneCheck.unlocked.title')}
            subtitle={
              Platform.OS === 'ios'
                ? t('phoneCheck.unlocked.ios')
                : t('phoneCheck.unlocked.android')
            }
          />
          <InfoRow
            icon="qr-code-outline"
            title={t('phoneCheck.otherPhone.title')}
            subtitle={t('phoneCheck.otherPhone.steps')}
          />
        </View>
      </BottomSheet>
    </>
  );
}
