import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles, radii, spacing, useHasLargeText } from '../../theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

type Props = {
  label: string;
  presets: number[];
  value: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
};

export default function PresetRow({
  label,
  presets,
  value,
  formatValue,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? '33%' : 0;
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {presets.map((preset) => (
        <Touchable
          key={preset}
          role="radio"
          aria-checked={preset === value}
          label={formatValue(preset)}
          onPress={() => onSelect(preset)}
          style={[styles.target, { flexBasis }]}
        >
          <View style={[styles.pill, preset === value && styles.selectedPill]}>
            <AppText variant="label" color={preset === value ? 'background' : 'text'} isCentered>
              {formatValue(preset)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xs,
    marginBottom: -spacing.xs,
  },
  target: { flexGrow: 1, padding: spacing.xs },
  pill: { paddingVertical: 10, borderRadius: radii.pill, backgroundColor: colors.fill },
  selectedPill: { backgroundColor: colors.text },
}));
