import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { createAdjustableProps } from '../../lib/adjustableProps';
import { MAX_FONT_SCALES, radii, spacing, useColors, useTextStyle } from '../../theme';
import AppText from '../common/AppText';
import { createDraggedAmount, type DraggedAmount } from './draggedAmount';

const NEVER_DRAGGED = createDraggedAmount();

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  unit: string;
  formatValue: (value: number) => string;
  draggedAmount?: DraggedAmount;
  /** The field's text while it is being edited. */
  typedText: string | undefined;
  onType: (text: string) => void;
  onBlur: () => void;
  onAdjust: (value: number) => void;
};

export default function AmountFigure({
  label,
  value,
  min,
  max,
  unit,
  formatValue,
  draggedAmount = NEVER_DRAGGED,
  typedText,
  onType,
  onBlur,
  onAdjust,
}: Props): ReactElement {
  const colors = useColors();
  // A line height misplaces the text of a single-line TextInput on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('figure');
  const draggedValue = useStore(draggedAmount);
  const text =
    draggedValue === null ? (typedText ?? formatValue(value)) : formatValue(draggedValue);

  const valueText = `${formatValue(value)} ${unit}`;

  return (
    <View style={styles.figure}>
      <View>
        {/* A TextInput does not size itself to its text, so this invisible copy does that. */}
        <AppText aria-hidden variant="figure" style={styles.sizer}>
          {text || ' '}
        </AppText>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={onType}
          onBlur={onBlur}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={4}
          selectTextOnFocus
          hitSlop={spacing.md}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALES.figure}
          style={[
            styles.input,
            textStyle,
            typedText !== undefined && { backgroundColor: colors.fill },
          ]}
        />
      </View>
      <View
        {...createAdjustableProps({ label, value, min, max, valueText, onChange: onAdjust })}
        style={styles.unit}
      >
        <AppText variant="section" color="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALES.figure}>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  sizer: { minWidth: spacing.xxl, paddingHorizontal: spacing.xs, opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    width: '100%',
    padding: 0,
    borderRadius: radii.tile,
    textAlign: 'center',
  },
  unit: { paddingStart: spacing.xs, paddingBottom: spacing.xs },
});
