import { type Catalog, interpretSearch, MAX_STOP_COUNT, sortCountryCodes } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Modal, StyleSheet, type TextInput, View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import CloseButton from '../common/CloseButton';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import type { Availability } from './CountryRow';
import SearchField from './SearchField';
import SearchResults from './SearchResults';

type Props = {
  catalog: Catalog;
  /** Every country that counts towards the stop limit. */
  routeCountryCodes: string[];
  onAdd: (countryCodes: string[]) => void;
  onClose: () => void;
};

/** Covers the screen while it is mounted, and calls `onClose` after a choice. */
export default function CountrySearch({
  catalog,
  routeCountryCodes,
  onAdd,
  onClose,
}: Props): ReactElement {
  const { t, locale } = useLocalizer();
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');

  const countryCodes = useMemo(
    () =>
      sortCountryCodes(
        catalog.countries.map(({ code }) => code),
        locale.language,
      ),
    [catalog, locale.language],
  );
  const freeStopCount = MAX_STOP_COUNT - routeCountryCodes.length;
  const result =
    query.trim() === ''
      ? null
      : interpretSearch({
          query,
          language: locale.language,
          countryCodes,
          routeCountryCodes,
          freeStopCount,
        });

  function getAvailability(countryCode: string): Availability {
    if (routeCountryCodes.includes(countryCode)) return 'added';
    if (!countryCodes.includes(countryCode)) return 'notCovered';
    return freeStopCount > 0 ? 'addable' : 'routeFull';
  }

  function handleAdd(addedCodes: string[]): void {
    onAdd(addedCodes);
    onClose();
  }

  function openOrderLink(accessToken: string): void {
    onClose();
    navigation.navigate('OrderLink', { accessToken });
  }

  /** The return key adds the first row, and never skips it for a neighbour further down. */
  function handleSubmit(): void {
    const countryCode = result?.kind === 'countries' ? result.matches[0]?.countryCode : undefined;
    if (countryCode && getAvailability(countryCode) === 'addable') handleAdd([countryCode]);
  }

  return (
    <Modal
      aria-label={t('route.addCountry')}
      animationType="fade"
      onRequestClose={onClose}
      // `autoFocus` runs before Android shows the modal's window, and then opens no keyboard.
      onShow={() => inputRef.current?.focus()}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Screen
        title={t('route.addCountry')}
        startButton={<CloseButton onPress={onClose} />}
        isScrollable={false}
      >
        <View style={styles.header}>
          <SearchField
            ref={inputRef}
            label={t('search.placeholder')}
            query={query}
            onChange={setQuery}
            onSubmit={handleSubmit}
          />
          {freeStopCount === 0 && <Notice tone="neutral" title={t('route.full')} />}
        </View>
        <SearchResults
          result={result}
          coveredCodes={countryCodes}
          getAvailability={getAvailability}
          onAdd={handleAdd}
          onOpenOrderLink={openOrderLink}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.sm },
});
