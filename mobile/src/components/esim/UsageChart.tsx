import type { UsageDay } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { createUseStyles, radii } from '../../theme';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

const MAX_BAR_COUNT = 14;
const BAR_WIDTH = 7;
const MAX_BAR_HEIGHT = 36;

type Props = { days: UsageDay[] };

/** One bar a day. A long trip shows the days up to today; the sheet lists all of them. */
export default function UsageChart({ days }: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const startedDays = days.filter((day) => day.period !== 'future');
  const firstIndex = Math.max(0, startedDays.length - MAX_BAR_COUNT);
  const maxUsedMb = Math.max(1, ...days.map((day) => day.usedMb));

  return (
    <>
      <Touchable
        label={t('myEsim.usageByDay')}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <View style={styles.bars}>
          {days
            .slice(firstIndex, firstIndex + MAX_BAR_COUNT)
            .map(({ startsAt, usedMb, period }) => (
              <View
                key={startsAt}
                style={[
                  styles.bar,
                  period === 'future' && styles.futureBar,
                  { height: BAR_WIDTH + (usedMb / maxUsedMb) * (MAX_BAR_HEIGHT - BAR_WIDTH) },
                ]}
              />
            ))}
        </View>
      </Touchable>
      <BottomSheet
        title={t('myEsim.usageByDay')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {startedDays.reverse().map(({ startsAt, usedMb }) => (
          <Row key={startsAt} accessible gap="md">
            <AppText color="mutedText" style={styles.date}>
              {formatter.formatDate(startsAt)}
            </AppText>
            <View style={styles.track}>
              <View style={[styles.rowBar, { width: `${(usedMb / maxUsedMb) * 100}%` }]} />
            </View>
            <View style={styles.amount}>
              <AppText variant="label">
                {t('common.gb', { amount: formatter.formatGb(usedMb) })}
              </AppText>
            </View>
          </Row>
        ))}
      </BottomSheet>
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  // The bars get narrower on a small phone, and wrap below the days only with large text.
  button: { flexGrow: 1, flexBasis: 88 },
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, maxWidth: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.text },
  futureBar: { backgroundColor: colors.border },
  date: { minWidth: 56 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.fill },
  rowBar: { height: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.text },
  amount: { minWidth: 56, alignItems: 'flex-end' },
}));
