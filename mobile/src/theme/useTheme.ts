import { use } from 'react';
import { StyleSheet, type TextStyle, useColorScheme, useWindowDimensions } from 'react-native';

import { type ColorName, type Colors, darkColors, lightColors } from './colors';
import { getFontSet } from './fontSets';
import { LanguageContext, useDirection } from './languageContext';
import { type TextVariant, typography } from './typography';

const MAX_REGULAR_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 360;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export function useTextStyle(variant: TextVariant, color: ColorName = 'text'): TextStyle {
  const { fontRole, fontSize, lineHeight } = typography[variant];
  const { families, minLineHeightEm } = getFontSet(use(LanguageContext));
  // A figure has only digits, which are equally tall in every script.
  const minLineHeight = variant === 'figure' ? 0 : Math.round(fontSize * minLineHeightEm);
  return {
    fontFamily: families[fontRole],
    fontSize,
    lineHeight: Math.max(lineHeight, minLineHeight),
    writingDirection: useDirection(),
    color: useColors()[color],
  };
}

/** Returns a hook that yields the style sheet for the system's color scheme. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}

/** True if the phone's text size leaves no room for two columns, or for artwork beside a text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
