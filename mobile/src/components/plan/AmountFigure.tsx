import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { radii, spacing, useColors, useTextStyle } from '../../theme';
import AppText from '../common/AppText';
import { createDraggedAmount, type DraggedAmount } from './draggedAmount';

const NEVER_DRAGGED = createDraggedAmount();
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The figure is already large, and has to fit between the two buttons. */
const MAX_FONT_SCALE = 1.2;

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
  onStep: (step: number) => void;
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
  onStep,
}: Props): ReactElement {
  const colors = useColors();
  // A line height misplaces the text of a single-line TextInput on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('figure');
  const draggedValue = useStore(draggedAmount);
  const text =
    draggedValue === null ? (typedText ?? formatValue(value)) : formatValue(draggedValue);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View style={styles.figure}>
      <View>
        {/* A TextInput does not size itself to its text, so this invisible copy does that. */}
        <AppText
          aria-hidden
          variant="figure"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.sizer}
        >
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            textStyle,
            typedText !== undefined && { backgroundColor: colors.fill },
          ]}
        />
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={`${formatValue(value)} ${unit}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAction}
        style={styles.unit}
      >
        <AppText variant="section" color="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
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
  unit: { paddingStart: 2, paddingBottom: spacing.xs },
});
