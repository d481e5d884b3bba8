import { parseTypedInteger } from '@farhop/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import { playHaptic } from '../../lib/haptics';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FieldError from '../common/FieldError';
import Row from '../common/Row';
import AmountFigure from './AmountFigure';
import AmountSlider from './AmountSlider';
import type { DraggedAmount } from './draggedAmount';
import PresetRow from './PresetRow';
import StepButton from './StepButton';

type Props = {
  title: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  value: number;
  min: number;
  max: number;
  unit: string;
  /** Those above `max` are omitted. */
  presets: number[];
  /** Defaults to the plain number. */
  formatValue?: (value: number) => string;
  /** Adds a slider. */
  draggedAmount?: DraggedAmount;
  onChange: (value: number) => void;
};

type Typing = { text: string; initialValue: number };

export default function AmountCard({
  title,
  accessory,
  value,
  min,
  max,
  unit,
  presets,
  draggedAmount,
  onChange,
  ...props
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const [typing, setTyping] = useState<Typing | null>(null);
  // The message about a rejected text stays until the value changes.
  const [valueAtRejection, setValueAtRejection] = useState<number | null>(null);
  const formatValue = props.formatValue ?? formatter.formatNumber;

  function handleSelect(selectedValue: number): void {
    setTyping(null);
    setValueAtRejection(null);
    onChange(Math.min(max, Math.max(min, selectedValue)));
  }

  /** Typing "101" passes through 1 and 10, so a rejection restores the value from before the typing. */
  function handleType(text: string): void {
    const initialValue = typing?.initialValue ?? value;
    const typedValue = parseTypedInteger(text, min, max);
    const isInvalid = typedValue === null && text !== '';
    if (isInvalid) playHaptic('refusal');
    setTyping({ text, initialValue });
    setValueAtRejection(isInvalid ? initialValue : null);
    onChange(typedValue ?? initialValue);
  }

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {accessory}
      </Row>
      <Row gap="xs">
        <StepButton
          icon="remove"
          label={t('plan.decrease', { name: title })}
          isDisabled={value <= min}
          onPress={() => handleSelect(value - 1)}
        />
        <AmountFigure
          label={title}
          value={value}
          min={min}
          max={max}
          unit={unit}
          formatValue={formatValue}
          draggedAmount={draggedAmount}
          typedText={typing?.text}
          onType={handleType}
          onBlur={() => setTyping(null)}
          onAdjust={handleSelect}
        />
        <StepButton
          icon="add"
          label={t('plan.increase', { name: title })}
          isDisabled={value >= max}
          onPress={() => handleSelect(value + 1)}
        />
      </Row>
      {valueAtRejection === value && <FieldError message={t('plan.outOfRange', { min, max })} />}
      {draggedAmount && (
        <AmountSlider
          value={value}
          min={min}
          max={max}
          draggedAmount={draggedAmount}
          onChange={handleSelect}
        />
      )}
      {min < max && (
        <PresetRow
          label={title}
          presets={presets.filter((preset) => preset <= max)}
          value={value}
          formatValue={formatValue}
          onSelect={handleSelect}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
