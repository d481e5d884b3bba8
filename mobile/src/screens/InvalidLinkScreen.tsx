import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import BackButton from '../components/common/BackButton';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import StatusMessage from '../components/common/StatusMessage';
import TextButton from '../components/common/TextButton';
import { useLinkedEsims } from '../hooks/useLinkedEsims';
import { createShopState } from '../navigation/resolveLink';
import type { ScreenProps } from '../navigation/routes';

export default function InvalidLinkScreen({
  navigation,
}: ScreenProps<'InvalidLink'>): ReactElement {
  const { t } = useTranslation();
  const hasOtherEsim = useLinkedEsims().length > 0;

  return (
    <Screen
      startButton={hasOtherEsim && <BackButton />}
      footer={
        <>
          <Button
            label={t('common.goToShop')}
            onPress={() => navigation.reset(createShopState())}
          />
          <TextButton
            label={t('orderLink.requestNew')}
            onPress={() => navigation.navigate('RecoverLinks')}
          />
        </>
      }
    >
      <StatusMessage
        icon="unlink-outline"
        title={t('common.linkNoLongerValid')}
        message={t('orderLink.invalid')}
      />
    </Screen>
  );
}
