import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsNarrowScreen } from '../../theme';
import Logo from '../artwork/Logo';
import AppText from './AppText';

/** The title has to fit between two buttons. */
const MAX_TITLE_FONT_SCALE = 1.2;

export type Props = {
  /** The logo replaces a missing title. */
  title?: string;
  startButton?: ReactNode;
  endButton?: ReactNode;
};

export default function TopBar({ title, startButton, endButton }: Props): ReactElement {
  const titleVariant = useIsNarrowScreen() ? 'subtitle' : 'section';
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{startButton}</View>
      <View style={styles.center}>
        {title === undefined ? (
          <Logo />
        ) : (
          <AppText
            role="heading"
            variant={titleVariant}
            color="onHeader"
            isCentered
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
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
    paddingVertical: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget },
  center: { flex: 1, alignItems: 'center' },
});
