import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createUseStyles, spacing } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = { label: string; isChecked: boolean; onPress: () => void; children: ReactNode };

export default function CheckRow({ label, isChecked, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={label}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark-sharp" size={16} color="onPrimary" />}
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.mutedText,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  content: { flex: 1 },
}));
