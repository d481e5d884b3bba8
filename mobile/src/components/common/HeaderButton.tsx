import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles, radii, sizes } from '../../theme';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = { icon: IconName; label: string; onPress: () => void; hasDot?: boolean };

export default function HeaderButton({
  icon,
  label,
  onPress,
  hasDot = false,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={22} color="onHeader" />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerFill,
  },
  dot: {
    position: 'absolute',
    top: 11,
    end: 12,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.unreadDot,
  },
}));
