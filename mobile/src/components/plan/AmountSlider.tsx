import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { isSystemLayoutRightToLeft } from '../../lib/systemDirection';
import { sizes, useColors, useDirection } from '../../theme';
import type { DraggedAmount } from './draggedAmount';

type Props = {
  value: number;
  min: number;
  max: number;
  draggedAmount: DraggedAmount;
  onChange: (value: number) => void;
};

/** Hidden from screen readers, because the figure above it is adjustable. */
export default function AmountSlider({
  value,
  min,
  max,
  draggedAmount,
  onChange,
}: Props): ReactElement {
  const colors = useColors();
  const isRightToLeft = useDirection() === 'rtl';
  // Android mirrors the slider with the layout, and iOS mirrors it with the phone's language.
  const isInverted = Platform.select({
    android: false,
    ios: isRightToLeft !== isSystemLayoutRightToLeft(),
    default: isRightToLeft,
  });

  function handleSlidingComplete(finalValue: number): void {
    onChange(finalValue);
    draggedAmount.setState(null);
  }

  return (
    <View aria-hidden style={styles.container}>
      <Slider
        testID="amount-slider"
        accessible={false}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        inverted={isInverted}
        onSlidingStart={() => draggedAmount.setState(value)}
        // A change can be reported after the release, and must not start another drag.
        onValueChange={(draggedValue) =>
          draggedAmount.setState((current) => (current === null ? null : draggedValue))
        }
        onSlidingComplete={handleSlidingComplete}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  slider: { height: sizes.touchTarget },
});
