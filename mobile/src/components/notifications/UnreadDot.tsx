import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createUseStyles, radii, spacing } from '../../theme';

const DOT_SIZE = 8;

/** Centered in the screen's gutter, beside its parent row. */
export default function UnreadDot(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return <View accessible role="img" aria-label={t('notifications.new')} style={styles.dot} />;
}

const useStyles = createUseStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: '50%',
    start: -(spacing.gutter + DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
