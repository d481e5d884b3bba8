import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles, spacing } from '../../theme';

type Props = { children: ReactNode; onHeightChange: (height: number) => void };

/** Holds the main button above the home indicator, or above the keyboard while that is open. */
export default function ScreenFooter({ children, onHeightChange }: Props): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View
        style={[styles.footer, { paddingBottom }]}
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles((colors) => ({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
