import type { Language } from '@farhop/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getFontSet, spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

type Props = {
  label: string;
  /** Sets the font and the screen reader's voice, if `label` is not in the app's language. */
  labelLanguage?: Language;
  isSelected: boolean;
  onSelect: () => void;
  icon?: ReactNode;
};

export default function OptionRow({
  label,
  labelLanguage,
  isSelected,
  onSelect,
  icon,
}: Props): ReactElement {
  const fontStyle = labelLanguage && { fontFamily: getFontSet(labelLanguage).families.body };
  return (
    <Touchable
      role="radio"
      label={label}
      {...(labelLanguage && { accessibilityLanguage: labelLanguage })}
      aria-checked={isSelected}
      onPress={onSelect}
    >
      <Row gap="md" style={styles.row}>
        {icon}
        <AppText style={[styles.label, fontStyle]}>{label}</AppText>
        {isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  label: { flex: 1 },
});
