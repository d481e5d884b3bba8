import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createUseStyles, radii, spacing, useDirection } from '../../theme';
import Icon from '../common/Icon';

/** How far the row has to travel, in points, before releasing it removes it. */
const SWIPE_THRESHOLD = 96;

type Props = { onRemove: () => void; children: ReactNode };

export default function SwipeToRemove({ onRemove, children }: Props): ReactElement {
  const direction = useDirection();
  const styles = useStyles();

  const renderBackground = (): ReactElement => (
    <View style={[styles.background, { direction }]}>
      <Icon name="trash-outline" size={22} color="onPrimary" />
    </View>
  );
  // Swipeable names physical sides, and the action belongs at the end of the row.
  const actionProps =
    direction === 'rtl'
      ? { renderLeftActions: renderBackground, leftThreshold: SWIPE_THRESHOLD }
      : { renderRightActions: renderBackground, rightThreshold: SWIPE_THRESHOLD };

  return (
    <ReanimatedSwipeable
      {...actionProps}
      onSwipeableWillOpen={onRemove}
      // Swipeable measures its actions correctly only in the direction of `I18nManager`.
      containerStyle={{ borderRadius: radii.row, direction: 'ltr' }}
      childrenContainerStyle={{ direction }}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createUseStyles((colors) => ({
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.primary,
  },
}));
