import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createUseStyles, radii, spacing } from '../../theme';
import Icon from '../common/Icon';

/** How far the row has to travel, in points, before releasing it removes it. */
const SWIPE_THRESHOLD = 96;

type Props = { onRemove: () => void; children: ReactNode };

export default function SwipeToRemove({ onRemove, children }: Props): ReactElement {
  const { i18n } = useTranslation();
  const styles = useStyles();

  const renderBackground = (): ReactElement => (
    <View style={styles.background}>
      <Icon name="trash-outline" size={22} color="onPrimary" />
    </View>
  );
  // Swipeable names physical sides, and the action belongs at the end of the row.
  const actionProps =
    i18n.dir() === 'rtl'
      ? { renderLeftActions: renderBackground, leftThreshold: SWIPE_THRESHOLD }
      : { renderRightActions: renderBackground, rightThreshold: SWIPE_THRESHOLD };

  return (
    <ReanimatedSwipeable
      {...actionProps}
      onSwipeableWillOpen={onRemove}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: { borderRadius: radii.row },
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.primary,
  },
}));
