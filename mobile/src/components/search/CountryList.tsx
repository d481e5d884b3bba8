import { type CountryMatch, type Localizer, normalizeSearchText } from '@farhop/core';
import type { ReactElement } from 'react';
import { FlatList, type ScrollViewProps } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import Divider from '../common/Divider';
import StatusMessage from '../common/StatusMessage';
import CountryRow, { type Availability } from './CountryRow';

export type CountryListItem = { countryCode: string; match?: CountryMatch };

type Props = {
  items: CountryListItem[];
  header: ReactElement | null;
  getAvailability: (countryCode: string) => Availability;
  onSelect: (countryCode: string) => void;
  scrollProps: Pick<
    ScrollViewProps,
    'contentContainerStyle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
  >;
};

function describeMatch(
  { t, formatter }: Localizer,
  { countryCode, matchType, termKind, matchedText }: CountryMatch,
): string | null {
  if (matchType === 'typo' || matchType === 'typoPrefix')
    return t('search.matchedTypo', { name: matchedText });
  const name = formatter.formatCountry(countryCode);
  if (normalizeSearchText(name).startsWith(normalizeSearchText(matchedText))) return null;
  return t(termKind === 'place' ? 'search.matchedPlace' : 'search.matchedName', {
    name: matchedText,
  });
}

export default function CountryList({
  items,
  header,
  getAvailability,
  onSelect,
  scrollProps,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <FlatList
      {...scrollProps}
      data={items}
      keyExtractor={(item) => item.countryCode}
      renderItem={({ item: { countryCode, match } }) => (
        <CountryRow
          countryCode={countryCode}
          availability={getAvailability(countryCode)}
          reason={match ? describeMatch(localizer, match) : null}
          onPress={() => onSelect(countryCode)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StatusMessage
          icon="search"
          tone="neutral"
          title={t('search.noResults')}
          message={t('search.noResultsDetail')}
        />
      }
    />
  );
}
