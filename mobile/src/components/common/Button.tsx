import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, sizes, spacing, useColors } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Variant = 'primary' | 'secondary' | 'dark';

type Props = {
  label: string;
  onPress: () => void;
  /** `dark` is the small pill used inside rows and cards. */
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

const PALETTES: Record<Variant | 'disabled', { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  dark: { background: 'text', foreground: 'background' },
  disabled: { background: 'fill', foreground: 'mutedText' },
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { background, foreground } = PALETTES[isDisabled ? 'disabled' : variant];
  const isSmall = variant === 'dark';

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        !isSmall && styles.large,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant={isSmall ? 'label' : 'subtitle'} color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  large: { minHeight: sizes.button },
});
