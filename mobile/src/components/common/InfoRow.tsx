import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone, useHasLargeText } from '../../theme';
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
  const hasLargeText = useHasLargeText();
  const content = (
    <Row gap="md" style={[styles.row, !onPress && styles.wrapping]}>
      {!hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View accessible={!onPress} style={[styles.text, hasLargeText && styles.largeText]}>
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
  // The accessory moves to its own line before the text gets too narrow for a long word.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 112 },
  largeText: { flexBasis: '70%' },
});
