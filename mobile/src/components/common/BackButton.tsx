import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import HeaderButton from './HeaderButton';

export default function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}
