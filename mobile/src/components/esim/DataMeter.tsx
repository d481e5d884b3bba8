import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { type ColorName, createUseStyles, durationsMs, radii, useColors } from '../../theme';

const METER_HEIGHT = 12;

type Props = { fraction: number; color: ColorName };

/** Hidden from screen readers, since the figures above it say the same. */
export default function DataMeter({ fraction, color }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(withTiming(fraction * 100, { duration: durationsMs.medium }));
  }, [percent, fraction]);

  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]} />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { height: METER_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.fill },
  fill: { height: METER_HEIGHT, minWidth: METER_HEIGHT, borderRadius: radii.pill },
}));
