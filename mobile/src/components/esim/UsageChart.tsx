import type { UsageDay } from '@farhop/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles, radii } from '../../theme';
import BottomSheet from '../common/BottomSheet';
import Touchable from '../common/Touchable';
import UsageList from './UsageList';

const MAX_BAR_COUNT = 14;
const BAR_WIDTH = 7;
const MAX_BAR_HEIGHT = 36;

type Props = { days: UsageDay[] };

/** One bar a day. A long trip shows the days up to today; the sheet lists all of them. */
export default function UsageChart({ days }: Props): ReactElement {
  const { t } = useTranslation();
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
        <UsageList days={startedDays} maxUsedMb={maxUsedMb} />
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
}));
