import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Stepper = {
  label: string;
  value: number;
  min: number;
  max: number;
  valueText: string;
  onChange: (value: number) => void;
};

/** Lets a screen reader step `value` with a vertical swipe, within `min` and `max`. */
export function createAdjustableProps({
  label,
  value,
  min,
  max,
  valueText,
  onChange,
}: Stepper): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction({ nativeEvent }) {
      const steppedValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
      if (steppedValue >= min && steppedValue <= max) onChange(steppedValue);
    },
  };
}
