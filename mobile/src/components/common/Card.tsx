import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createUseStyles, radii, spacing } from '../../theme';

type Props = ViewProps & {
  /** `raised` has a border and a shadow; `filled` is the flat gray group. */
  variant?: 'raised' | 'filled';
};

export default function Card({ variant = 'raised', style, ...props }: Props): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles[variant], style]} />;
}

const useStyles = createUseStyles((colors) => ({
  raised: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: [{ offsetX: 0, offsetY: 4, blurRadius: 12, color: colors.shadow }],
  },
  filled: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    backgroundColor: colors.subtleFill,
  },
}));
