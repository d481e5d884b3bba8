import { type ReactElement, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LanguageContext, spacing } from '../../theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Pushes the children to both ends, and wraps them when large text leaves no room. */
  isSpread?: boolean;
};

export default function Row({
  gap = 'sm',
  isSpread = false,
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      accessibilityLanguage={use(LanguageContext)}
      {...props}
      style={[styles.row, { columnGap: spacing[gap] }, isSpread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: spacing.xs },
});
