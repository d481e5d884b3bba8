import type { ReactElement, ReactNode } from 'react';

import { createUseStyles, radii, spacing } from '../../theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

type Props = { label: string; icon: ReactNode; isSelected?: boolean; onPress: () => void };

/** A tab if `isSelected` is given, otherwise a button. */
export default function SwitcherPill({ label, icon, isSelected, onPress }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-selected={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selected]}
    >
      {icon}
      <AppText variant="label" color={isSelected ? 'onHeaderInverse' : 'onHeader'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.headerShade,
  },
  selected: { backgroundColor: colors.onHeader },
}));
