import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDisabled?: boolean;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function TextButton({
  label,
  onPress,
  icon,
  isDisabled = false,
  isCentered = true,
  style,
}: Props): ReactElement {
  const color = isDisabled ? 'mutedText' : 'accent';
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} isCentered={isCentered}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
