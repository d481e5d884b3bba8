import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import Logo from '../artwork/Logo';
import AppText from './AppText';

export type Props = {
  /** The logo replaces a missing title. */
  title?: string;
  startButton?: ReactNode;
  endButton?: ReactNode;
};

export default function TopBar({ title, startButton, endButton }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{startButton}</View>
      <View style={styles.center}>
        {title === undefined ? (
          <Logo />
        ) : (
          <AppText
            role="heading"
            variant="section"
            color="onHeader"
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{endButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  side: { minWidth: sizes.touchTarget },
  center: { flex: 1, alignItems: 'center' },
});
