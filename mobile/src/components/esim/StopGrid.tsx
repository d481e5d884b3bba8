import type { Stop } from '@farhop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { createUseStyles, radii, sizes, spacing, useHasLargeText } from '../../theme';
import Flag from '../artwork/Flag';
import AppText from '../common/AppText';
import Row from '../common/Row';

type Props = { stops: Stop[]; currentCountryCode: string | null };

export default function StopGrid({ stops, currentCountryCode }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '100%' : sizes.countryTile;

  return (
    <View role="list" style={styles.grid}>
      {stops.map(({ countryCode, networks }, stopIndex) => {
        const isCurrent = countryCode === currentCountryCode;
        const title = [
          formatter.formatNumber(stopIndex + 1),
          formatter.formatCountry(countryCode),
        ].join(' · ');
        const networkNames = formatter.formatList(networks.map((network) => network.name));
        const label = formatter.formatList([
          title,
          networkNames,
          ...(isCurrent ? [t('myEsim.currentCountry')] : []),
        ]);
        return (
          <Row
            key={countryCode}
            accessible
            role="listitem"
            aria-label={label}
            style={[styles.stop, { flexBasis }, isCurrent && styles.currentStop]}
          >
            <Flag countryCode={countryCode} size={26} />
            <View style={styles.text}>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption" color="mutedText">
                {networkNames}
              </AppText>
            </View>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stop: {
    flexGrow: 1,
    paddingStart: 10,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  currentStop: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  text: { flex: 1 },
}));
