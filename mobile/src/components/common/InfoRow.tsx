import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import Row from './Row';
import Touchable from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** A control at the end of a row that has no `onPress`. */
  accessory?: ReactNode;
};

export default function InfoRow({
  icon,
  title,
  subtitle,
  tone,
  onPress,
  accessory,
}: Props): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      {onPress ? <Icon name="chevron-forward" size={18} color="mutedText" /> : accessory}
    </Row>
  );
  if (!onPress) return content;

  return (
    <Touchable label={subtitle === undefined ? title : `${title}, ${subtitle}`} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs + 2 },
  text: { flex: 1 },
});
