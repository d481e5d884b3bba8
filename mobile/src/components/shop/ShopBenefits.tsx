import { MAX_STOP_COUNT } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import InfoRow from '../common/InfoRow';

export default function ShopBenefits(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <InfoRow
        icon="git-commit-outline"
        title={t('shop.onePool', { limit: MAX_STOP_COUNT })}
        subtitle={t('shop.onePoolDetail')}
      />
      <InfoRow
        icon="airplane-outline"
        title={t('shop.daysStart')}
        subtitle={t('shop.daysStartDetail')}
      />
      <InfoRow
        icon="link-outline"
        title={t('shop.alreadyBought')}
        subtitle={t('shop.alreadyBoughtDetail')}
        onPress={() => navigation.navigate('RecoverLinks')}
      />
    </>
  );
}
