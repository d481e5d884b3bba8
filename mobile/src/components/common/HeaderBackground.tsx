import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme';

/** Keeps the header red behind a sheet that is pulled down. */
const OVERSCROLL_HEIGHT = 160;

type Props = { height: number; children: ReactNode };

export default function HeaderBackground({ height, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.3, y: height / (height + OVERSCROLL_HEIGHT) }}
      style={[styles.gradient, { height: height + OVERSCROLL_HEIGHT }]}
    >
      <View style={{ height }}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
