import { COUNTRY_CODES, type Locale, searchCountries, sortCountryCodes } from '@farhop/core';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Flag from '../components/artwork/Flag';
import AppText from '../components/common/AppText';
import BackButton from '../components/common/BackButton';
import Screen from '../components/common/Screen';
import LanguageRow from '../components/locale/LanguageRow';
import OptionRow from '../components/locale/OptionRow';
import SearchField from '../components/search/SearchField';
import { useServices } from '../context/ServicesContext';
import { useLocalizer } from '../hooks/useLocalizer';
import { changeLocale } from '../lib/localization';
import type { ScreenProps } from '../navigation/routes';
import { spacing } from '../theme';

/** The shop's country, then all others in the language's alphabetical order. */
function listCountryCodes({ language, countryCode }: Locale): string[] {
  const otherCodes = COUNTRY_CODES.filter((code) => code !== countryCode);
  return [countryCode, ...sortCountryCodes(otherCodes, language)];
}

export default function LocalePickerScreen({
  navigation,
}: ScreenProps<'LocalePicker'>): ReactElement {
  const services = useServices();
  const { t, formatter, locale } = useLocalizer();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const sortedCodes = useMemo(() => listCountryCodes(locale), [locale]);
  const countryCodes = query.trim()
    ? searchCountries({ query, language: locale.language, countryCodes: sortedCodes })
    : sortedCodes;

  function updateLocale(changes: Partial<Locale>): void {
    changeLocale({ ...locale, ...changes }).catch(services.crashReporter.reportError);
  }

  function selectCountry(countryCode: string): void {
    updateLocale({ countryCode });
    navigation.goBack();
  }

  return (
    <Screen title={t('locale.title')} startButton={<BackButton />} isScrollable={false}>
      <FlatList
        data={countryCodes}
        keyExtractor={(countryCode) => countryCode}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.gutter }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <LanguageRow
              language={locale.language}
              onChange={(language) => updateLocale({ language })}
            />
            <AppText role="heading" variant="section">
              {t('locale.country')}
            </AppText>
            <SearchField label={t('locale.searchCountries')} query={query} onChange={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <AppText color="mutedText" isCentered style={styles.noResults}>
            {t('locale.noResults')}
          </AppText>
        }
        renderItem={({ item: countryCode }) => (
          <OptionRow
            icon={<Flag countryCode={countryCode} size={28} />}
            label={formatter.formatCountry(countryCode)}
            isSelected={countryCode === locale.countryCode}
            onSelect={() => selectCountry(countryCode)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.gutter },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  noResults: { paddingVertical: spacing.xl },
});
