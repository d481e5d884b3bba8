import { hasEsimEnded } from '@farhop/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, useWindowDimensions } from 'react-native';

import { useLinkedEsims } from '../../hooks/useLinkedEsims';
import { useUsageRefresh } from '../../hooks/useUsageRefresh';
import { type LinkedEsim, listSnapshotEsims } from '../../lib/esims/linkedEsims';
import { sizes, useColors } from '../../theme';
import Button from '../common/Button';
import HeaderButton from '../common/HeaderButton';
import Screen from '../common/Screen';
import StatusMessage from '../common/StatusMessage';
import BellButton from '../notifications/BellButton';
import PendingPurchaseNotice from '../purchase/PendingPurchaseNotice';
import TopUpAddedNotice from '../topUp/TopUpAddedNotice';
import EsimDetails from './EsimDetails';
import EsimFooter from './EsimFooter';
import EsimSkeleton from './EsimSkeleton';
import EsimSwitcher from './EsimSwitcher';

/** A share of the window's height, so that a small phone keeps room for the sheet. */
const MAP_HEIGHT_RATIO = 0.15;

type Props = { linkedEsim: LinkedEsim; now: number };

export default function EsimOverview({
  linkedEsim: { esimId, accessLevel, snapshot },
  now,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const esims = listSnapshotEsims(useLinkedEsims());
  const usageRefresh = useUsageRefresh(esimId);
  const { refresh, isRefreshing, isOffline } = usageRefresh;

  const esim = snapshot?.esim;
  const hasSwitcher = esims.some(({ id }) => id !== esimId);
  const countryCodes = esim && !hasSwitcher ? esim.stops.map((stop) => stop.countryCode) : [];
  const currentCountryCode = esim && !hasEsimEnded(esim, now) ? esim.currentCountryCode : null;
  const retryButton = isOffline && (
    <Button label={t('common.retry')} isBusy={isRefreshing} onPress={refresh} />
  );

  return (
    <Screen
      startButton={
        <HeaderButton
          icon="add"
          label={t('myEsim.buyAnother')}
          onPress={() => navigation.navigate('Shop')}
        />
      }
      endButton={<BellButton />}
      map={{ countryCodes, currentCountryCode }}
      hero={hasSwitcher && <EsimSwitcher esims={esims} selectedEsimId={esimId} now={now} />}
      heroHeight={hasSwitcher ? sizes.topBar : mapHeight}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.onHeader}
          colors={[colors.primary]}
        />
      }
      footer={esim ? <EsimFooter esim={esim} now={now} isOffline={isOffline} /> : retryButton}
    >
      <PendingPurchaseNotice />
      <TopUpAddedNotice esimId={esimId} />
      {snapshot && (
        <EsimDetails
          snapshot={snapshot}
          accessLevel={accessLevel}
          now={now}
          currentCountryCode={currentCountryCode}
          usageRefresh={usageRefresh}
        />
      )}
      {!snapshot && !isOffline && <EsimSkeleton label={t('common.loading')} />}
      {!snapshot && isOffline && (
        <StatusMessage
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('myEsim.unreadable.title')}
          message={t('myEsim.unreadable.message')}
        />
      )}
    </Screen>
  );
}
