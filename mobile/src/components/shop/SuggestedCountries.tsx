import { type Catalog, findCountry } from '@farhop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { createUseStyles, radii, sizes, spacing, useHasLargeText } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

/** More than are shown, because the shop's own country and uncovered ones are skipped. */
const POPULAR_COUNTRY_CODES = ['JP', 'US', 'TH', 'IT', 'TR', 'MX', 'ES', 'FR', 'GB', 'GR'];
const SUGGESTION_COUNT = 6;

type Props = { catalog: Catalog; onSelect: (countryCode: string) => void };

export default function SuggestedCountries({ catalog, onSelect }: Props): ReactElement | null {
  const { t, formatter, locale } = useLocalizer();
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '100%' : sizes.countryTile;
  const countryCodes = POPULAR_COUNTRY_CODES.filter(
    (code) => code !== locale.countryCode && findCountry(catalog, code),
  ).slice(0, SUGGESTION_COUNT);
  if (countryCodes.length === 0) return null;

  return (
    <>
      <AppText role="heading" variant="section" style={styles.heading}>
        {t('shop.startWithCountry')}
      </AppText>
      <View style={styles.grid}>
        {countryCodes.map((countryCode) => (
          <Touchable
            key={countryCode}
            label={formatter.formatCountry(countryCode)}
            onPress={() => onSelect(countryCode)}
            style={[styles.tile, { flexBasis }]}
          >
            <Row>
              <Flag countryCode={countryCode} size={28} />
              <AppText variant="label">{formatter.formatCountry(countryCode)}</AppText>
            </Row>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  heading: { marginTop: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingStart: 10,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
