import { DAY_MS, type UsageDay } from '@farhop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { createUseStyles, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';

type Props = { days: UsageDay[]; maxUsedMb: number };

/** Newest first. A day starts at the time of the first connection, so it spans two dates. */
export default function UsageList({ days, maxUsedMb }: Props): ReactElement[] {
  const { t, formatter } = useLocalizer();
  const styles = useStyles();

  return [...days].reverse().map(({ startsAt, usedMb }) => (
    <View key={startsAt} style={styles.day}>
      <Row accessible isSpread>
        <AppText color="mutedText">
          {[formatter.formatDate(startsAt), formatter.formatDate(startsAt + DAY_MS)].join(' – ')}
        </AppText>
        <AppText variant="label">{t('common.gb', { amount: formatter.formatGb(usedMb) })}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(usedMb / maxUsedMb) * 100}%` }]} />
      </View>
    </View>
  ));
}

const useStyles = createUseStyles((colors) => ({
  day: { gap: spacing.xs, paddingBottom: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.text },
}));
