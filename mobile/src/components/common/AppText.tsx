import { type ReactElement, use } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  LanguageContext,
  MAX_FONT_SCALES,
  type TextVariant,
  useTextStyle,
} from '../../theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export default function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const textStyle = useTextStyle(variant, color);
  return (
    <Text
      accessibilityLanguage={use(LanguageContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[styles.text, textStyle, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    // Lets text inside a row wrap instead of pushing its siblings off the screen.
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    // On iOS "left" is the start of the layout, whereas "auto" can follow the phone's language.
    textAlign: Platform.OS === 'ios' ? 'left' : 'auto',
  },
  centered: { textAlign: 'center' },
});
