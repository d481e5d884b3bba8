import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ColorName, useColors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export default function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
