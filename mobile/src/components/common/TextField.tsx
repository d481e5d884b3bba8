import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createUseStyles,
  radii,
  sizes,
  spacing,
  useColors,
  useDirection,
  useTextStyle,
} from '../../theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Icon, { type IconName } from './Icon';
import Row from './Row';

type Props = Omit<TextInputProps, 'aria-label'> & {
  label: string;
  /** Keeps `label` for screen readers only, for a field whose placeholder names it. */
  isLabelHidden?: boolean;
  icon?: IconName;
  errorMessage?: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export default function TextField({
  label,
  isLabelHidden = false,
  icon,
  errorMessage,
  accessory,
  onFocus,
  onBlur,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // A line height misplaces the text of a single-line TextInput on iOS.
  const { lineHeight, ...textStyle } = useTextStyle('body');
  // Unlike that of Text, the alignment of a TextInput names a physical side.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <Row style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} color="mutedText" />}
        <TextInput
          {...props}
          aria-label={label}
          accessibilityHint={errorMessage}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          style={[styles.input, textStyle, { textAlign }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {accessory}
      </Row>
      {hasError && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: { gap: spacing.sm },
  field: {
    minHeight: sizes.field,
    paddingStart: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.accent },
  // The field's border marks the focus, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingEnd: spacing.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
