import { type ReactElement, use } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { LanguageContext, sizes } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'aria-label' | 'accessibilityLabel'> & {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: named, at least 48 points large, and dimmed while pressed. */
export default function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      // The app's language can differ from the one in which VoiceOver speaks.
      accessibilityLanguage={use(LanguageContext)}
      {...props}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
