import { LANGUAGE_NAMES } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useLocalizer } from '../../hooks/useLocalizer';
import InfoRow from '../common/InfoRow';

/** Names the shop's language and country, and opens their picker. */
export default function LocaleRow(): ReactElement {
  const { t, formatter, locale } = useLocalizer();
  const navigation = useNavigation();
  return (
    <InfoRow
      icon="globe-outline"
      title={`${LANGUAGE_NAMES[locale.language]} · ${formatter.formatCountry(locale.countryCode)}`}
      subtitle={t('locale.title')}
      onPress={() => navigation.navigate('LocalePicker')}
    />
  );
}
