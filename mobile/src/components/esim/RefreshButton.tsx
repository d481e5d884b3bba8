import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useLocalizer } from '../../hooks/useLocalizer';
import type { UsageRefresh } from '../../hooks/useUsageRefresh';
import { createUseStyles, radii, spacing, useColors } from '../../theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

type Props = { text: string; usageRefresh: UsageRefresh };

/** Says how old the figures are, and is the alternative to pull to refresh. */
export default function RefreshButton({
  text,
  usageRefresh: { refresh, isRefreshing, isOffline },
}: Props): ReactElement {
  const { t, formatter } = useLocalizer();
  const styles = useStyles();
  const colors = useColors();
  const color = isOffline ? 'text' : 'mutedText';

  return (
    <Touchable
      label={formatter.formatList([t('myEsim.refresh'), text])}
      onPress={refresh}
      disabled={isRefreshing}
      aria-busy={isRefreshing}
      style={[styles.button, isOffline ? styles.offline : styles.online]}
    >
      {isRefreshing ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={isOffline ? 'cloud-offline-outline' : 'refresh'} size={16} color={color} />
      )}
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  offline: { borderRadius: radii.tile, backgroundColor: colors.fill },
  // The touch target extends over the gaps to its neighbours.
  online: { marginVertical: -spacing.md },
}));
