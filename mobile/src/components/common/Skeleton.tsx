import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, radii, useColors } from '../../theme';

type Props = { height: number; width?: DimensionValue; borderRadius?: number };

export default function Skeleton({
  height,
  width = '100%',
  borderRadius = radii.tile,
}: Props): ReactElement {
  const backgroundColor = useColors().fill;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: durationsMs.pulse }), -1, true));
  }, [opacity]);

  return <Animated.View style={[{ height, width, borderRadius, backgroundColor }, pulseStyle]} />;
}
