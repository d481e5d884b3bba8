import { type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { durationsMs, useColors } from '../../../theme';
import type { Arcs } from './buildArcs';

type Props = { arcs: Arcs };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws the route from its first stop to its last when it mounts. */
export default function RouteArcs({ arcs: { path, maxLength } }: Props): ReactElement {
  const { onHeader } = useColors();
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: maxLength * (1 - progress.get()),
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.medium }));
  }, [progress]);

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      d={path}
      fill="none"
      stroke={onHeader}
      strokeWidth={2}
      strokeDasharray={[maxLength, maxLength]}
    />
  );
}
