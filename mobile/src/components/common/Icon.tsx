import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, useColors, useDirection } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

// Icons that point along the reading direction.
const DIRECTIONAL_ICON = /-(back|forward)\b|^(arrow-undo|log-out|trending)/;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export default function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
