import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { createUseStyles, durationsMs, radii } from '../../theme';
import Touchable from '../common/Touchable';

type Props = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** React Native's Switch is smaller than the minimum touch target. */
export default function Toggle({ label, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} label={label} onPress={() => onChange(!isOn)}>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View layout={LinearTransition.duration(durationsMs.short)} style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.mutedText },
  onTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
