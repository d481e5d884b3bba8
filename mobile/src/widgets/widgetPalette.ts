import type { WidgetTone } from '@farhop/core';

import { type Colors, darkColors, lightColors } from '../theme/colors';

export type WidgetPalette = Record<WidgetTone | 'background' | 'track', `#${string}`>;
export type ColorScheme = 'light' | 'dark';

/** The Android widget library accepts only strings typed as hexadecimal colors. */
function toHexColor(color: string): `#${string}` {
  return `#${color.slice(1)}`;
}

function buildPalette(colors: Colors): WidgetPalette {
  return {
    background: toHexColor(colors.card),
    track: toHexColor(colors.fill),
    neutral: toHexColor(colors.text),
    muted: toHexColor(colors.mutedText),
    success: toHexColor(colors.success),
    warning: toHexColor(colors.warning),
    accent: toHexColor(colors.accent),
  };
}

export const WIDGET_PALETTES: Record<ColorScheme, WidgetPalette> = {
  light: buildPalette(lightColors),
  dark: buildPalette(darkColors),
};
