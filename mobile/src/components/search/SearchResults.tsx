import type { SearchResult } from '@farhop/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalizer } from '../../hooks/useLocalizer';
import { spacing } from '../../theme';
import Card from '../common/Card';
import InfoRow from '../common/InfoRow';
import CountryList from './CountryList';
import type { Availability } from './CountryRow';
import TripPreview from './TripPreview';

type Props = {
  /** Null while the field is empty, which lists every covered country. */
  result: SearchResult | null;
  coveredCodes: string[];
  getAvailability: (countryCode: string) => Availability;
  onAdd: (countryCodes: string[]) => void;
  onOpenOrderLink: (accessToken: string) => void;
};

export default function SearchResults({
  result,
  coveredCodes,
  getAvailability,
  onAdd,
  onOpenOrderLink,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: { paddingHorizontal: spacing.gutter, paddingBottom },
  } as const;

  if (result?.kind === 'orderLink') {
    return (
      <ScrollView {...scrollProps}>
        <Card variant="filled" style={styles.card}>
          <InfoRow
            icon="link-outline"
            title={t('search.openOrderLink')}
            subtitle={t('search.orderLink')}
            onPress={() => onOpenOrderLink(result.accessToken)}
          />
        </Card>
      </ScrollView>
    );
  }
  if (result?.kind === 'trip') {
    return (
      <ScrollView {...scrollProps}>
        <TripPreview trip={result.trip} onAdd={() => onAdd(result.trip.addableCodes)} />
      </ScrollView>
    );
  }
  return (
    <CountryList
      items={
        result
          ? result.matches.map((match) => ({ countryCode: match.countryCode, match }))
          : coveredCodes.map((countryCode) => ({ countryCode }))
      }
      header={
        result ? null : (
          <Card variant="filled" style={styles.card}>
            <InfoRow
              icon="trail-sign-outline"
              title={t('search.pasteTrip')}
              subtitle={t('search.pasteTripExample')}
            />
          </Card>
        )
      }
      getAvailability={getAvailability}
      onSelect={(countryCode) => onAdd([countryCode])}
      scrollProps={scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
