import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Touchable from '../common/Touchable';

type Props = { label: string; isSelected: boolean; onSelect: () => void; icon?: ReactNode };

export default function OptionRow({ label, isSelected, onSelect, icon }: Props): ReactElement {
  return (
    <Touchable role="radio" label={label} aria-checked={isSelected} onPress={onSelect}>
      <Row gap="md" style={styles.row}>
        {icon}
        <AppText style={styles.label}>{label}</AppText>
        {isSelected && <Icon name="checkmark-circle" size={24} color="accent" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  label: { flex: 1 },
});
