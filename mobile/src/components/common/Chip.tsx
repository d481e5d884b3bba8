import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, toneColors, useColors } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Row from './Row';

type Props = { label: string; tone?: Tone; icon?: IconName };

export default function Chip({ label, tone = 'neutral', icon }: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <AppText variant="chip" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
