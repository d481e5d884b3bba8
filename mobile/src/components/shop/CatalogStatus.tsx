import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { useCatalog } from '../../hooks/useCatalog';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeFailure } from '../../lib/failures';
import { radii, sizes, spacing } from '../../theme';
import Notice from '../common/Notice';
import Skeleton from '../common/Skeleton';

const TILE_KEYS = [1, 2, 3, 4, 5, 6];

type Props = { catalogState: ReturnType<typeof useCatalog> };

/** Stands in for the search field and the countries while there is no catalog. */
export default function CatalogStatus({
  catalogState: { isLoading, error, refetch },
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isLoading && !isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('app.connectToGetPrice')}
        message={t('shop.catalogOffline')}
      />
    );
  }
  if (!isLoading && error) {
    return (
      <Notice
        title={t('shop.catalogFailed')}
        message={describeFailure(t, error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton height={sizes.field} borderRadius={radii.field} />
      <Skeleton height={spacing.lg} width="55%" />
      <View style={styles.grid}>
        {TILE_KEYS.map((key) => (
          <View key={key} style={styles.tile}>
            <Skeleton height={sizes.touchTarget} borderRadius={radii.row} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gutter },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: sizes.countryTile },
});
