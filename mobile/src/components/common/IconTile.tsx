import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, toneColors, useColors } from '../../theme';
import Icon, { type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone };

export default function IconTile({ icon, tone = 'accent' }: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
